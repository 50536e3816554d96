import { revokeSession } from '@/services/auth.service';
import {
  enqueueRevocation,
  sendPendingRevocation,
} from '@/services/sessionRevocation';
import { ApiError } from '@/types/errors';

import { createMemoryStorage } from '../support/memoryStorage';

jest.mock('@/services/auth.service');

const revokeMock = jest.mocked(revokeSession);

it.each([
  ['network', 2],
  ['unauthenticated', 1],
] as const)(
  'after the error %s, makes %i attempts in all',
  async (code, expectedCount) => {
    const storage = createMemoryStorage();
    revokeMock.mockReset().mockResolvedValue();
    revokeMock.mockRejectedValueOnce(new ApiError({ code, message: 'test' }));

    await enqueueRevocation(storage, 'old-token');
    await sendPendingRevocation(storage);
    await sendPendingRevocation(storage);

    expect(revokeMock.mock.calls).toEqual(
      Array(expectedCount).fill(['old-token'])
    );
  }
);
