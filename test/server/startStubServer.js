import { once } from 'node:events';
import { createServer } from 'node:http';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { LOOPBACK_HOST } from '../../dev/emulators/emulatorConfig.js';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/** Starts an HTTP server for the duration of one test and resolves to its port. */
export async function startStubServer(handleRequest) {
  const server = createServer(handleRequest);
  servers.push(server);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return server.address().port;
}

/** Sends the later Firestore requests of `client` to `handleRequest`. */
export async function stubFirestore(client, handleRequest) {
  const port = await startStubServer(handleRequest);
  client.firestore = getFirestore(client.auth.app, `stub-${port}`);
  connectFirestoreEmulator(client.firestore, LOOPBACK_HOST, port);
}
