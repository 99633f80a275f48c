import { screen } from '@testing-library/react-native';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import {
  createActionXml,
  createChecklistXml,
  createEvacuationXml,
} from '../../support/documentXml.js';
import {
  advanceTime,
  openTab,
  pressButton,
  pressRole,
  pressText,
  renderApp,
  renderAppWithHandbook,
} from '../../support/renderApp.js';
import { runWithTimers } from '../../support/runWithTimers.js';

const buildZip = (manifest) =>
  runWithTimers(
    buildPackageZip({
      documents: [
        createEvacuationXml(createActionXml('Aircraft')),
        createChecklistXml(createActionXml('Beacon')),
      ],
      ...manifest,
    }),
  );

const renderInstalledApp = async () =>
  renderAppWithHandbook({ zip: await buildZip({ qrhVersion: '1', effectiveDate: '2027-01-04' }) });

async function importFile({ services }, fileBytes) {
  services.filePicker.fileBytes = fileBytes;
  await openTab('SET');
  await pressText('Installed packages');
  await pressText('Import ZIP');
  await advanceTime(1000);
}

async function expectVersionInUse(qrhVersion) {
  await openTab('EMR');
  expect(await screen.findByText(`X-SAMB · MSN 5678 · QRH ${qrhVersion}`)).toBeOnTheScreen();
}

test.each(['EMR', 'ABN', 'OPS', 'CKL', 'SOP', 'OEB'])(
  '%s says "No data loaded" without a package',
  async (tabId) => {
    await renderApp();
    await pressButton('Continue without data');

    await openTab(tabId);

    expect(screen.getByText('No data loaded')).toBeOnTheScreen();
  },
);

test('a new version keeps the selected aircraft', async () => {
  await importFile(await renderInstalledApp(), await buildZip({ qrhVersion: '2' }));

  await pressButton('Install');

  await expectVersionInUse('2');
});

test('an invalid package gives the reason and keeps the prior data', async () => {
  await importFile(await renderInstalledApp(), await buildZip({ files: { 'manifest.xml': null } }));

  expect(screen.getByText(/^Package invalid: .*manifest\.xml/)).toBeOnTheScreen();
  await pressButton('Close');
  await expectVersionInUse('1');
});

test('an invalid package lists each further defect with its file and line', async () => {
  const documents = [createEvacuationXml('<step/>\n<note/>')];

  await importFile(await renderInstalledApp(), await buildZip({ documents }));

  expect(screen.getByText('documents/0.xml, line 2')).toBeOnTheScreen();
  expect(screen.getByText('<note> is empty')).toBeOnTheScreen();
});

test('an oversized file is refused before it is read', async () => {
  const app = await renderInstalledApp();
  const readBytes = jest.fn();
  app.services.filePicker.pickFile = async () => ({
    name: 'package.zip',
    sizeBytes: 2e9,
    readBytes,
  });

  await importFile(app);

  expect(screen.getByText(/^Package invalid: .*100 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

test('full storage during an import gives a message', async () => {
  const app = await renderInstalledApp();
  jest.spyOn(app.services.fileStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await importFile(app, await buildZip({ qrhVersion: '2' }));

  expect(screen.getByText(/Check the free storage/)).toBeOnTheScreen();
});

test('a TypeError during an import is not blamed on the storage', async () => {
  const app = await renderInstalledApp();
  jest.spyOn(app.services.crypto, 'createUuid').mockImplementation(() => {
    throw new TypeError('createUuid is not a function');
  });

  await importFile(app, await buildZip({ qrhVersion: '2' }));

  expect(screen.getByText('Crosscheck ran into a fault')).toBeOnTheScreen();
});

test('cancelling an import keeps the prior data', async () => {
  const app = await renderInstalledApp();
  const zipBytes = await buildZip({ qrhVersion: '2' });
  const readBytes = () => new Promise((resolve) => setTimeout(resolve, 5000, zipBytes));
  app.services.filePicker.pickFile = async () => ({
    name: 'package.zip',
    sizeBytes: zipBytes.length,
    readBytes,
  });
  await importFile(app);

  await pressButton('Cancel');
  await advanceTime(10_000);

  await expectVersionInUse('1');
});

test('a double tap on "Import ZIP" opens one file picker', async () => {
  const app = await renderInstalledApp();
  const pickFile = jest.spyOn(app.services.filePicker, 'pickFile');
  pickFile.mockReturnValue(new Promise(() => {}));
  await importFile(app);

  await pressText('Import ZIP');

  expect(pickFile).toHaveBeenCalledTimes(1);
});

test('a version without the selected MSN asks for another aircraft', async () => {
  await importFile(
    await renderInstalledApp(),
    await buildZip({ qrhVersion: '2', aircraft: [{ msn: '9' }] }),
  );
  await pressButton('Install');

  await openTab('EMR');

  expect(screen.getByText('Select your aircraft')).toBeOnTheScreen();
});

test('a new version clears the checks after a confirmation', async () => {
  const app = await renderInstalledApp();
  await openTab('CKL');
  await pressRole('checkbox', /Beacon/);

  await importFile(app, await buildZip({ qrhVersion: '2' }));
  expect(screen.getByText(/clears your checked items/)).toBeOnTheScreen();
  await pressButton('Install');
  await openTab('CKL');

  expect(await screen.findByRole('checkbox', { name: /Beacon/ })).not.toBeChecked();
});

test.each([
  ['2026-12-01', /An earlier revision/],
  ['2027-06-01', /not effective until 1 Jun 2027/],
])('asks before installing a revision effective on %s', async (effectiveDate, expectedMessage) => {
  await importFile(await renderInstalledApp(), await buildZip({ qrhVersion: '2', effectiveDate }));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a package of another aircraft type leaves the handbook in use', async () => {
  await importFile(
    await renderInstalledApp(),
    await buildZip({ aircraftType: 'CX-900', qrhVersion: '7' }),
  );

  await expectVersionInUse('1');
});

test('removing a package deletes its files', async () => {
  const { services } = await renderInstalledApp();
  await openTab('SET');
  await pressText('Installed packages');

  await pressText('Remove from this device');
  await pressButton('Remove');

  expect(await services.fileStorage.listDirectory('packages')).toEqual([]);
});
