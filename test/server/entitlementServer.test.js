import { signInWithEmailAndPassword } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from '../../dev/emulators/emulatorConfig.js';
import { runAdminScript } from '../../dev/emulators/runAdminScript.js';
import { addMember } from '../../dev/emulators/startAirline.js';
import { TEST_PASSWORD } from '../../dev/emulators/testLogins.js';
import { createDevBilling } from '../../dev/standIns/billing.js';
import { HOLDOVER_PRODUCT_ID } from '../../domain/entitlement/entitlement.js';
import { createEntitlementServer } from '../../services/entitlementServer.js';
import { getPublisherFunctions } from '../../services/publisherFunctions.js';
import { createFakeSecureStorage } from '../fakes/secureStorage.js';
import { createEmulatorClient } from '../support/emulatorClients.js';

connectFunctionsEmulator(
  getPublisherFunctions(EMULATOR_PROJECT_ID),
  LOOPBACK_HOST,
  EMULATOR_PORTS.functions,
);
// The timeout includes the start of the emulator's function runtime.
const server = createEntitlementServer({ projectId: EMULATOR_PROJECT_ID, timeoutMs: 90_000 });

async function purchaseAndVerify(productId) {
  const { purchase } = await createDevBilling(createFakeSecureStorage()).purchaseProduct(productId);
  return server.verifyPurchase(purchase);
}

test('verifyPurchase resolves to the entitlement of an accepted transaction', async () => {
  expect(await purchaseAndVerify(HOLDOVER_PRODUCT_ID)).toEqual({
    id: expect.stringMatching(/^purchase:Sandbox:/),
    status: 'active',
  });
});

test('verifyPurchase resolves to "rejected" for a refused transaction', async () => {
  expect(await purchaseAndVerify('other-product')).toEqual({ status: 'rejected' });
});

test('getAirlineEntitlement resolves to "none" for an airline without a licence', async () => {
  const credentials = { projectId: 'demo-airline', airlineId: 'unlicensed', idToken: 'token' };

  expect(await server.getAirlineEntitlement(credentials)).toMatchObject({ status: 'none' });
});

test('getAirlineEntitlement resolves to "active" for signed-in crew of a licensed airline', async () => {
  const airlineId = 'licensed-air';
  const email = 'pilot@licensed-air.example';
  await runAdminScript('configureAirline', {
    airline: airlineId,
    'base-url': 'https://licensed-air.example',
  });
  await addMember(airlineId, email);
  await runAdminScript('setHoldoverLicence', {
    'airline-project': EMULATOR_PROJECT_ID,
    airline: airlineId,
  });
  const { user } = await signInWithEmailAndPassword(
    createEmulatorClient().auth,
    email,
    TEST_PASSWORD,
  );
  const credentials = {
    projectId: EMULATOR_PROJECT_ID,
    airlineId,
    idToken: await user.getIdToken(),
  };

  expect(await server.getAirlineEntitlement(credentials)).toMatchObject({ status: 'active' });
});

test.each([undefined, ''])('is unavailable when projectId is %p', (projectId) => {
  expect(createEntitlementServer({ projectId }).isAvailable).toBe(false);
});
