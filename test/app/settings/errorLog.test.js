import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressText, renderAppWithoutData } from '../../support/renderApp.js';

test('the error log is shared from SET', async () => {
  const { services } = await renderAppWithoutData();
  services.logger.logError('packages/import', new TypeError('x'));
  await openTab('SET');
  await pressText('Error log');

  await pressButton('Share log');

  expect(services.systemShare.texts[0].text).toContain('packages/import: TypeError');
});

test('a launch without faults logs nothing', async () => {
  await renderAppWithoutData();
  await openTab('SET');

  await pressText('Error log');

  expect(screen.getByText('No errors recorded')).toBeOnTheScreen();
});
