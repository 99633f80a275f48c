import { randomBytes } from 'node:crypto';
import { isIPv4 } from 'node:net';
import { string } from 'yup';
import { airlineIdOption, runAdminCommand } from './runAdminCommand.js';

const SIGNING_KEY_BYTES = 32;

// A host without a name, such as one on a test network, cannot have a public certificate.
function isFileHostUrl(text) {
  if (!URL.canParse(text) || /[?#]/.test(text)) return false;
  const { protocol, hostname } = new URL(text);
  return protocol === 'https:' || (protocol === 'http:' && isIPv4(hostname));
}

await runAdminCommand({
  usage: 'npm run admin:configure-airline -- --project ID --airline ID --base-url URL',
  options: {
    airline: airlineIdOption,
    'base-url': string().trim().required().test({
      message: '${path} must be an HTTPS URL without a query or fragment',
      skipAbsent: true,
      test: isFileHostUrl,
    }),
  },

  async run({ airline: airlineId, 'base-url': url }, { firestore }) {
    const reference = firestore.collection('airlines').doc(airlineId);
    const baseUrl = url.endsWith('/') ? url : `${url}/`;
    const snapshot = await reference.get();
    const signingKey = snapshot.get('signingKey') ?? randomBytes(SIGNING_KEY_BYTES).toString('hex');
    await reference.set({ baseUrl, signingKey }, { merge: true });
    return [
      `${snapshot.exists ? 'Updated' : 'Created'} airline ${airlineId}`,
      `Base URL: ${baseUrl}`,
      `Signing key: ${signingKey}`,
    ].join('\n');
  },
});
