import { AppState } from 'react-native';

import { openLiveConnection } from '@/services/liveUpdates';
import * as outboxSender from '@/stores/outboxSender';
import { customersStore, trapsStore } from '@/stores/resourceStores';
import { refreshProfile } from '@/stores/sessionStore';
import { startSynchronizer } from '@/stores/synchronizer';

import { setConnected } from '../support/mocks/netInfo';

jest.mock('@/services/liveUpdates');
jest.mock('@/stores/sessionStore', () => ({ refreshProfile: jest.fn() }));

const sendNow = jest.fn(async () => undefined);
const refreshTraps = jest.spyOn(trapsStore, 'refresh');
const refreshCustomers = jest.spyOn(customersStore, 'refresh');
let stopSynchronizer: () => void;

const getLiveHandlers = () =>
  jest.mocked(openLiveConnection).mock.lastCall?.[1];
const getAppStateListener = () =>
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

function reconnectNetwork() {
  setConnected(false);
  setConnected(true);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest
    .spyOn(outboxSender, 'startOutboxSender')
    .mockReturnValue({ sendNow, stop: jest.fn() });
  jest
    .mocked(openLiveConnection)
    .mockReturnValue({ verify: jest.fn(), close: jest.fn() });
  jest.mocked(refreshProfile).mockResolvedValue();
  stopSynchronizer = startSynchronizer('session-token');
  await jest.advanceTimersByTimeAsync(0);
  [sendNow, refreshTraps, refreshCustomers].forEach(mock => mock.mockClear());
});

afterEach(() => stopSynchronizer());

it.each([
  [
    'the app returns to the foreground',
    () => getAppStateListener()?.('active'),
  ],
  ['the network returns', reconnectNetwork],
  ['the socket reconnects', () => getLiveHandlers()?.onReady()],
])(
  'sends the outbox and refreshes everything when %s',
  async (_event, trigger) => {
    trigger();
    await jest.advanceTimersByTimeAsync(0);

    expect(sendNow).toHaveBeenCalledTimes(1);
    expect(refreshTraps.mock.calls).toEqual([[]]);
  }
);

it('refetches only the records that a live update names', async () => {
  getLiveHandlers()?.onChange('traps', ['a']);
  await jest.advanceTimersByTimeAsync(0);

  expect(refreshTraps.mock.calls).toEqual([[['a']]]);
  expect(refreshCustomers).not.toHaveBeenCalled();
});

it('probes an unreachable server until it answers', async () => {
  const error = new Error('unreachable');
  jest
    .mocked(refreshProfile)
    .mockRejectedValueOnce(error)
    .mockRejectedValueOnce(error);

  getLiveHandlers()?.onDisconnect();
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(sendNow).toHaveBeenCalledTimes(1);
});
