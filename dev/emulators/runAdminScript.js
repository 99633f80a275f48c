import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './emulatorConfig.js';

const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};

/**
 * Runs `scripts/admin/<scriptName>.js` on the emulators, with each entry of `options` as
 * `--name=value`, or `--name` for true. Resolves to its output; a rejection carries `stderr`.
 */
export async function runAdminScript(scriptName, options) {
  const optionArguments = Object.entries({ project: EMULATOR_PROJECT_ID, ...options }).map(
    ([name, value]) => (value === true ? `--${name}` : `--${name}=${value}`),
  );
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--no-warnings', `scripts/admin/${scriptName}.js`, ...optionArguments],
    { env: { ...process.env, ...EMULATOR_ENVIRONMENT } },
  );
  return stdout.trim();
}
