import { EMULATOR_PORTS, LOOPBACK_HOST } from './emulatorConfig.js';

const SIGN_UP_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator-key`;

export const TEST_PASSWORD = 'sample-password';

/** Creates a user without an airline in the Auth emulator. */
export async function createTestLogin(email) {
  const response = await fetch(SIGN_UP_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password: TEST_PASSWORD }),
  });
  const reply = await response.text();
  if (!response.ok) throw new Error(`Cannot create the user ${email}: ${reply}`);
}
