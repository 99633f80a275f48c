import { reconcileNotifications } from '../../../store/notifications/reconcileNotifications.js';
import { createFakeLogger } from '../../fakes/logger.js';
import { createFakeNotificationGateway } from '../../fakes/notificationGateway.js';

const NOW = 1_000_000;
const createEntry = (id, firesAt = NOW + 1000) => ({
  id,
  firesAt,
  kind: 'alarm',
  title: 'Title',
  body: 'Body',
});

let gateway;
const reconcileEntries = (...entries) =>
  reconcileNotifications(
    { notificationGateway: gateway, logger: createFakeLogger() },
    'rest/',
    entries,
  );
const seedEntry = (entry) => gateway.entries.set(entry.id, entry);
const listStatuses = (results) => results.map(({ status }) => status);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  gateway = Object.assign(createFakeNotificationGateway(), { permission: 'granted' });
});

test('schedules a missing entry', async () => {
  expect(await reconcileEntries(createEntry('rest/a'))).toEqual([
    { id: 'rest/a', firesAt: NOW + 1000, status: 'scheduled' },
  ]);
});

test('schedules a listed alert again, since the device may have lost it', async () => {
  const entry = { ...createEntry('rest/a'), kind: 'alert' };
  seedEntry(entry);
  await reconcileEntries(entry);
  expect(gateway.calls).toEqual([{ method: 'schedule', id: entry.id, firesAt: entry.firesAt }]);
});

test('makes no call for an alarm that is already scheduled', async () => {
  seedEntry(createEntry('rest/a'));
  await reconcileEntries(createEntry('rest/a'));
  expect(gateway.calls).toEqual([]);
});

test.each([{ firesAt: NOW + 2000 }, { title: 'Other' }])(
  'replaces an entry after the change %j',
  async (change) => {
    seedEntry(createEntry('rest/a'));
    await reconcileEntries({ ...createEntry('rest/a'), ...change });
    expect(await gateway.listScheduled()).toMatchObject([change]);
  },
);

test('cancels unexpected entries of its own prefix only', async () => {
  seedEntry(createEntry('rest/a'));
  seedEntry(createEntry('holdover/a'));
  await reconcileEntries();
  expect([...gateway.entries.keys()]).toEqual(['holdover/a']);
});

test('cancels a pending entry whose new time is in the past', async () => {
  seedEntry(createEntry('rest/a'));
  expect(listStatuses(await reconcileEntries(createEntry('rest/a', NOW)))).toEqual(['past']);
  expect(gateway.entries.size).toBe(0);
});

test('does not silence a ringing alarm that is still expected', async () => {
  seedEntry(createEntry('rest/a', NOW - 1));
  await reconcileEntries(
    { ...createEntry('rest/a', NOW - 1), body: 'Renamed' },
    createEntry('rest/b'),
  );
  expect(gateway.calls).toEqual([{ method: 'schedule', id: 'rest/b', firesAt: NOW + 1000 }]);
});

test('silences a ringing alarm that is no longer expected', async () => {
  seedEntry(createEntry('rest/a', NOW - 1));
  await reconcileEntries();
  expect(gateway.entries.size).toBe(0);
});

test('reports "denied" without prompting when there is no permission', async () => {
  gateway.permission = 'undetermined';
  expect(listStatuses(await reconcileEntries(createEntry('rest/a')))).toEqual(['denied']);
  expect(gateway.calls).toEqual([]);
});

test('reports "failed" when the device accepts an entry and does not keep it', async () => {
  gateway.schedule = async () => {};
  expect(listStatuses(await reconcileEntries(createEntry('rest/a')))).toEqual(['failed']);
});

test('schedules the other entries when one is rejected', async () => {
  jest.spyOn(gateway, 'schedule').mockRejectedValueOnce(new Error('Limit reached'));
  expect(
    listStatuses(await reconcileEntries(createEntry('rest/a'), createEntry('rest/b'))),
  ).toEqual(['failed', 'scheduled']);
});

test('runs again after the schedule could not be read', async () => {
  jest.spyOn(gateway, 'listScheduled').mockRejectedValueOnce(new Error('Unavailable'));
  expect(listStatuses(await reconcileEntries(createEntry('rest/a')))).toEqual(['failed']);
  expect(listStatuses(await reconcileEntries(createEntry('rest/a')))).toEqual(['scheduled']);
});

test('applies concurrent calls in order', async () => {
  await Promise.all([reconcileEntries(createEntry('rest/a')), reconcileEntries()]);
  expect(gateway.entries.size).toBe(0);
});
