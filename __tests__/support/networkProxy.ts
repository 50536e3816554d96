import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { buildLoopbackUrl, listenOnLoopback } from '@/dev/backend/network';

/** One device's TCP path to the server, which a test can cut and restore. */
export async function startNetworkProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isConnected = true;

  const server = createServer(socket => {
    if (!isConnected) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect(Number(target.port), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  const url = buildLoopbackUrl(await listenOnLoopback(server));

  function setConnected(nextIsConnected: boolean) {
    isConnected = nextIsConnected;
    if (!isConnected) sockets.forEach(socket => socket.destroy());
  }

  function stop() {
    setConnected(false);
    server.close();
  }

  return { url, setConnected, stop };
}
