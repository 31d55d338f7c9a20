import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

import { LOOPBACK_HOST } from '../../dev/emulators/addresses';

const openServers: Server[] = [];

afterEach(() => openServers.splice(0).forEach((server) => server.close()));

/** Listens on a free loopback port until the test ends, and returns `host:port`. */
export async function listenOnLoopback(server: Server): Promise<string> {
  openServers.push(server);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}
