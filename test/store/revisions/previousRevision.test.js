import { buildSampleZip } from '../../../dev/samplePackage/buildSampleZip.js';
import { flattenBlocks, joinSpans } from '../../../domain/qrh/documentContent.js';
import { handbookApi } from '../../../store/handbook/handbookApi.js';
import { selectActivePackage } from '../../../store/packages/packagesSlice.js';
import { activatePackage, stagePackage } from '../../../store/packages/packageThunks.js';
import { readRevisionChanges } from '../../../store/revisions/revisionApi.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { createActionXml, createEvacuationXml } from '../../support/documentXml.js';
import { launchStore } from '../../support/launchStore.js';
import { createFixtureServices, readFixtureFile } from '../../support/releasedStorage.js';
import { seedHandbook } from '../../support/seedHandbook.js';

let services;
let store;

const buildZip = (challenges) =>
  buildPackageZip({
    documents: [createEvacuationXml([...challenges].map((text) => createActionXml(text)).join(''))],
  });
const getActivePackage = () => selectActivePackage(store.getState());
const stageZip = async (zip) => store.dispatch(stagePackage(await zip, { source: 'zip' }));
const installZip = async (zip) => store.dispatch(activatePackage(await stageZip(zip)));

/** Resolves to the challenges of the document, with "|" before each one that has a bar. */
async function readMarkedChallenges() {
  const query = { packageId: getActivePackage().id, msn: '5678', fileName: '0.json' };
  const { blocks } = await store
    .dispatch(handbookApi.endpoints.getDocument.initiate(query))
    .unwrap();
  return flattenBlocks(blocks)
    .map(({ isRevised, challenge }) => `${isRevised ? '|' : ''}${joinSpans(challenge)}`)
    .join('');
}

describe('revision bars', () => {
  beforeEach(async () => {
    services = createFakeServices();
    await seedHandbook(services, { zip: buildZip('ABC') });
    store = await launchStore(services);
  });

  test('a first installation has none', async () => {
    expect(await readMarkedChallenges()).toBe('ABC');
  });

  test.each([
    ['AXBC', 'A|XBC'],
    ['BCA', 'BC|A'],
    ['BC', '|BC'],
    ['AB', 'A|B'],
  ])('the steps %s after ABC are marked as %s', async (challenges, expectedMarks) => {
    await installZip(buildZip(challenges));
    expect(await readMarkedChallenges()).toBe(expectedMarks);
  });

  test('show only the latest revision', async () => {
    await installZip(buildZip('XABC'));
    await installZip(buildZip('XABCY'));
    expect(await readMarkedChallenges()).toBe('XABC|Y');
  });

  test('stay when the same file is installed again', async () => {
    const zip = buildZip('XABC');
    await installZip(zip);
    await installZip(zip);
    expect(await readMarkedChallenges()).toBe('|XABC');
  });

  test('a procedure opens without them when its previous version is damaged', async () => {
    await installZip(buildZip('XABC'));
    await services.fileStorage.writeFile(
      `packages/${getActivePackage().id}/previous-documents/0.json`,
      '{',
    );
    expect(await readMarkedChallenges()).toBe('XABC');
  });
});

test('a package of storage format 1 still lists its changed documents', async () => {
  services = createFixtureServices('storage-v1-full');
  store = await launchStore(services);

  const { documents } = await readRevisionChanges(services, {
    qrhPackage: getActivePackage(),
    msn: '5678',
  });

  expect(documents.map(({ type, summary, changes }) => [type, summary.id, changes])).toEqual([
    ['changed', 'evacuation', null],
  ]);
});

test('an update of a package of storage format 1 has the lines of every changed document', async () => {
  services = createFixtureServices('storage-v1');
  services.fileStorage.files.set(
    'state/1.json',
    readFixtureFile('storage-v1', 'state-on-duty.json'),
  );
  store = await launchStore(services);
  await installZip(buildSampleZip());

  const { documents } = await readRevisionChanges(services, {
    qrhPackage: getActivePackage(),
    msn: null,
  });

  expect(documents.filter(({ type }) => type === 'changed')).not.toEqual([]);
  expect(documents.filter(({ changes }) => changes === null)).toEqual([]);
});
