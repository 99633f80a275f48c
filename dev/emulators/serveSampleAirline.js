// Seeds the running emulators and serves the sample airline until the process is stopped.
import { buildSampleZip } from '../samplePackage/buildSampleZip.js';
import { EMULATOR_PORTS, LOOPBACK_HOST, SAMPLE_AIRLINE_ID } from './emulatorConfig.js';
import { forwardPorts } from './forwardPorts.js';
import { runAdminScript } from './runAdminScript.js';
import { addMember, publishPackage, startAirline } from './startAirline.js';
import { createTestLogin, TEST_PASSWORD } from './testLogins.js';

const MEMBER_EMAILS = ['captain@sample-air.example', 'first-officer@sample-air.example'];
const NON_MEMBER_EMAIL = 'visitor@sample-air.example';
const PREVIEW_PORT = process.env.RCT_METRO_PORT ?? 8081;

const host = process.env.DEV_HOST || LOOPBACK_HOST;
const { address } = await startAirline(SAMPLE_AIRLINE_ID, { host, port: EMULATOR_PORTS.fileHost });
if (host !== LOOPBACK_HOST) await forwardPorts(host);

await Promise.all([
  publishPackage(SAMPLE_AIRLINE_ID, await buildSampleZip()),
  ...MEMBER_EMAILS.map((email) => addMember(SAMPLE_AIRLINE_ID, email)),
  createTestLogin(NON_MEMBER_EMAIL),
  runAdminScript('publishVersionRecord', {
    airline: SAMPLE_AIRLINE_ID,
    name: 'Navigation database',
    latest: '2701',
    notes: 'Fictional sample.',
  }),
]);

console.log(`
Crosscheck is ready.
  Preview          http://localhost:${PREVIEW_PORT}
  Server address   ${address}
  Test logins      ${MEMBER_EMAILS.join(', ')}
  Without airline  ${NON_MEMBER_EMAIL}
  Password         ${TEST_PASSWORD}
  New revision     npm run dev:revision
`);
