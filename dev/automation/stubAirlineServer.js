/** Runs in the page. */
async function installStubs() {
  const { airlineServer } = window.previewServices;
  // A request to a page that is no server configuration gives access to the bundled FailureError.
  const { constructor: FailureError } = await airlineServer
    .sendPasswordReset({ serverUrl: window.location.origin })
    .catch((error) => error);
  const server = { airlineId: 'sample-air', listings: [], zipsById: {}, records: [] };
  const createStub =
    (getReply) =>
    async (...stubArguments) => {
      if (server.errorCode) throw new FailureError(server.errorCode);
      return getReply?.(...stubArguments);
    };

  window.stubbedServer = server;
  Object.assign(airlineServer, {
    signIn: createStub(({ email }) => ({
      account: {
        userId: 'captain',
        email,
        airlineId: server.airlineId,
        airlineName: 'Sample Air',
        projectId: 'sample',
      },
    })),
    sendPasswordReset: createStub(),
    refreshAirlineId: createStub(() => server.airlineId),
    listPackages: createStub(() => server.listings),
    // The download of a listing without a ZIP never completes.
    downloadPackage: createStub(({ id }, { onProgress }) =>
      server.zipsById[id]
        ? new Uint8Array(server.zipsById[id])
        : new Promise(() => onProgress(0.42)),
    ),
    saveDeviceReport: createStub(),
    listVersionRecords: createStub(() => server.records),
  });
}

/** Sets `airlineId`, `listings`, `zipsById`, `records`, or the `errorCode` with which every call fails. */
export const setServerState = (page, fields) =>
  page.evaluate((values) => {
    Object.assign(window.stubbedServer, values);
  }, fields);

/** Replaces the airline server of the preview, for scenarios that run without the emulators. */
export async function stubAirlineServer(page, fields) {
  await page.evaluate(installStubs);
  await setServerState(page, fields);
}
