import { listTextLines } from '../../../domain/qrh/documentContent.js';
import { handbookApi, selectHandbookKey } from '../../../store/handbook/handbookApi.js';
import { aircraftSelected } from '../../../store/packages/packagesSlice.js';
import { activatePackage, stagePackage } from '../../../store/packages/packageThunks.js';
import { searchApi } from '../../../store/search/searchApi.js';
import { buildDocumentXml } from '../../domain/qrh/fixtures.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { buildPackageZip } from '../../support/buildPackageZip.js';
import { launchStore } from '../../support/launchStore.js';

const MSNS = ['1', '2', '3', '4'];
const { getDocument, getTabDocuments } = handbookApi.endpoints;
const { getSearchEntries } = searchApi.endpoints;

let store;
let packageId;

const selectMsn = (msn) => store.dispatch(aircraftSelected({ packageId, aircraft: { msn } }));

function runQuery(endpoint, fields) {
  const argument = { ...selectHandbookKey(store.getState()), ...fields };
  return store.dispatch(endpoint.initiate(argument, { subscribe: false })).unwrap();
}

beforeEach(async () => {
  store = await launchStore(createFakeServices());
  const zipBytes = await buildPackageZip({
    aircraft: MSNS.map((msn) => ({ msn })),
    documents: [
      buildDocumentXml('<text msns="1">Crossfeed</text><text msns="2-4">Transfer</text>'),
    ],
  });
  const stagedPackage = await store.dispatch(stagePackage(zipBytes, { source: 'zip' }));
  await store.dispatch(activatePackage(stagedPackage));
  packageId = stagedPackage.qrhPackage.id;
  selectMsn('2');
});

test('a document has only the blocks of the selected MSN', async () => {
  expect(listTextLines(await runQuery(getDocument, { fileName: '0.json' }))).toEqual(['Transfer']);
});

test('the documents of a tab have only the blocks of the selected MSN', async () => {
  const [document] = await runQuery(getTabDocuments, { tab: 'ABN' });
  expect(listTextLines(document)).toEqual(['Transfer']);
});

test('the search text has only the blocks of the selected MSN', async () => {
  expect(await runQuery(getSearchEntries)).toMatchObject([
    { body: 'engine stall transfer general' },
  ]);
});

test('the cache keeps only the last two aircraft', async () => {
  for (const msn of MSNS) {
    selectMsn(msn);
    await runQuery(getTabDocuments, { tab: 'ABN' });
    await runQuery(getDocument, { fileName: '0.json' });
    await runQuery(getSearchEntries);
  }

  const queries = Object.values(store.getState().handbookApi.queries);
  expect(new Set(queries.map(({ originalArgs }) => originalArgs.msn))).toEqual(new Set(['3', '4']));
});
