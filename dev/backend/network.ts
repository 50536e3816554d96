import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export const buildLoopbackUrl = (port: number) =>
  `http://${LOOPBACK_HOST}:${port}`;

/** Resolves to the bound port; `port` 0 lets the system choose one. */
export async function listenOnLoopback(server: Server, port = 0) {
  server.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

/** Rejects when `port` is in use; the default finds any free port. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer();
  const boundPort = await listenOnLoopback(server, port);
  await once(server.close(), 'close');
  return boundPort;
}
