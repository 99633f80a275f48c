import { execFileSync } from 'node:child_process';
import { sign, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Apple's library requires these two object identifiers in the intermediate and the leaf.
const CERTIFICATES = [
  { name: 'root', extensions: ['basicConstraints=CA:TRUE'] },
  {
    name: 'intermediate',
    issuer: 'root',
    extensions: ['basicConstraints=CA:TRUE', '1.2.840.113635.100.6.2.1=DER:0500'],
  },
  {
    name: 'leaf',
    issuer: 'intermediate',
    extensions: ['basicConstraints=CA:FALSE', '1.2.840.113635.100.6.11.1=DER:0500'],
  },
];

/** Writes NAME.key and NAME.pem into `directory`. Returns the certificate in base64 DER. */
function createCertificate(directory, { name, issuer, extensions }) {
  const opensslArguments = [
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 30',
    `-subj /CN=${name} -keyout ${name}.key -out ${name}.pem`,
    ...(issuer ? [`-CA ${issuer}.pem -CAkey ${issuer}.key`] : []),
    ...extensions.map((extension) => `-addext ${extension}`),
  ].flatMap((line) => line.split(' '));
  execFileSync('openssl', opensslArguments, { cwd: directory, stdio: 'pipe' });
  return new X509Certificate(readFileSync(join(directory, `${name}.pem`))).raw.toString('base64');
}

export const encodeJwsPart = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Signs payloads as the App Store does, with a new certificate chain. Needs OpenSSL 3. */
export function createAppStoreSigner() {
  const directory = mkdtempSync(join(tmpdir(), 'certificate-chain-'));
  const [root, intermediate, leaf] = CERTIFICATES.map((certificate) =>
    createCertificate(directory, certificate),
  );
  const key = readFileSync(join(directory, 'leaf.key'));
  rmSync(directory, { recursive: true });

  return {
    rootCertificate: root,
    signPayload(payload) {
      const header = { alg: 'ES256', x5c: [leaf, intermediate, root] };
      const content = `${encodeJwsPart(header)}.${encodeJwsPart(payload)}`;
      const signature = sign('sha256', Buffer.from(content), { key, dsaEncoding: 'ieee-p1363' });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
}
