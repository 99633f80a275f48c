import { screen } from '@testing-library/react-native';
import { FEATURE_LABELS } from '../../../app/shell/StorageStrips.js';
import { STORED_SLICES } from '../../../store/storedSlices.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import {
  openTab,
  pressButton,
  pressRole,
  pressText,
  renderApp,
  renderAppWithHandbook,
  restartApp,
} from '../../support/renderApp.js';
import { seedHandbook } from '../../support/seedHandbook.js';

const TRUNCATED_STATE = '{"settings":';

async function renderAppWithUnreadableState() {
  const services = createFakeServices();
  await seedHandbook(services);
  await services.fileStorage.writeFile('state/2.json', TRUNCATED_STATE);
  return renderApp({ services });
}

test('reports an unreadable state file', async () => {
  await renderAppWithUnreadableState();

  expect(screen.getByText('Saved data could not be read')).toBeOnTheScreen();
});

test('continues from the previous save and keeps the unreadable file', async () => {
  const { services } = await renderAppWithUnreadableState();

  await pressButton('Use the previous save');

  expect(await screen.findByText('EMERGENCY EVACUATION')).toBeOnTheScreen();
  expect([...services.fileStorage.files.values()]).toContain(TRUNCATED_STATE);
});

test('a check made with full storage is reported and saved by a retry', async () => {
  const app = await renderAppWithHandbook();
  await openTab('CKL');
  const writeSpy = jest
    .spyOn(app.services.fileStorage, 'writeFile')
    .mockRejectedValue(new Error('ENOSPC'));
  await pressRole('checkbox', /Oxygen masks/);
  expect(screen.getByText(/Changes are not saved/)).toBeOnTheScreen();

  writeSpy.mockRestore();
  await pressText('Retry');
  await restartApp(app);
  await openTab('CKL');

  expect(await screen.findByRole('checkbox', { name: /Oxygen masks/ })).toBeChecked();
});

test('a document that failed to load opens after "Try again"', async () => {
  const { services } = await renderAppWithHandbook();
  jest.spyOn(services.fileStorage, 'readText').mockRejectedValueOnce(new Error('EIO'));
  await pressText('SMOKE / FUMES');
  expect(await screen.findByText('Handbook could not be read')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await screen.findByText('Crew oxygen masks')).toBeOnTheScreen();
});

async function renderAppWithEditedDocument(documentId, editDocument) {
  const services = createFakeServices();
  await seedHandbook(services);
  const { files } = services.fileStorage;
  const [path, json] = [...files].find(
    ([filePath, text]) => filePath.includes('/documents/') && JSON.parse(text).id === documentId,
  );
  files.set(path, JSON.stringify(editDocument(JSON.parse(json))));
  return renderApp({ services });
}

const omitBlocks = ({ blocks, ...metadata }) => metadata;

test('damaged settings are named and EMR opens', async () => {
  await renderAppWithHandbook({ state: { settings: { tabOrder: null } } });

  expect(screen.getByText('EMERGENCY EVACUATION')).toBeOnTheScreen();
  expect(screen.getByText(/could not be read. Review your settings/)).toBeOnTheScreen();
});

test('every feature of a stored slice has a label', () => {
  const features = Object.values(STORED_SLICES).map(({ feature }) => feature);

  expect(Object.keys(FEATURE_LABELS)).toEqual(expect.arrayContaining(features));
});

test('EMER LANDING opens when the EVAC file lacks its blocks', async () => {
  await renderAppWithEditedDocument('evacuation', omitBlocks);

  await pressText('EMER LANDING');

  expect(await screen.findByText('EMERGENCY LANDING')).toBeOnTheScreen();
});

test('a damaged checklist is marked and leaves the others in the list', async () => {
  await renderAppWithEditedDocument('cockpit-preparation', omitBlocks);

  await openTab('CKL');

  expect(await screen.findByText('Content is missing here')).toBeOnTheScreen();
  expect(screen.getByText('Before start')).toBeOnTheScreen();
});

test('a block that fails to render is marked and logged', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderAppWithEditedDocument('evacuation', (document) => ({
    ...document,
    blocks: [{ type: 'unknown' }, ...document.blocks],
  }));
  consoleSpy.mockRestore();

  expect(screen.getByText('Content is missing here')).toBeOnTheScreen();
  expect(services.logger.entries).toContainEqual(expect.objectContaining({ source: 'render' }));
});
