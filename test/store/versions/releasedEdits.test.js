import { selectIsPending } from '../../../store/requests/requestsSlice.js';
import { SYNC_KEY } from '../../../store/versions/refreshThunks.js';
import { launchStore } from '../../support/launchStore.js';
import { createFixtureServices } from '../../support/releasedStorage.js';
import { buildServerRecord } from '../../support/versionRecords.js';
import { waitForState } from '../../support/waitForState.js';

test('uploads the edit, the deletion and the new record that wait in storage format 1', async () => {
  const services = createFixtureServices('storage-v1-full');
  const { versionRecords } = services.airlineServer;
  for (const fields of [
    { id: 'b96732be-d040-4363-806b-407e3b083541', name: 'Weather', installed: '2.5' },
    { id: '490db84d-87dd-4b9f-b6c9-245878c0c2c0', name: 'Briefing' },
  ]) {
    versionRecords.set(fields.id, buildServerRecord(fields));
  }

  await waitForState(await launchStore(services), (state) => !selectIsPending(state, SYNC_KEY));

  expect([...versionRecords.values()]).toMatchObject([
    { name: 'Weather', installed: '2.5', notes: 'Edited offline' },
    { name: 'Manuals' },
  ]);
});
