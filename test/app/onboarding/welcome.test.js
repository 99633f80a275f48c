import { screen } from '@testing-library/react-native';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { createActionXml, createEvacuationXml } from '../../support/documentXml.js';
import {
  advanceTime,
  pressButton,
  pressText,
  renderApp,
  restartApp,
} from '../../support/renderApp.js';
import { runWithTimers } from '../../support/runWithTimers.js';

// Neither the launch nor a ZIP import may load the file readers.
jest.mock('../../../domain/conversion/sourceParts.js', () => {
  throw new Error('sourceParts.js was loaded before a convertible file was picked');
});

test('"Continue without data" opens FTL', async () => {
  await renderApp();

  await pressButton('Continue without data');

  expect(screen.getByLabelText(/^FTL,/)).toBeSelected();
});

test('offers an imported package whose aircraft is not chosen yet', async () => {
  const app = await renderApp();
  const documents = [createEvacuationXml(createActionXml('Aircraft'))];
  app.services.filePicker.fileBytes = await runWithTimers(buildPackageZip({ documents }));
  await pressText('Import ZIP');
  await advanceTime(1000);
  await restartApp(app);

  await pressText('Select your aircraft');
  await pressText('X-SAMB');

  expect(await screen.findByText('X-SAMB · MSN 5678 · QRH 2027.1')).toBeOnTheScreen();
});
