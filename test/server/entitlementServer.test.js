import { connectFunctionsEmulator } from 'firebase/functions';
import {
  EMULATOR_PORTS,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from '../../dev/emulators/emulatorConfig.js';
import { createDevBilling } from '../../dev/standIns/billing.js';
import { HOLDOVER_PRODUCT_ID } from '../../domain/entitlement/holdoverProduct.js';
import {
  createEntitlementServer,
  getPublisherFunctions,
} from '../../services/entitlementServer.js';
import { createFakeSecureStorage } from '../fakes/secureStorage.js';

connectFunctionsEmulator(
  getPublisherFunctions(EMULATOR_PROJECT_ID),
  LOOPBACK_HOST,
  EMULATOR_PORTS.functions,
);
const server = createEntitlementServer({ projectId: EMULATOR_PROJECT_ID });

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

test.each([undefined, ''])('is unavailable when projectId is %p', (projectId) => {
  expect(createEntitlementServer({ projectId }).isAvailable).toBe(false);
});
