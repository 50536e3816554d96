import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';

import { buildLoopbackUrl, listenOnLoopback } from '../backend/network';

const IOS_PLATFORM = 1;
const SLOW_RESPONSE_DELAY_MS = 20_000;

const modeSchema = z.enum(['normal', 'slow', 'unreachable', 'refusing']);
const messageSchema = z.object({
  tokens: z.array(z.string()).min(1),
  platform: z.literal([1, 2]),
  title: z.string().optional(),
  message: z.string().optional(),
  data: z.record(z.string(), z.unknown()).optional(),
});
const pushRequestSchema = z.object({
  notifications: z.array(messageSchema).min(1).max(100),
});

type PushRelayMode = z.infer<typeof modeSchema>;
type PushMessage = z.infer<typeof messageSchema>;

/** What gorush logs when Apple or Google no longer knows a token. */
function buildRefusalLogs({ tokens, platform, message }: PushMessage) {
  const isIos = platform === IOS_PLATFORM;
  return tokens.map(token => ({
    type: 'failed-push',
    platform: isIos ? 'ios' : 'android',
    token,
    message,
    error: isIos ? 'Unregistered' : 'Requested entity was not found.',
  }));
}

function sendJson(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body, null, 2));
}

/**
 * Stands in for gorush. `POST /api/push` records messages in memory, `GET /`
 * lists them, and `POST /mode/<mode>` changes how the relay answers.
 */
export async function startPushRelayFake(port = 0) {
  const messages: PushMessage[] = [];
  let mode: PushRelayMode = 'normal';

  function setMode(nextMode: PushRelayMode) {
    mode = nextMode;
  }

  async function handlePush(
    request: IncomingMessage,
    response: ServerResponse
  ) {
    const { notifications } = pushRequestSchema.parse(await json(request));
    if (mode === 'unreachable') {
      response.destroy();
      return;
    }
    if (mode === 'slow') {
      await sleep(SLOW_RESPONSE_DELAY_MS, undefined, { ref: false });
    }
    const isRefusing = mode === 'refusing';
    if (!isRefusing) messages.push(...notifications);
    sendJson(response, 200, {
      success: 'ok',
      counts: notifications.flatMap(({ tokens }) => tokens).length,
      logs: isRefusing ? notifications.flatMap(buildRefusalLogs) : [],
    });
  }

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse
  ) {
    const route = `${request.method} ${request.url}`;
    if (route === 'POST /api/push') {
      await handlePush(request, response);
    } else if (route.startsWith('POST /mode/')) {
      setMode(modeSchema.parse(route.split('/').pop()));
      sendJson(response, 200, { mode });
    } else if (route === 'GET /') {
      sendJson(response, 200, { mode, messages });
    } else {
      sendJson(response, 404, { message: `Unknown route ${route}.` });
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: Error) =>
      sendJson(response, 400, { message: error.message })
    );
  });
  const url = buildLoopbackUrl(await listenOnLoopback(server, port));

  async function stop() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { url, messages, setMode, stop };
}
