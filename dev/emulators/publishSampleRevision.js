import { SERVER_CONFIG_PATH } from '../../domain/server/serverAddress.js';
import { buildSampleRevision } from './buildSampleRevision.js';
import { EMULATOR_PORTS, LOOPBACK_HOST, SAMPLE_AIRLINE_ID } from './emulatorConfig.js';
import { publishPackage } from './startAirline.js';

const configUrl = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.fileHost}${SERVER_CONFIG_PATH}`;
const response = await fetch(configUrl, { method: 'HEAD' }).catch(() => null);

if (response?.ok) {
  console.log(await publishPackage(SAMPLE_AIRLINE_ID, await buildSampleRevision()));
} else {
  console.error('The sample airline is not running. Start it with "npm run dev".');
  process.exitCode = 1;
}
