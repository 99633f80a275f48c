import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './emulatorConfig.js';
import { runAdminScript } from './runAdminScript.js';
import { startFileHost } from './startFileHost.js';
import { createTestLogin } from './testLogins.js';

const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1`;
const FUNCTION_NAMES = ['getAirlineEntitlement', 'getPackageDownloadUrl', 'verifyPurchase'];

/** The emulator starts a function at its first request, which can outlast the app's timeout. */
export const startFunctions = () =>
  Promise.all(
    FUNCTION_NAMES.map((name) => fetch(`${FUNCTIONS_URL}/${name}`, { method: 'OPTIONS' })),
  );

const getHostDirectory = (airlineId) => path.resolve('.firebase/file-hosts', airlineId);

export async function publishPackage(airlineId, zipBytes, options) {
  const directory = getHostDirectory(airlineId);
  const file = path.join(directory, 'source.zip');
  await mkdir(directory, { recursive: true });
  await writeFile(file, zipBytes);
  return runAdminScript('publishPackage', {
    airline: airlineId,
    file,
    'output-directory': directory,
    ...options,
  });
}

export async function addMember(airlineId, email) {
  await createTestLogin(email);
  await runAdminScript('assignAirline', { airline: airlineId, email });
}

/**
 * Starts a file host and creates its airline on the running emulators.
 * `host` is the address at which devices reach this computer.
 */
export async function startAirline(airlineId, { host = LOOPBACK_HOST, port = 0 } = {}) {
  const directory = getHostDirectory(airlineId);
  await rm(directory, { recursive: true, force: true });
  const fileHost = await startFileHost({ directory, port });
  const address = `${host}:${fileHost.port}`;

  const output = await runAdminScript('configureAirline', {
    airline: airlineId,
    'base-url': `http://${address}`,
  });
  fileHost.signingKey = /Signing key: (\w+)/.exec(output)[1];
  return { address, fileHost };
}
