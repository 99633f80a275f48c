export function createFakeEntitlementServer() {
  function createReply(id, status) {
    if (!server.isReachable) throw new Error('The entitlement server is unreachable');
    return { id, status };
  }

  const server = {
    isAvailable: true,
    isReachable: true,
    // The `status` of each reply.
    purchaseStatus: 'active',
    licenceStatus: 'none',

    verifyPurchase: async ({ signedTransaction }) =>
      createReply(`purchase:${signedTransaction}`, server.purchaseStatus),

    getAirlineEntitlement: async ({ projectId, airlineId }) =>
      createReply(`airline:${projectId}:${airlineId}`, server.licenceStatus),
  };
  return server;
}
