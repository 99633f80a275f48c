import { createEntitlementServer } from '../../services/entitlementServer.js';

test('an HTML 403 from the network is an error, not a rejected purchase', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response('<h1>Forbidden</h1>', { status: 403 }));
  const server = createEntitlementServer({ projectId: 'demo-crosscheck' });

  await expect(server.verifyPurchase({ signedTransaction: 'signed' })).rejects.toMatchObject({
    code: 'functions/permission-denied',
  });
});
