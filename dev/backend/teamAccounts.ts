import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Invite, SignupGrant } from '@/types/api';

import type { Account } from './apiAccount';
import { createApiClient } from './apiClient';
import type { TestBackend } from './testBackend';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 200;

export function createEmailAddress(): string {
  return `person-${randomBytes(4).toString('hex')}@example.com`;
}

/** Waits for the `codeIndex`th one-time code mailed to `email`, counted from 0. */
export async function readCode(
  { mail }: TestBackend,
  email: string,
  codeIndex = 0
): Promise<string> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const code = (await mail.listMessages(email))
      .filter(({ subject }) => subject.includes('code'))
      [codeIndex]?.text.match(/\b\d{6}\b/)?.[0];
    if (code) return code;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No code with index ${codeIndex} was mailed to ${email}.`);
}

export function inviteTechnician(owner: Account, email = createEmailAddress()) {
  return owner.api.post<Invite>('/invites', { email });
}

/** Adds a technician to the company of `owner`, by invite and one-time code. */
export async function addTechnician(
  backend: TestBackend,
  owner: Account,
  name = 'Sam Rivers'
): Promise<Account> {
  const api = createApiClient(backend.url);
  const { id: inviteId, email } = await inviteTechnician(owner);
  await api.post('/auth/code/request', { email });
  const { signupToken } = await api.post<SignupGrant>('/auth/code/verify', {
    email,
    code: await readCode(backend, email),
  });
  return backend.signUp({
    name,
    signupToken,
    inviteId,
    email: undefined,
    companyName: undefined,
  });
}
