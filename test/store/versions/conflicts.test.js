import { appForegrounded } from '../../../store/lifecycleActions.js';
import { selectNotice } from '../../../store/notices/noticeSlice.js';
import { deleteRecord, updateRecord } from '../../../store/versions/recordThunks.js';
import { buildServerRecord } from '../../support/versionRecords.js';
import { createDevice } from './createDevice.js';

let server;
let deviceA;
let deviceB;

const editNotes = (notes) => updateRecord('charts', { notes });
const archiveRecord = () => updateRecord('charts', { archived: true });
const getServerRecord = () => server.versionRecords.get('charts');
const reconnectDeviceB = () => deviceB.dispatch(appForegrounded());

beforeEach(async () => {
  // Each action is later than the one before it.
  let now = Date.parse('2027-01-12');
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 1000));
  deviceA = await createDevice();
  ({ server } = deviceA);
  deviceB = await createDevice([], server);
});
afterEach(() => jest.restoreAllMocks());

test('archiving without a refresh keeps the note of another device', async () => {
  await deviceA.dispatch(editNotes('Europe'));
  await deviceB.dispatch(archiveRecord());

  expect(getServerRecord()).toMatchObject({ notes: 'Europe', archived: true });
});

test('an older offline edit of another field is kept', async () => {
  await deviceB.dispatchOffline(archiveRecord());
  await deviceA.dispatch(editNotes('Europe'));
  await reconnectDeviceB();

  expect(getServerRecord()).toMatchObject({ notes: 'Europe', archived: true });
});

test('the later edit of a field wins, although another field was edited after it', async () => {
  await deviceA.dispatch(editNotes('Europe'));
  await deviceB.dispatchOffline(editNotes('Asia'));
  await deviceA.dispatch(archiveRecord());
  await reconnectDeviceB();

  expect(getServerRecord()).toMatchObject({ notes: 'Asia', archived: true });
});

test('an older offline edit does not replace a later one of the same field', async () => {
  await deviceB.dispatchOffline(editNotes('Asia'));
  await deviceA.dispatch(editNotes('Europe'));
  await reconnectDeviceB();

  expect(deviceB.getRecords()).toMatchObject([{ notes: 'Europe' }]);
});

test('an older offline edit does not bring back a deleted record', async () => {
  await deviceB.dispatchOffline(editNotes('Asia'));
  await deviceA.dispatch(deleteRecord('charts'));
  await reconnectDeviceB();

  expect(getServerRecord()).toBeUndefined();
  expect(selectNotice(deviceB.getState())).toEqual({
    code: 'recordDeletedElsewhere',
    name: 'Charts',
  });
});

test('an edit after the deletion brings the record back', async () => {
  await deviceA.dispatch(deleteRecord('charts'));
  await deviceB.dispatch(editNotes('Asia'));

  expect(getServerRecord()).toMatchObject({ name: 'Charts', notes: 'Asia' });
});

test('an older offline deletion does not remove an edited record', async () => {
  await deviceB.dispatchOffline(deleteRecord('charts'));
  await deviceA.dispatch(editNotes('Europe'));
  await reconnectDeviceB();

  expect(deviceB.getRecords()).toMatchObject([{ notes: 'Europe' }]);
});

test('undoing an offline deletion keeps the note of another device', async () => {
  await deviceA.dispatch(editNotes('Europe'));
  await deviceB.dispatchOffline((dispatch) => dispatch(dispatch(deleteRecord('charts'))));
  await reconnectDeviceB();

  expect(getServerRecord()).toMatchObject({ notes: 'Europe' });
});

describe('with a device of version 1.0.0', () => {
  beforeEach(() => deviceB.dispatchOffline(archiveRecord()));

  test('its whole-record write is merged with an edit of another field', async () => {
    server.versionRecords.set(
      'charts',
      buildServerRecord({ notes: 'Europe', updatedAt: Date.now() }),
    );
    await reconnectDeviceB();

    expect(getServerRecord()).toMatchObject({ notes: 'Europe', archived: true });
  });

  test('its deletion, which has no time, wins', async () => {
    server.versionRecords.delete('charts');
    await reconnectDeviceB();

    expect(getServerRecord()).toBeUndefined();
  });
});
