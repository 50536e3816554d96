import {
  createServer,
  request as createRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { connect, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { buildLoopbackUrl, listenOnLoopback } from '@/dev/backend/network';

export interface Exchange {
  request: IncomingMessage;
  response: ServerResponse;
  /** Sends the request to the server, and resolves once the server has answered. */
  forward: () => Promise<IncomingMessage>;
}

export type Fault = (exchange: Exchange) => Promise<unknown> | unknown;

export async function relayExchange({ response, forward }: Exchange) {
  const answer = await forward();
  response.writeHead(answer.statusCode ?? 502, answer.headers);
  pipeline(answer, response, () => undefined);
}

function isOutboxRequest({ method, url = '' }: IncomingMessage): boolean {
  return method === 'POST' && (url === '/visits' || url.endsWith('/confirm'));
}

/** An HTTP proxy that applies one entry of `faults` to each request of the outbox. */
export async function startFaultProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const faults: Fault[] = [];
  const sockets = new Set<Socket>();

  function forwardRequest(request: IncomingMessage) {
    const { method, url: path, headers } = request;
    return new Promise<IncomingMessage>((resolve, reject) => {
      const upstream = createRequest(
        { hostname, port, method, path, headers },
        resolve
      );
      request.pipe(upstream.on('error', reject));
    });
  }

  const server = createServer((request, response) => {
    const fault = isOutboxRequest(request) ? faults.shift() : undefined;
    const exchange = {
      request,
      response,
      forward: () => forwardRequest(request),
    };
    Promise.resolve((fault ?? relayExchange)(exchange)).catch(() =>
      response.destroy()
    );
  });
  server.on('connection', socket => sockets.add(socket));
  server.on('upgrade', (request, socket) => {
    const upstream = connect(Number(port), hostname);
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}\r\n`
    );
    upstream.write(
      `GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`
    );
    pipeline(socket, upstream, socket, () => undefined);
  });

  return {
    url: buildLoopbackUrl(await listenOnLoopback(server)),
    faults,
    stop() {
      sockets.forEach(socket => socket.destroy());
      server.close();
    },
  };
}

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;
