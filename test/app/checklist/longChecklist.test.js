import { screen } from '@testing-library/react-native';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { createActionXml, createChecklistXml } from '../../support/documentXml.js';
import { fireAndSettle, openTab, renderAppWithHandbook } from '../../support/renderApp.js';

const ITEM_COUNT = 46;

test('a scrolled checklist keeps its title and progress in view', async () => {
  const actions = Array.from({ length: ITEM_COUNT }, (_, index) =>
    createActionXml(`Panel ${index}`),
  );
  const documents = [createChecklistXml(actions.join(''))];
  await renderAppWithHandbook({ zip: buildPackageZip({ documents }) });
  await openTab('CKL');
  const firstItem = screen.getByText('Panel 0');
  await fireAndSettle(firstItem, 'press');

  await fireAndSettle(firstItem, 'scroll', { nativeEvent: { contentOffset: { x: 0, y: 200 } } });

  expect(screen.getByRole('heading', { name: /Before start/ })).toHaveTextContent(/1 of 46/);
});
