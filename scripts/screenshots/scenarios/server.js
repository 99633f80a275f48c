import { createHash } from 'node:crypto';
import {
  getText,
  loadSampleHandbook,
  openTab,
  pressButton,
  pressLocator,
  pressText,
} from '../../../dev/automation/previewActions.js';
import { setServerState, stubAirlineServer } from '../../../dev/automation/stubAirlineServer.js';
import { buildSampleRevision } from '../../../dev/emulators/buildSampleRevision.js';
import { buildSampleZip } from '../../../dev/samplePackage/buildSampleZip.js';

const ZIPS_BY_ID = {
  2027.2: [...(await buildSampleRevision())],
  2027.3: [
    ...(await buildSampleZip({
      editFile: (_path, xml) =>
        xml
          .replace('"2027.1" effectiveDate="2027-01-04"', '"2027.3" effectiveDate="2099-02-01"')
          .replace('msn="5678"', 'msn="5679"'),
    })),
  ],
};

const createListing = (qrhVersion, effectiveDate) => ({
  id: qrhVersion,
  aircraftType: 'CX-200',
  qrhVersion,
  effectiveDate,
  checksum: createHash('sha256').update(Uint8Array.from(ZIPS_BY_ID[qrhVersion])).digest('hex'),
  sizeBytes: ZIPS_BY_ID[qrhVersion].length,
});
const REVISION_LISTING = createListing('2027.2', '2027-01-04');
const FUTURE_LISTING = createListing('2027.3', '2099-02-01');
const SECOND_TYPE_LISTING = {
  id: 'sample-air_CX-400',
  aircraftType: 'CX-400',
  qrhVersion: '2026.9',
  effectiveDate: '2026-11-16',
  checksum: '0'.repeat(64),
  sizeBytes: 8_400_000,
};

async function openServerScreen(page) {
  await pressText(page, 'Connect airline server');
  await stubAirlineServer(page, {
    listings: [REVISION_LISTING, SECOND_TYPE_LISTING],
    zipsById: ZIPS_BY_ID,
  });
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
    await setServerState(page, { errorCode: 'invalidCredentials' });
    await submitSignIn(page);
    await capture('server-sign-in-refused');
    await setServerState(page, { errorCode: 'unreachable' });
    await pressButton(page, 'Sign in');
    await capture('server-sign-in-unreachable');

    await setServerState(page, { errorCode: null, airlineId: null });
    await pressButton(page, 'Forgot password?');
    await capture('server-password-reset');
    await pressButton(page, 'Send link');
    await capture('server-password-reset-sent');
    await pressButton(page, 'Done');

    await pressButton(page, 'Sign in');
    await capture('server-no-airline');
    await setServerState(page, { airlineId: 'sample-air', listings: [] });
    await pressText(page, 'Check for updates');
    await capture('server-nothing-published');
    await setServerState(page, { listings: [REVISION_LISTING, SECOND_TYPE_LISTING] });
    await pressText(page, 'Check for updates');
    await pressButton(page, 'Download CX-400');
    await capture('server-downloading');
    await setServerState(page, { errorCode: 'downloadInterrupted' });
    await pressButton(page, 'Download CX-200');
    await capture('server-download-failed');
  },
};

export const serverUpdate = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await openTab(page, 'CKL');
    await pressLocator(page.getByRole('checkbox').first());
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

    await setServerState(page, { errorCode: 'unreachable' });
    await pressText(page, 'Check for updates');
    await capture('server-update-unreachable');
    await pressButton(page, 'Back');
    await getText(page, 'Server unreachable').scrollIntoViewIfNeeded();
    await capture('server-update-settings');
    await setServerState(page, { errorCode: 'signInRequired' });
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
    await setServerState(page, { listings: [damagedListing] });
    await submitSignIn(page);
    await getText(page, 'Download damaged').waitFor();
    await capture('server-update-damaged');
    await openTab(page, 'ABN');
    await capture('server-update-not-downloaded');
  },
};

export const serverFutureRevision = {
  async run({ page, capture }) {
    await loadSampleHandbook(page);
    await openTab(page, 'SET');
    await openServerScreen(page);
    await setServerState(page, { listings: [REVISION_LISTING, FUTURE_LISTING] });
    await submitSignIn(page);
    await getText(page, 'Install early').waitFor();
    await capture('server-future-revision');
    await pressButton(page, 'Install early');
    await capture('server-future-confirm');
    await pressButton(page, 'Later');
    await openTab(page, 'EMR');
    await capture('server-superseded');
    await openTab(page, 'VER');
    await capture('server-superseded-versions');

    await pressText(page, 'CX-200 handbook');
    await pressLocator(page.getByRole('button', { name: 'What changed' }).first());
    await getText(page, 'ENGINE FIRE').waitFor();
    await capture('server-changes-before-install');
    await pressText(page, 'Update ready: CX-200 QRH 2027.2');
    await pressText(page, 'OK');
    await pressText(page, 'ENGINE FIRE');
    await capture('server-revision-bars');
    await pressButton(page, 'Back');
    await getText(page, 'Taxi').scrollIntoViewIfNeeded();
    await capture('server-changes-table-cell');
    await pressText(page, 'Speed and wind limits');
    await capture('server-revision-bars-table');

    await setServerState(page, { listings: [{ ...SECOND_TYPE_LISTING, checksum: '' }] });
    await openTab(page, 'SET');
    await pressText(page, 'Check for updates');
    await capture('server-invalid-listing');
    await openTab(page, 'ABN');
    await capture('server-withdrawn');
  },
};
