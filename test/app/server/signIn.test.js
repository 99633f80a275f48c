import { screen } from '@testing-library/react-native';
import { runWithTimeout } from '../../../domain/server/runWithTimeout.js';
import { FAKE_ACCOUNT, FAKE_PASSWORD } from '../../fakes/airlineServer.js';
import { buildRevisionZip } from '../../support/buildRevisionZip.js';
import { publishOnFakeServer } from '../../support/publishOnFakeServer.js';
import {
  advanceTime,
  fireAndSettle,
  pressButton,
  pressText,
  renderApp,
  typeText,
} from '../../support/renderApp.js';
import { readStoredState } from '../../support/storedState.js';

let services;

async function fillForm(values) {
  const fields = {
    'Server address': 'qrh.airline.example',
    'E-mail': FAKE_ACCOUNT.email,
    Password: FAKE_PASSWORD,
    ...values,
  };
  for (const [label, text] of Object.entries(fields)) await typeText(label, text);
}

async function submitForm(values) {
  await fillForm(values);
  await pressButton('Sign in');
}

beforeEach(async () => {
  ({ services } = await renderApp());
  await pressText('Connect airline server');
});

test('a first launch goes from the sign-in to the evacuation procedure', async () => {
  await publishOnFakeServer(services, buildRevisionZip('1'));
  await submitForm();
  await pressButton('Download CX-200');
  await pressText('X-SAMB');
  expect(await screen.findByText('Revision 1')).toBeOnTheScreen();
});

test('downloads the revision that replaced the listed one after the last check', async () => {
  await publishOnFakeServer(services, buildRevisionZip('1'));
  await submitForm();
  services.airlineServer.packages.clear();
  await publishOnFakeServer(services, buildRevisionZip('2'));
  await pressButton('Download CX-200');
  await pressText('X-SAMB');
  expect(await screen.findByText('Revision 2')).toBeOnTheScreen();
});

test('normalises the address and the e-mail but not the password', async () => {
  const signIn = jest.spyOn(services.airlineServer, 'signIn');
  await submitForm({
    'Server address': ' QRH.airline.example/ ',
    'E-mail': ` ${FAKE_ACCOUNT.email} `,
    Password: ' a ',
  });
  expect(signIn).toHaveBeenCalledWith({
    serverUrl: 'https://qrh.airline.example',
    email: FAKE_ACCOUNT.email,
    password: ' a ',
  });
});

test('does not store the password', async () => {
  await submitForm();
  const storedJson = JSON.stringify(await readStoredState(services));
  expect(storedJson).toContain(FAKE_ACCOUNT.email);
  expect(storedJson).not.toContain(FAKE_PASSWORD);
});

test.each([
  [{ 'Server address': 'http://airline.example' }, /^Only secure addresses work/],
  [{ 'E-mail': 'pilot' }, /^Enter an e-mail address such as/],
  [{ Password: '' }, 'Enter your password.'],
  [{ Password: 'wrong' }, 'Wrong e-mail or password'],
])('explains why %j is refused', async (values, expectedText) => {
  await submitForm(values);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows a spinner for 15 s and then "Server unreachable"', async () => {
  services.airlineServer.signIn = () => runWithTimeout(() => new Promise(() => {}));
  await submitForm();
  await advanceTime(14_000);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  await advanceTime(1000);
  expect(screen.getByText('Server unreachable')).toBeOnTheScreen();
});

test('explains an account without an airline', async () => {
  services.airlineServer.airlineId = null;
  await submitForm();
  expect(screen.getByText('No airline on this account')).toBeOnTheScreen();
});

test('sends a password reset to the typed e-mail', async () => {
  const sendPasswordReset = jest.spyOn(services.airlineServer, 'sendPasswordReset');
  await fillForm({ Password: '' });
  await pressButton('Forgot password?');
  await pressButton('Send link');
  expect(sendPasswordReset).toHaveBeenCalledWith({
    serverUrl: 'https://qrh.airline.example',
    email: FAKE_ACCOUNT.email,
  });
  expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
});

test('signing out returns to the form with the server address filled in', async () => {
  await submitForm();
  await pressText('Sign out');
  await fireAndSettle(screen.getByLabelText('Sign out'), 'press');
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('qrh.airline.example');
});
