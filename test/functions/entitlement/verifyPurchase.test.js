import appConfig from '../../../app.config.js';
import { HOLDOVER_PRODUCT_ID } from '../../../domain/entitlement/entitlement.js';
import { DAY_MS } from '../../../domain/time/units.js';
import { createAppStoreVerifier } from '../../../functions/entitlement/createAppStoreVerifier.js';
import { createAppStoreSigner, encodeJwsPart } from '../../support/createAppStoreSigner.js';
import { setUpEntitlementFunctions } from '../../support/entitlementFunctions.js';

const APP_APPLE_ID = 1234;
const PURCHASED_AT = Date.now();
const TRANSACTION = {
  bundleId: appConfig.ios.bundleIdentifier,
  environment: 'Production',
  productId: HOLDOVER_PRODUCT_ID,
  originalTransactionId: '1000',
  signedDate: PURCHASED_AT,
};
const REFUND = { revocationDate: PURCHASED_AT + DAY_MS, signedDate: PURCHASED_AT + DAY_MS };
const ACTIVE = { id: 'purchase:Production:1000', status: 'active' };
const REVOKED = { ...ACTIVE, status: 'revoked' };

const appStore = createAppStoreSigner();
const { functions, readEntitlements } = setUpEntitlementFunctions({
  projectId: 'demo-purchases',
  purchaseVerifier: createAppStoreVerifier({
    rootCertificate: appStore.rootCertificate,
    appAppleId: APP_APPLE_ID,
  }),
});

const signTransaction = (fields) => appStore.signPayload({ ...TRANSACTION, ...fields });
const verifyPurchase = (signedTransaction) =>
  functions.verifyPurchase.run({ data: { signedTransaction } });

function replacePayload(jws, payload) {
  const [header, , signature] = jws.split('.');
  return [header, encodeJwsPart(payload), signature].join('.');
}

describe('verifyPurchase', () => {
  test('writes an active entitlement for a valid transaction, without a login', async () => {
    expect(await verifyPurchase(signTransaction())).toEqual(ACTIVE);
    expect(await readEntitlements()).toEqual([ACTIVE]);
  });

  test('keeps one entitlement when a transaction is verified again', async () => {
    await verifyPurchase(signTransaction());
    await verifyPurchase(signTransaction());

    expect(await readEntitlements()).toEqual([ACTIVE]);
  });

  test('keeps a Sandbox transaction apart from a Production one with the same id', async () => {
    await verifyPurchase(signTransaction(REFUND));

    expect(await verifyPurchase(signTransaction({ environment: 'Sandbox' }))).toEqual({
      id: 'purchase:Sandbox:1000',
      status: 'active',
    });
  });

  test.each([
    ['signed by another certificate chain', createAppStoreSigner().signPayload(TRANSACTION)],
    ['edited after signing', replacePayload(signTransaction(REFUND), TRANSACTION)],
    ['without a signature', `${encodeJwsPart({ alg: 'none' })}.${encodeJwsPart(TRANSACTION)}.`],
    ['in the JSON form of the billing stand-in', JSON.stringify(TRANSACTION)],
    ['of another product', signTransaction({ productId: 'app.crosscheck.qrh.other' })],
    ['of another app', signTransaction({ bundleId: 'com.example.other' })],
    ['of the Xcode environment', signTransaction({ environment: 'Xcode' })],
  ])('rejects a transaction %s', async (_description, signedTransaction) => {
    await expect(verifyPurchase(signedTransaction)).rejects.toMatchObject({
      code: 'permission-denied',
    });
    expect(await readEntitlements()).toEqual([]);
  });

  test.each([
    ['missing', undefined],
    ['an object', TRANSACTION],
    ['oversized', 'a'.repeat(100_000)],
  ])('reports a signedTransaction that is %s', async (_description, signedTransaction) => {
    await expect(verifyPurchase(signedTransaction)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('revokes the entitlement of a refunded transaction', async () => {
    await verifyPurchase(signTransaction());

    expect(await verifyPurchase(signTransaction(REFUND))).toEqual(REVOKED);
    expect(await readEntitlements()).toEqual([REVOKED]);
  });

  test('stays revoked when the transaction signed before the refund is replayed', async () => {
    await verifyPurchase(signTransaction(REFUND));

    expect(await verifyPurchase(signTransaction())).toEqual(REVOKED);
  });

  test('is active again for an unrevoked transaction signed after the refund', async () => {
    await verifyPurchase(signTransaction(REFUND));

    const signedDate = REFUND.revocationDate + DAY_MS;
    expect(await verifyPurchase(signTransaction({ signedDate }))).toEqual(ACTIVE);
  });

  test('accepts no transaction while the root certificate is not configured', async () => {
    const verifier = createAppStoreVerifier({ appAppleId: APP_APPLE_ID });

    await expect(verifier.verifyTransaction(signTransaction())).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });
});

describe('receiveAppStoreNotification', () => {
  /** Resolves to the HTTP status of the response. */
  async function sendRefundNotification(signer) {
    const { bundleId, environment } = TRANSACTION;
    const signedPayload = signer.signPayload({
      notificationType: 'REFUND',
      signedDate: REFUND.signedDate,
      data: {
        bundleId,
        environment,
        appAppleId: APP_APPLE_ID,
        signedTransactionInfo: signTransaction(REFUND),
      },
    });
    const response = { status: jest.fn(() => response), json: jest.fn(), end: jest.fn() };
    await functions.receiveAppStoreNotification({ headers: {}, body: { signedPayload } }, response);
    return response.status.mock.lastCall[0];
  }

  test('revokes a purchase whose refund no device has reported', async () => {
    expect(await sendRefundNotification(appStore)).toBe(200);
    expect(await verifyPurchase(signTransaction())).toEqual(REVOKED);
  });

  test('rejects a notification signed by another certificate chain', async () => {
    expect(await sendRefundNotification(createAppStoreSigner())).toBe(403);
    expect(await readEntitlements()).toEqual([]);
  });
});
