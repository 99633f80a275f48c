import { createHash } from 'node:crypto';
import {
  getText,
  loadSampleHandbook,
  openTab,
  pressButton,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { buildSampleRevision } from '../../../dev/emulators/buildSampleRevision.js';

const revisionBytes = await buildSampleRevision();
const REVISION_LISTING = {
  id: 'sample-air_CX-200',
  aircraftType: 'CX-200',
  qrhVersion: '2027.2',
  effectiveDate: '2027-01-04',
  checksum: createHash('sha256').update(revisionBytes).digest('hex'),
  sizeBytes: revisionBytes.length,
};
const SECOND_TYPE_LISTING = {
  id: 'sample-air_CX-400',
  aircraftType: 'CX-400',
  qrhVersion: '2026.9',
  effectiveDate: '2026-11-16',
  checksum: '0'.repeat(64),
  sizeBytes: 8_400_000,
};

/** Runs in the page. While `window.serverErrorCode` is set, every stubbed call fails with it. */
async function stubAirlineServer({ listings, zipBytes }) {
  const { airlineServer } = window.previewServices;
  // A call without a login gives access to the bundled FailureError class.
  const { constructor: FailureError } = await airlineServer.listPackages().catch((error) => error);
  const createStub =
    (getReply) =>
    async (...stubArguments) => {
      if (window.serverErrorCode) throw new FailureError(window.serverErrorCode);
      return getReply(...stubArguments);
    };

  window.serverAirlineId = 'sample-air';
  Object.assign(airlineServer, {
    signIn: createStub(({ email }) => ({
      account: {
        userId: 'captain',
        email,
        airlineId: window.serverAirlineId,
        airlineName: 'Sample Air',
      },
    })),
    sendPasswordReset: createStub(() => {}),
    refreshAirlineId: createStub(() => window.serverAirlineId),
    listPackages: createStub(() => window.serverListings ?? listings),
    // The download of the second listing never completes.
    downloadPackage: createStub(({ id }, { onProgress }) =>
      id === listings[0].id ? new Uint8Array(zipBytes) : new Promise(() => onProgress(0.42)),
    ),
  });
}

const setServerState = (page, fields) =>
  page.evaluate((values) => {
    Object.assign(window, values);
  }, fields);

async function openServerScreen(page) {
  await pressText(page, 'Connect airline server');
  const listings = [REVISION_LISTING, SECOND_TYPE_LISTING];
  await page.evaluate(stubAirlineServer, { listings, zipBytes: [...revisionBytes] });
}

async function submitSignIn(page) {
  await page.getByLabel('Server address').fill('qrh.sample-air.example');
  await page.getByLabel('E-mail').fill('captain@sample-air.example');
  await page.getByLabel('Password', { exact: true }).fill('sample-password');
  await pressButton(page, 'Sign in');
}

export const serverSignIn = {
  async run({ page, capture }) {
    await openServerScreen(page);
    await capture('server-sign-in');
    await pressButton(page, 'Sign in');
    await capture('server-sign-in-invalid');
    await setServerState(page, { serverErrorCode: 'invalidCredentials' });
    await submitSignIn(page);
    await capture('server-sign-in-refused');
    await setServerState(page, { serverErrorCode: 'unreachable' });
    await pressButton(page, 'Sign in');
    await capture('server-sign-in-unreachable');

    await setServerState(page, { serverErrorCode: null, serverAirlineId: null });
    await pressButton(page, 'Forgot password?');
    await capture('server-password-reset');
    await pressButton(page, 'Send link');
    await capture('server-password-reset-sent');
    await pressButton(page, 'Done');

    await pressButton(page, 'Sign in');
    await capture('server-no-airline');
    await setServerState(page, { serverAirlineId: 'sample-air', serverListings: [] });
    await pressText(page, 'Check for updates');
    await capture('server-nothing-published');
    await setServerState(page, { serverListings: null });
    await pressText(page, 'Check for updates');
    await pressButton(page, 'Download CX-400');
    await capture('server-downloading');
    await setServerState(page, { serverErrorCode: 'downloadInterrupted' });
    await pressButton(page, 'Download CX-200');
    await capture('server-download-failed');
  },
};

export const serverUpdate = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await openTab(page, 'CKL');
    await page.getByRole('checkbox').first().click();
    await openTab(page, 'SET');
    await openServerScreen(page);
    await submitSignIn(page);
    await getText(page, 'Update ready').waitFor();
    await capture('server-update-ready');
    await pressButton(page, 'Install');
    await capture('server-update-confirm');
    await pressButton(page, 'Install now');
    await pressText(page, 'OK');
    await capture('server-update-what-changed');
    await pressButton(page, 'Back');
    await capture('server-update-current');
    await pressText(page, 'Sign out');
    await capture('server-update-sign-out');
    await pressButton(page, 'Cancel');

    await setServerState(page, { serverErrorCode: 'unreachable' });
    await pressText(page, 'Check for updates');
    await capture('server-update-unreachable');
    await pressButton(page, 'Back');
    await getText(page, 'Server unreachable').scrollIntoViewIfNeeded();
    await capture('server-update-settings');
    await setServerState(page, { serverErrorCode: 'signInRequired' });
    await pressText(page, 'Check for updates');
    await pressText(page, 'Handbook updates are paused.');
    await capture('server-update-login-expired');
  },
};

export const serverPendingUpdate = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await openTab(page, 'SET');
    await openServerScreen(page);
    const damagedListing = { ...REVISION_LISTING, checksum: '1'.repeat(64) };
    await setServerState(page, { serverListings: [damagedListing] });
    await submitSignIn(page);
    await getText(page, 'Download damaged').waitFor();
    await capture('server-update-damaged');
    await openTab(page, 'ABN');
    await capture('server-update-not-downloaded');

    await page.clock.setFixedTime(Date.parse('2026-01-01T06:00Z'));
    await setServerState(page, { serverListings: null });
    await pressText(page, 'Details');
    await pressButton(page, 'Try again');
    await getText(page, 'Update coming').waitFor();
    await capture('server-update-not-effective');
  },
};
