import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './emulatorConfig.js';

const ACCOUNTS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/projects/${EMULATOR_PROJECT_ID}/accounts`;

export const TEST_PASSWORD = 'sample-password';

/** Creates a user without an airline in the Auth emulator. */
export async function createTestLogin(email, { emailVerified = true } = {}) {
  const response = await fetch(ACCOUNTS_URL, {
    method: 'POST',
    // "owner" is the Auth emulator's fixed administrator token.
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, emailVerified, password: TEST_PASSWORD }),
  });
  const reply = await response.text();
  if (!response.ok) throw new Error(`Cannot create the user ${email}: ${reply}`);
}
