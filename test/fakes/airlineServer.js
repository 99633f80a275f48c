import { FailureError } from '../../domain/failure.js';

export const FAKE_PASSWORD = 'correct-password';

/** To start signed in, store it as `server.account`. */
export const FAKE_ACCOUNT = {
  userId: 'pilot',
  email: 'pilot@airline.example',
  airlineId: 'sample-air',
  airlineName: 'Sample Air',
  projectId: 'demo-crosscheck',
};

/** An in-memory airline server. The user id of a login is the part of its e-mail before "@". */
export function createFakeAirlineServer() {
  function assertAvailable() {
    if (server.errorCode) throw new FailureError(server.errorCode);
  }

  function assertSignedIn() {
    assertAvailable();
    if (!server.userId) throw new FailureError('signInRequired');
  }

  function assertMember() {
    assertSignedIn();
    if (!server.airlineId) throw new FailureError('noAirline');
  }

  function assertWritable(id, ownerId) {
    assertMember();
    const storedRecord = server.versionRecords.get(id) ?? { ownerId };
    const isOwner = ownerId === server.userId && storedRecord.ownerId === server.userId;
    if (!isOwner || storedRecord.isPublished) throw new FailureError('refused');
  }

  const server = {
    // While set, every network call rejects with a FailureError of this code.
    errorCode: null,
    // The signed-in user and that user's claim.
    userId: FAKE_ACCOUNT.userId,
    airlineId: FAKE_ACCOUNT.airlineId,
    // Package id -> { listing, zipBytes }
    packages: new Map(),
    downloadCount: 0,
    // Record id -> record, including its `id`
    versionRecords: new Map(),
    // Record id -> the time of its deletion
    deletions: new Map(),
    writeCount: 0,
    // Each saved report, with its `ownerId`
    deviceReports: [],

    restoreSession(session) {
      server.userId = session?.userId ?? null;
    },

    async signIn({ email, password }) {
      assertAvailable();
      if (password !== FAKE_PASSWORD) throw new FailureError('invalidCredentials');
      server.userId = email.split('@')[0];
      return {
        account: { ...FAKE_ACCOUNT, userId: server.userId, email, airlineId: server.airlineId },
        firebaseConfig: { apiKey: 'key', projectId: FAKE_ACCOUNT.projectId, appId: 'app' },
      };
    },

    async signOut() {
      server.userId = null;
    },

    sendPasswordReset: async () => assertAvailable(),

    async getIdToken() {
      if (!server.userId) return null;
      assertAvailable();
      return `token-${server.userId}`;
    },

    async refreshAirlineId() {
      assertSignedIn();
      return server.airlineId;
    },

    async listPackages() {
      assertMember();
      return [...server.packages.values()].map(({ listing }) => listing);
    },

    async downloadPackage({ id }, { onProgress }) {
      assertMember();
      if (!server.packages.has(id)) throw new FailureError('listingRemoved');
      server.downloadCount += 1;
      onProgress(1);
      return server.packages.get(id).zipBytes;
    },

    async listVersionRecords() {
      assertMember();
      return [...server.versionRecords.values()].filter(
        ({ airlineId, ownerId, isPublished }) =>
          airlineId === server.airlineId && (isPublished || ownerId === server.userId),
      );
    },

    async changeVersionRecord(id, ownerId, resolveWrite) {
      assertWritable(id, ownerId);
      const document = server.versionRecords.get(id) ?? null;
      const write = resolveWrite({ document, deletedAt: server.deletions.get(id) ?? null });
      if (write.fields) server.versionRecords.set(id, { ...document, ...write.fields });
      if (write.deletedAt) {
        server.versionRecords.delete(id);
        server.deletions.set(id, write.deletedAt);
      }
      if (write.fields || write.deletedAt) server.writeCount += 1;
      return write;
    },

    async saveDeviceReport(report) {
      assertMember();
      server.deviceReports.push({ ...report, ownerId: server.userId });
    },
  };
  return server;
}
