import { getAppConfig } from '@/config/appConfig';
import type { LiveMessage, LiveResource } from '@/types/api';
import { createBackoffTimer } from '@/utils/async/backoffTimer';
import { isJsonObject, parseJson } from '@/utils/json';

export const PING_INTERVAL_MS = 20_000;
export const REPLY_TIMEOUT_MS = 10_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface LiveHandlers {
  /** Changes made before this call were not announced. */
  onReady: () => void;
  onChange: (resource: LiveResource, ids?: readonly string[]) => void;
  onDisconnect: () => void;
}

export interface LiveConnection {
  /** Pings a ready socket, or skips the backoff delay of a closed one. */
  verify: () => void;
  close: () => void;
}

function isLiveMessage(value: unknown): value is LiveMessage {
  return isJsonObject(value) && typeof value.type === 'string';
}

/** Keeps a WebSocket open until `close` is called. */
export function openLiveConnection(
  token: string,
  handlers: LiveHandlers
): LiveConnection {
  let socket: WebSocket | null = null;
  let isAwaitingReply = false;
  let livenessTimer: ReturnType<typeof setTimeout> | undefined;
  const reconnectTimer = createBackoffTimer(connect, MAX_RECONNECT_DELAY_MS);

  function releaseSocket() {
    clearTimeout(livenessTimer);
    if (!socket) return;
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  function handleDisconnect() {
    releaseSocket();
    reconnectTimer.schedule();
    handlers.onDisconnect();
  }

  // A phone that loses its signal gets no close event, so silence counts as one.
  function awaitReply() {
    clearTimeout(livenessTimer);
    isAwaitingReply = true;
    livenessTimer = setTimeout(handleDisconnect, REPLY_TIMEOUT_MS);
  }

  function sendPing() {
    awaitReply();
    socket?.send(JSON.stringify({ type: 'ping' }));
  }

  function handleMessage(message: unknown) {
    if (!isLiveMessage(message)) return;
    clearTimeout(livenessTimer);
    isAwaitingReply = false;
    livenessTimer = setTimeout(sendPing, PING_INTERVAL_MS);
    if (message.type === 'ready') {
      reconnectTimer.reset();
      handlers.onReady();
    } else if (message.type === 'changed') {
      handlers.onChange(message.resource, message.ids ?? undefined);
    }
  }

  function connect() {
    reconnectTimer.cancel();
    socket = new WebSocket(
      `${getAppConfig().apiUrl.replace(/^http/, 'ws')}/live`
    );
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = event => handleMessage(parseJson(String(event.data)));
    socket.onclose = handleDisconnect;
    // Every error event is followed by a close event.
    socket.onerror = () => undefined;
    awaitReply();
  }

  connect();
  return {
    verify: () => {
      if (!socket) connect();
      else if (!isAwaitingReply) sendPing();
    },
    close: () => {
      reconnectTimer.cancel();
      releaseSocket();
    },
  };
}
