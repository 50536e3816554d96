import {
  openLiveConnection,
  PING_INTERVAL_MS,
  REPLY_TIMEOUT_MS,
  type LiveConnection,
} from '@/services/liveUpdates';

let sockets: FakeSocket[];

class FakeSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
  send = jest.fn();
  close = jest.fn();

  constructor() {
    sockets.push(this);
  }
}

const handlers = {
  onReady: jest.fn(),
  onChange: jest.fn(),
  onDisconnect: jest.fn(),
};
let connection: LiveConnection;

function receiveMessage(message: object) {
  sockets.at(-1)?.onmessage?.({ data: JSON.stringify(message) });
}

function acceptConnection() {
  sockets.at(-1)?.onopen?.();
  receiveMessage({ type: 'ready' });
}

const dropConnection = () => sockets.at(-1)?.onclose?.();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  Object.assign(globalThis, { WebSocket: FakeSocket });
  sockets = [];
  connection = openLiveConnection('session-token', handlers);
  acceptConnection();
});

afterEach(() => connection.close());

it('authenticates with its first message', () => {
  expect(sockets[0]?.send.mock.calls).toEqual([['{"token":"session-token"}']]);
});

it('reports a change with its IDs', () => {
  receiveMessage({ type: 'changed', resource: 'traps', ids: ['a'] });

  expect(handlers.onChange).toHaveBeenCalledWith('traps', ['a']);
});

it('asks for a catch-up after a reconnect', () => {
  dropConnection();
  jest.advanceTimersByTime(1000);
  acceptConnection();

  expect(handlers.onReady).toHaveBeenCalledTimes(2);
});

it('doubles the delay between failed connections', () => {
  dropConnection();
  jest.advanceTimersByTime(1000);
  dropConnection();
  jest.advanceTimersByTime(1999);
  const earlySocketCount = sockets.length;
  jest.advanceTimersByTime(1);

  expect([earlySocketCount, sockets.length]).toEqual([2, 3]);
});

it('replaces a socket that does not answer a ping', () => {
  jest.advanceTimersByTime(PING_INTERVAL_MS + REPLY_TIMEOUT_MS + 1000);

  expect(sockets[0]?.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('keeps a socket that answers a ping', () => {
  jest.advanceTimersByTime(PING_INTERVAL_MS);
  receiveMessage({ type: 'pong' });
  jest.advanceTimersByTime(REPLY_TIMEOUT_MS + 1000);

  expect(handlers.onDisconnect).not.toHaveBeenCalled();
});

it('reconnects without delay on verify', () => {
  dropConnection();

  connection.verify();

  expect(sockets).toHaveLength(2);
});

it('does not reconnect after close', () => {
  dropConnection();

  connection.close();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
