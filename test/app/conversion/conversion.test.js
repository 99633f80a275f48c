import { screen } from '@testing-library/react-native';
import { buildSampleWorkbook } from '../../../dev/sampleSources/buildSampleWorkbook.js';
import { readPackage } from '../../../domain/qrh/readPackage.js';
import { buildWordFile, formatHeading } from '../../support/buildWordFile.js';
import {
  advanceTime,
  fireAndSettle,
  openTab,
  pressButton,
  pressRole,
  pressText,
  renderApp,
  restartApp,
  typeText,
} from '../../support/renderApp.js';
import { runWithTimers } from '../../support/runWithTimers.js';

async function importFile(fileName, content) {
  const app = await renderApp();
  Object.assign(app.services.filePicker, {
    fileName,
    fileBytes: new Uint8Array(Buffer.from(content)),
  });
  await pressText('Import ZIP');
  await advanceTime(1000);
  return app;
}

async function startReview(fileName, content) {
  const app = await importFile(fileName, content);
  await typeText('Aircraft type', 'CX-100');
  await typeText('QRH version', '4');
  await typeText('MSN', '101');
  await typeText('Registration', 'X-SAMZ');
  await pressButton('Continue');
  return app;
}

const reviewCsv = (...lines) => startReview('Fleet.csv', lines.join('\n'));

async function installHandbook() {
  await pressButton('Install handbook');
  await advanceTime(1000);
}

async function selectAircraft() {
  await installHandbook();
  await pressButton('Done');
  await pressText('X-SAMZ');
}

test('a corrected Word procedure opens from the EVAC button', async () => {
  const blocks = [formatHeading('Leave the aircraft'), 'Doors - slides - OPEN'];
  await startReview('Fleet.docx', await runWithTimers(buildWordFile(blocks)));

  await pressButton('Make a step');
  await pressText('Doors - slides');
  await pressButton(/^Tab of/);
  await pressRole('radio', 'EMR');
  await pressText('Button on EMR');
  await pressRole('radio', 'EVAC');
  await pressButton('Close');
  await selectAircraft();

  expect(await screen.findByText('Doors - slides')).toBeOnTheScreen();
  expect(screen.getByText('X-SAMZ · MSN 101 · QRH 4')).toBeOnTheScreen();
});

test('installing waits until a kind of flag is settled', async () => {
  await reviewCsv('Phase,Item,Action', 'Taxi,No smoking,', 'Taxi,Belts,');
  expect(screen.queryByText('Install handbook')).toBeNull();

  await pressButton('Next line to check');
  await fireAndSettle(screen.getAllByText('Settle all 2 like this')[0], 'press');
  await pressButton('Make all steps');

  expect(screen.getByText('Install handbook')).toBeOnTheScreen();
});

test('Undo brings back a line that was left out', async () => {
  await reviewCsv('Phase,Item,Action', 'Taxi,Brakes,SET');
  await pressText('Brakes');
  await pressButton('Leave out this line');

  await pressButton('Undo');

  expect(screen.getByText('Brakes')).toBeOnTheScreen();
});

test('unnamed columns are mapped before the review', async () => {
  await reviewCsv('Brakes,Pedestal,Hold', 'Lights,Overhead,Dim');

  await pressText('Column B');
  await pressRole('radio', 'Note');
  await pressText('Column C');
  await pressRole('radio', 'Response');
  await pressButton('Use these columns');

  expect(screen.getByText('Brakes | Hold')).toBeOnTheScreen();
});

test('leaving a half-done review asks first', async () => {
  await reviewCsv('Phase,Item,Action', 'Taxi,Brakes,SET');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByText('Review import')).toBeOnTheScreen();
});

describe('importing the same file again', () => {
  async function settleOnlyFlag() {
    const app = await reviewCsv('Phase,Item,Action', 'Taxi,No smoking,');
    await pressButton('Make a step');
    return app;
  }

  async function importAgain() {
    await pressText('Import ZIP');
    await advanceTime(1000);
  }

  test('continues a review that the end of the app interrupted', async () => {
    await restartApp(await settleOnlyFlag());

    await importAgain();
    await pressButton('Continue');

    expect(screen.getByText('Install handbook')).toBeOnTheScreen();
  });

  test('starts anew after the review was discarded', async () => {
    await settleOnlyFlag();
    await pressButton('Back');
    await pressButton(/^Discard/);

    await importAgain();

    expect(screen.getByLabelText('Aircraft type')).toHaveDisplayValue('');
  });
});

test('a long checklist renders only the lines in view', async () => {
  await reviewCsv(
    'Phase,Item,Action',
    ...Array.from({ length: 2000 }, (_, index) => `Taxi,Pump ${index},ON`),
  );

  expect(screen.getAllByText('ON').length).toBeLessThan(60);
});

test('a defect is shown with its cell before the review', async () => {
  await importFile('Fleet.csv', 'Title,Text,Timer\nTaxi,Brakes,soon');

  expect(screen.getByText(/^Package invalid: Cell C2: Timer "soon"/)).toBeOnTheScreen();
});

test("the package's card shares its ZIP after a restart", async () => {
  const app = await reviewCsv('Phase,Item,Action', 'Taxi,Brakes,SET');
  await selectAircraft();
  await restartApp(app);

  await openTab('SET');
  await pressText('Installed packages');
  await pressText('Share as ZIP');

  const [{ fileName, content }] = app.services.systemShare.files;
  expect(fileName).toBe('CX-100 QRH 4.zip');
  expect((await runWithTimers(readPackage(content))).documents).toMatchObject([{ title: 'Taxi' }]);
});

test('a workbook that names its aircraft goes straight to the review', async () => {
  await importFile('Handbook.xlsx', await runWithTimers(buildSampleWorkbook()));

  expect(await screen.findByText('Review import')).toBeOnTheScreen();
});

test('a PDF gets a message that says what to do', async () => {
  await importFile('QRH.pdf', '%PDF-1.7');

  expect(screen.getByText(/Use the Word or Excel file that it was made from/)).toBeOnTheScreen();
});

test('the message for a PDF shares the template', async () => {
  const { services } = await importFile('QRH.pdf', '%PDF-1.7');

  await pressText('Spreadsheet template');
  await advanceTime(1000);

  expect(services.systemShare.files).toMatchObject([{ fileName: 'handbook-template.xlsx' }]);
});
