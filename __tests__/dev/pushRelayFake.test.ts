import { createApiClient } from '@/dev/backend/apiClient';
import { startPushRelayFake } from '@/dev/pushRelay/pushRelayFake';

const message = { tokens: ['token-1'], platform: 1, title: 'T-01 activated' };

let relay: Awaited<ReturnType<typeof startPushRelayFake>>;

const sendPush = (notifications = [message]) =>
  createApiClient(relay.url).post('/api/push', { notifications });

beforeEach(async () => {
  relay = await startPushRelayFake();
});

afterEach(() => relay.stop());

it('records a message', async () => {
  await sendPush();

  expect(relay.messages).toEqual([message]);
});

it('reports each token as unregistered in refusing mode', async () => {
  relay.setMode('refusing');

  await expect(sendPush()).resolves.toMatchObject({
    logs: [{ type: 'failed-push', token: 'token-1', error: 'Unregistered' }],
  });
});

it('drops the connection in unreachable mode', async () => {
  relay.setMode('unreachable');

  await expect(sendPush()).rejects.toThrow('Cannot reach the server');
});

it('rejects more than 100 notifications, as gorush does', async () => {
  await expect(sendPush(Array(101).fill(message))).rejects.toThrow(
    'returned 400'
  );
});

it('changes its mode over HTTP', async () => {
  const client = createApiClient(relay.url);

  await client.post('/mode/slow');

  await expect(client.get('/')).resolves.toMatchObject({ mode: 'slow' });
});
