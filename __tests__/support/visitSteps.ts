import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';
import type { ServiceActionKind, Trap, Visit } from '@/types/api';

import { pressButton } from './userActions';

/** Toggles the trap or the action whose label starts with `name`. */
export async function toggleCheckbox(name: string) {
  fireEvent.press(
    await screen.findByRole('checkbox', { name: new RegExp(`^${name}`) })
  );
}

export async function waitForVisit(account: Account): Promise<Visit> {
  return waitFor(async () => {
    const [visit] = await account.api.listAll<Visit>('/visits');
    if (!visit) throw new Error('GET /visits lists no visit');
    return visit;
  });
}

/** Saves the open form and resolves to the company's newest visit. */
export async function saveVisit(account: Account): Promise<Visit> {
  await pressButton(/^Save visit/);
  return waitForVisit(account);
}

export function postVisit(
  account: Account,
  trap: Trap,
  actions: ServiceActionKind[],
  at = new Date()
) {
  return account.api.post<Visit>('/visits', {
    clientId: randomUUID(),
    customerId: trap.customerId,
    at: at.toISOString(),
    traps: [{ trapId: trap.id, actions }],
  });
}
