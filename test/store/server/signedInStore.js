import { selectIsChecking } from '../../../store/server/serverRequests.js';
import { FAKE_ACCOUNT } from '../../fakes/airlineServer.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { buildRevisionZip } from '../../support/buildRevisionZip.js';
import { launchStore } from '../../support/launchStore.js';
import { seedHandbook } from '../../support/seedHandbook.js';
import { seedStoredState } from '../../support/storedState.js';
import { waitForState } from '../../support/waitForState.js';

/** Resolves to `{ services, store }` with CX-200 QRH 1 installed, after the first check. */
export async function launchSignedInStore() {
  const services = createFakeServices();
  await seedHandbook(services, { zip: buildRevisionZip('1') });
  await seedStoredState(services, { server: { account: FAKE_ACCOUNT } });
  const store = await launchStore(services);
  await waitForState(store, (state) => !selectIsChecking(state));
  return { services, store };
}
