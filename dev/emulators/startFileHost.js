import { once } from 'node:events';
import { createServer } from 'node:http';
import serveHandler from 'serve-handler';
import { SERVER_CONFIG_PATH } from '../../domain/server/serverAddress.js';
import { SECOND_MS } from '../../domain/time/units.js';
import { computeUrlSignature } from '../../functions/packages/signUrl.js';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './emulatorConfig.js';

const PACKAGE_PATH_PATTERN = /^\/\w+\.zip$/;
const SERVER_CONFIG = {
  airlineName: 'Sample Air',
  firebase: { apiKey: 'emulator-key', projectId: EMULATOR_PROJECT_ID, appId: 'emulator-app' },
};

/** Returns the HTTP status with which nginx's secure_link set-up refuses `url`, or null. */
function findRefusalStatus({ pathname, searchParams }, signingKey) {
  if (!signingKey || !PACKAGE_PATH_PATTERN.test(pathname)) return 404;
  const expiresAtSeconds = Number(searchParams.get('expires'));
  const expectedSignature = computeUrlSignature({ pathname, expiresAtSeconds, signingKey });
  if (searchParams.get('md5') !== expectedSignature) return 403;
  return expiresAtSeconds * SECOND_MS < Date.now() ? 410 : null;
}

/** Serves crosscheck.json, and the ZIP files in `directory` for URLs signed with `signingKey`. */
export async function startFileHost({ directory, port }) {
  const server = createServer((request, response) => {
    const url = new URL(`http://${LOOPBACK_HOST}${request.url}`);
    // The browser preview has another origin.
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (url.pathname === SERVER_CONFIG_PATH) return response.end(JSON.stringify(SERVER_CONFIG));

    const refusalStatus = findRefusalStatus(url, fileHost.signingKey);
    if (refusalStatus) return response.writeHead(refusalStatus).end();
    return fileHost.sendFile(request, response);
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  const fileHost = {
    port: server.address().port,
    signingKey: null,
    // A test replaces this to simulate a faulty host.
    sendFile: (request, response) => serveHandler(request, response, { public: directory }),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return fileHost;
}
