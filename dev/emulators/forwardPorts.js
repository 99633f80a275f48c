import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { EMULATOR_PORTS, LOOPBACK_HOST } from './emulatorConfig.js';

/** Makes the emulators, which listen on loopback only, reachable at the local address `host`. */
export async function forwardPorts(host) {
  for (const port of Object.values(EMULATOR_PORTS)) {
    const server = createServer((socket) =>
      pipeline(socket, connect(port, LOOPBACK_HOST), socket, () => socket.destroy()),
    );
    await once(server.listen(port, host), 'listening');
  }
}
