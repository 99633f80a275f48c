import { resetDocument, startNextSector } from '../../../store/checklist/resetThunks.js';
import { selectNotice } from '../../../store/notices/noticeSlice.js';
import { aircraftSelected, selectActivePackageId } from '../../../store/packages/packagesSlice.js';
import { activatePackage, stagePackage } from '../../../store/packages/packageThunks.js';
import {
  selectCurrentSector,
  selectPreviousSector,
} from '../../../store/procedures/sectorLogSlice.js';
import { buildRevisionZip } from '../../support/buildRevisionZip.js';
import { runWithTimers } from '../../support/runWithTimers.js';
import { launchSampleStore } from './sampleStore.js';

const CHECK = { key: 'answer/engine-fire:0' };

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchSampleStore();
  await app.toggleActions('engine-fire', 'Thrust lever');
});
afterEach(() => jest.clearAllTimers());

test('a procedure that is run twice is logged twice', async () => {
  app.dispatch(resetDocument('engine-fire'));
  await app.toggleActions('engine-fire', 'Thrust lever');

  expect(selectCurrentSector(app.getState()).actions).toMatchObject([
    { ...CHECK, isReset: true },
    CHECK,
  ]);
});

test('the previous sector outlasts a second "Next sector" and a restart', async () => {
  app.dispatch(startNextSector());
  app.dispatch(startNextSector());
  await app.restartStore();

  expect(selectPreviousSector(app.getState()).actions).toMatchObject([CHECK]);
});

test('a change of aircraft closes the sector under the aircraft that flew it', () => {
  app.dispatch(
    aircraftSelected({
      packageId: selectActivePackageId(app.getState()),
      aircraft: { msn: '1234' },
    }),
  );

  expect(selectPreviousSector(app.getState())).toMatchObject({
    aircraft: { msn: '5678' },
    actions: [CHECK],
  });
});

test.each([
  ['a reset', resetDocument('engine-fire')],
  ['"Next sector"', startNextSector()],
])('the undo of %s leaves the check logged once', (_description, resetAction) => {
  app.dispatch(resetAction);
  app.dispatch(selectNotice(app.getState()).undoAction);

  expect(selectCurrentSector(app.getState()).actions).toMatchObject([CHECK]);
  expect(selectPreviousSector(app.getState())).toBeNull();
});

test('the log outlasts a revision that removes its procedure', async () => {
  const zipBytes = await runWithTimers(buildRevisionZip('2027.2'));
  const stagedPackage = await runWithTimers(
    app.dispatch(stagePackage(zipBytes, { source: 'zip' })),
  );

  await runWithTimers(app.dispatch(activatePackage(stagedPackage)));

  expect(selectPreviousSector(app.getState())).toMatchObject({
    qrhVersion: '2027.1',
    actions: [{ documentTitle: 'ENGINE FIRE', itemText: 'Thrust lever (affected engine) … IDLE' }],
  });
});
