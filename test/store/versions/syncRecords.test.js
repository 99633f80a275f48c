import { FailureError } from '../../../domain/failure.js';
import { appForegrounded } from '../../../store/lifecycleActions.js';
import { selectNotice } from '../../../store/notices/noticeSlice.js';
import { selectRequest } from '../../../store/requests/requestsSlice.js';
import { signedOut } from '../../../store/server/serverSlice.js';
import { createRecord, deleteRecord, updateRecord } from '../../../store/versions/recordThunks.js';
import { refreshVersions, SYNC_KEY } from '../../../store/versions/refreshThunks.js';
import { selectOutdatedCount } from '../../../store/versions/versionSelectors.js';
import {
  buildPublishedRecord,
  buildRecord,
  buildServerRecord,
} from '../../support/versionRecords.js';
import { createDevice } from './createDevice.js';

const createSyncedRecord = (name) => createRecord(buildRecord({ name, syncMode: 'server' }));

/** Runs `callback` after the next call of `methodName` has taken effect and before it returns. */
function runBeforeReply(server, methodName, callback) {
  const method = server[methodName];
  server[methodName] = async (...methodArguments) => {
    server[methodName] = method;
    const reply = await method(...methodArguments);
    callback();
    return reply;
  };
}

describe('download', () => {
  test('an offline refresh deletes no record', async () => {
    const { server, dispatchOffline, getRecords } = await createDevice();
    server.versionRecords.clear();

    await dispatchOffline(refreshVersions());

    expect(getRecords()).toMatchObject([{ name: 'Charts' }]);
  });

  test('removes a record that was deleted on another device', async () => {
    const { server, dispatch, getRecords } = await createDevice();
    server.versionRecords.clear();

    await dispatch(refreshVersions());

    expect(getRecords()).toEqual([]);
  });

  test('reads a record that was entered in the Firebase console', async () => {
    const { id, airlineId, isPublished } = buildPublishedRecord();
    const { getRecords } = await createDevice([
      { id, airlineId, isPublished, name: 'Charts', latest: 2701, storeId: 11 },
    ]);

    expect(getRecords()).toMatchObject([{ latest: '2701', appStoreId: '11', notes: '' }]);
  });

  test('keeps the records when the reply has a record without a name', async () => {
    const { server, dispatch, getRecords, getState } = await createDevice();
    server.versionRecords.set('charts', { ...buildServerRecord(), name: undefined });

    await dispatch(refreshVersions());

    expect(getRecords()).toMatchObject([{ name: 'Charts' }]);
    expect(selectRequest(getState(), SYNC_KEY).failure.code).toBe('invalidResponse');
  });

  test('a malformed record does not stop the sync of the others', async () => {
    const { server, dispatch } = await createDevice([
      buildServerRecord(),
      { ...buildPublishedRecord(), id: 'malformed', name: undefined },
    ]);

    await dispatch(updateRecord('charts', { installed: '2.1' }));

    expect(server.versionRecords.get('charts').installed).toBe('2.1');
  });

  test('checks the store for an app that arrives in the same refresh', async () => {
    const { server, dispatch, getState } = await createDevice([]);
    server.versionRecords.set('charts', buildServerRecord({ storeId: '11' }));

    await dispatch(refreshVersions());

    expect(selectOutdatedCount(getState(), Date.now())).toBe(1);
  });
});

describe('upload', () => {
  test('uploads several offline edits of a record as one write', async () => {
    const { server, dispatch, dispatchOffline } = await createDevice();
    await dispatchOffline(updateRecord('charts', { installed: '2.1' }));
    await dispatchOffline(updateRecord('charts', { notes: 'Europe' }));

    await dispatch(appForegrounded());
    await dispatch(refreshVersions());

    expect(server.writeCount).toBe(1);
    expect(server.versionRecords.get('charts')).toMatchObject({
      installed: '2.1',
      notes: 'Europe',
    });
  });

  test('does not repeat a write whose reply was lost', async () => {
    const { server, dispatch, getRecords } = await createDevice();
    runBeforeReply(server, 'changeVersionRecord', () => {
      throw new FailureError('unreachable');
    });
    await dispatch(updateRecord('charts', { installed: '2.1' }));

    await dispatch(refreshVersions());

    expect(server.writeCount).toBe(1);
    expect(getRecords()[0]).not.toHaveProperty('isPending');
  });

  test('uploads an edit that was made during an upload', async () => {
    const { server, dispatch } = await createDevice();
    runBeforeReply(server, 'changeVersionRecord', () =>
      dispatch(updateRecord('charts', { installed: '2.2' })),
    );

    await dispatch(updateRecord('charts', { installed: '2.1' }));

    expect(server.versionRecords.get('charts').installed).toBe('2.2');
  });

  test('uploads an offline deletion', async () => {
    const { server, dispatch, dispatchOffline } = await createDevice();
    await dispatchOffline(deleteRecord('charts'));

    await dispatch(appForegrounded());

    expect(server.versionRecords.size).toBe(0);
  });

  test('keeps a refused change queued and uploads the next one', async () => {
    const { server, dispatch, dispatchOffline, getRecords } = await createDevice();
    await dispatchOffline(updateRecord('charts', { installed: '2.1' }));
    server.versionRecords.set('charts', buildServerRecord({ ownerId: 'purser' }));

    await dispatch(createSyncedRecord('Weather'));

    expect(getRecords().filter((record) => record.isPending)).toMatchObject([{ name: 'Charts' }]);
  });

  test('reports that a later edit on the server replaced a queued one', async () => {
    const { server, dispatch, dispatchOffline, getRecords, getState } = await createDevice();
    await dispatchOffline(updateRecord('charts', { installed: '2.1' }));
    server.versionRecords.set(
      'charts',
      buildServerRecord({ installed: '3.0', updatedAt: Date.now() + 1000 }),
    );

    await dispatch(refreshVersions());

    expect(getRecords()).toMatchObject([{ installed: '3.0' }]);
    expect(selectNotice(getState())).toEqual({ code: 'recordEditSuperseded', name: 'Charts' });
  });

  test('removes a record from the server when it becomes standalone', async () => {
    const { server, dispatch, getRecords } = await createDevice();

    await dispatch(updateRecord('charts', { syncMode: 'local' }));

    expect(server.versionRecords.size).toBe(0);
    expect(getRecords()).toMatchObject([{ name: 'Charts', syncMode: 'local' }]);
  });
});

describe('accounts', () => {
  test.each([{ userId: 'purser' }, { airlineId: 'other-air' }, { projectId: 'other-project' }])(
    'does not upload a queued edit for an account with %j',
    async (accountFields) => {
      const { server, dispatchOffline, signIn } = await createDevice([]);
      await dispatchOffline(createSyncedRecord('Weather'));
      const saveSpy = jest.spyOn(server, 'changeVersionRecord');

      await signIn(accountFields);

      expect(saveSpy).not.toHaveBeenCalled();
    },
  );

  test('uploads a queued edit when its author signs in again', async () => {
    const { server, dispatch, dispatchOffline, signIn } = await createDevice([]);
    await dispatchOffline(createSyncedRecord('Weather'));
    await dispatch(signedOut());
    await signIn({ userId: 'purser' });

    await signIn();

    expect([...server.versionRecords.values()]).toMatchObject([
      { name: 'Weather', ownerId: 'pilot' },
    ]);
  });

  test('uploads a queued edit when an expired login is renewed', async () => {
    const { server, dispatch, signIn } = await createDevice([]);
    server.errorCode = 'signInRequired';
    await dispatch(createSyncedRecord('Weather'));

    await signIn();

    expect(server.writeCount).toBe(1);
  });

  test('stops uploading when the account changes during a sync', async () => {
    const { server, dispatch, dispatchOffline, signIn } = await createDevice([]);
    await dispatchOffline(createSyncedRecord('Weather'));
    await dispatchOffline(createSyncedRecord('Logbook'));
    const saveSpy = jest.spyOn(server, 'changeVersionRecord');
    runBeforeReply(server, 'changeVersionRecord', () => signIn({ userId: 'purser' }));

    await dispatch(appForegrounded());

    expect(saveSpy).toHaveBeenCalledTimes(1);
  });

  test("does not show the previous user's late reply", async () => {
    const { server, dispatch, signIn, getRecords } = await createDevice();
    runBeforeReply(server, 'listVersionRecords', () => {
      signIn({ userId: 'purser' });
      server.errorCode = 'unreachable';
    });

    await dispatch(appForegrounded());

    expect(getRecords()).toEqual([]);
  });
});

describe('published record', () => {
  test("does not take the publisher's installed version as this device's", async () => {
    const { getRecords } = await createDevice([buildPublishedRecord({ latest: '2.0' })]);

    expect(getRecords()).toMatchObject([{ installed: '', status: 'installedUnknown' }]);
  });

  test('keeps the installed version when another user signs in', async () => {
    const { dispatch, signIn, getRecords } = await createDevice([buildPublishedRecord()]);
    await dispatch(updateRecord('charts', { installed: '2613' }));

    await signIn({ userId: 'purser' });

    expect(getRecords()).toMatchObject([{ installed: '2613' }]);
  });

  test('keeps the installed version on the device when the airline publishes again', async () => {
    const { server, dispatch, getRecords } = await createDevice([buildPublishedRecord()]);
    await dispatch(updateRecord('charts', { installed: '2613' }));
    server.versionRecords.set('charts', buildPublishedRecord({ latest: '2701' }));

    await dispatch(refreshVersions());

    expect(getRecords()).toMatchObject([{ installed: '2613', status: 'outdated' }]);
    expect(server.writeCount).toBe(0);
  });
});
