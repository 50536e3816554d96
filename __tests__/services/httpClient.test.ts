import {
  axiosClient,
  sendRequest,
  setSessionToken,
} from '@/services/httpClient';

beforeEach(() => {
  jest.spyOn(axiosClient, 'request').mockResolvedValue({
    status: 200,
    data: { id: 'first-user' },
    headers: {},
  });
  setSessionToken('first-token');
});

it('rejects a response that arrives after another session has started', async () => {
  const response = sendRequest('GET', '/me');

  setSessionToken('second-token');

  await expect(response).rejects.toMatchObject({ code: 'cancelled' });
});

it('delivers the response of a request that ended its own session', async () => {
  const response = sendRequest('DELETE', '/me');

  setSessionToken(null);

  await expect(response).resolves.toEqual({ id: 'first-user' });
});
