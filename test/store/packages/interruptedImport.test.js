import {
  readCatalog,
  readDocument,
  readEmergencyIndex,
  readSearchEntries,
} from '../../../store/packages/packageFiles.js';
import { selectActivePackage } from '../../../store/packages/packagesSlice.js';
import { activatePackage, stagePackage } from '../../../store/packages/packageThunks.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { createChecklistXml, createEvacuationXml } from '../../support/documentXml.js';
import { injectFileFailure } from '../../support/injectFileFailure.js';
import { launchStore } from '../../support/launchStore.js';
import { seedHandbook } from '../../support/seedHandbook.js';

function buildRevisionZip(qrhVersion) {
  const text = `<text>${qrhVersion}</text>`;
  return buildPackageZip({
    qrhVersion,
    documents: [createEvacuationXml(text), createChecklistXml(text)],
  });
}

/** Launches on `services` and returns the version that the state and each package file report. */
async function readInstalledVersions(services) {
  const { fileStorage } = services;
  const store = await launchStore(services);
  const { id, qrhVersion } = selectActivePackage(store.getState());
  const summaries = [
    ...(await readEmergencyIndex(services, id)),
    ...(await readCatalog(fileStorage, id)).documents,
  ];
  const documents = await Promise.all(
    summaries.map(({ fileName }) => readDocument(fileStorage, id, fileName)),
  );
  const searchEntries = await readSearchEntries(services, id);
  const versions = [
    qrhVersion,
    ...documents.map(({ blocks }) => blocks[0].content[0].text),
    ...searchEntries.map(({ body }) => body.match(/old|new/)[0]),
  ];
  return [...new Set(versions)].join(' and ');
}

async function importWithFailure(failureOptions) {
  const services = createFakeServices();
  await seedHandbook(services, { zip: buildRevisionZip('old') });
  const failure = injectFileFailure(services.fileStorage, failureOptions);
  const { dispatch } = await launchStore({ ...services, fileStorage: failure.fileStorage });

  failure.arm();
  await dispatch(stagePackage(await buildRevisionZip('new'), { source: 'zip' }))
    .then((stagedPackage) => dispatch(activatePackage(stagedPackage)))
    .catch((error) => expect(error.code).toBe('storageFailed'));
  return { services, hasFailed: failure.hasFailed() };
}

test.each([
  ['an error', false],
  ['a crash', true],
])(
  '%s at any file operation of an import leaves the old or the new package whole',
  async (_name, isCrash) => {
    const outcomes = new Set();
    for (let failureIndex = 0; ; failureIndex += 1) {
      const { services, hasFailed } = await importWithFailure({ failureIndex, isCrash });
      if (!hasFailed) break;
      outcomes.add(await readInstalledVersions(services));
    }

    expect([...outcomes]).toEqual(['old', 'new']);
  },
);

test('the next launch deletes the files of an interrupted import', async () => {
  const { services } = await importWithFailure({ failureIndex: 1, isCrash: true });
  expect(await services.fileStorage.listDirectory('packages')).toHaveLength(2);

  const store = await launchStore(services);

  expect(await services.fileStorage.listDirectory('packages')).toEqual([
    selectActivePackage(store.getState()).id,
  ]);
});
