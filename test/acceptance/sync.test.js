import { buildPackageZip } from '../support/buildPackageZip.js';
import { pairApps, renderTwoApps } from '../support/pairApps.js';
import { advanceTime, pressRole } from '../support/renderApp.js';

const CHECKLIST = `<document id="before-start" tab="CKL" category="Departure" title="Before start">
  <action><challenge>Parking brake</challenge><response>SET</response></action>
</document>`;

const getItem = (app) => app.getByRole('checkbox', { name: /^Parking brake/ });

async function pairOnVersions(...qrhVersions) {
  const apps = await renderTwoApps(
    ...qrhVersions.map((qrhVersion) => ({
      zip: buildPackageZip({ documents: [CHECKLIST], qrhVersion }),
    })),
  );
  await pairApps(apps);
  return apps;
}

test('acceptance 3: an item checked on one paired device is checked on the other within 2 s', async () => {
  const { captain, firstOfficer } = await pairOnVersions('2027.1', '2027.1');
  expect(getItem(firstOfficer)).not.toBeChecked();
  const deadlineAt = Date.now() + 2000;

  await pressRole('checkbox', /^Parking brake/, captain);
  await advanceTime(deadlineAt - Date.now());

  expect(getItem(firstOfficer)).toBeChecked();
  expect(captain.getByLabelText(/^Sync status/)).toHaveTextContent(/Synced/);
});

test('acceptance 4: different QRH versions pause sync with a banner that names both', async () => {
  const { captain, firstOfficer } = await pairOnVersions('2027.1', '2027.2');

  await pressRole('checkbox', /^Parking brake/, captain);
  await advanceTime(2000);

  expect(captain.getByText(/^This device:/)).toHaveTextContent(
    /QRH 2027\.1 First officer: .*QRH 2027\.2/,
  );
  expect(firstOfficer.getByText(/^This device:/)).toHaveTextContent(
    /QRH 2027\.2 Captain: .*QRH 2027\.1/,
  );
  expect(firstOfficer.getByText('Sync paused: different QRH versions')).toBeOnTheScreen();
  expect(getItem(captain)).toBeChecked();
  expect(getItem(firstOfficer)).not.toBeChecked();
});
