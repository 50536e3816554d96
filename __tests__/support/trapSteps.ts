import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Account } from '@/dev/backend/apiAccount';
import type { TestBackend } from '@/dev/backend/testBackend';
import type { Site, TrapType } from '@/types/api';

import { openTab, pressButton } from './userActions';

/** A new company with the customer Harbour Bakery. */
export async function signUpWithCustomer(backend: TestBackend) {
  const account = await backend.signUp();
  const { id: customerId } = await account.createCustomer();
  return { account, customerId };
}

/** A new company whose customer Harbour Bakery has the trap T-01. */
export async function signUpWithTrap(
  backend: TestBackend,
  fields?: Partial<Parameters<Account['createTrap']>[0]>
) {
  const { account, customerId } = await signUpWithCustomer(backend);
  return {
    account,
    customerId,
    trap: await account.createTrap({ customerId, ...fields }),
  };
}

export function createSite(account: Account, customerId: string, name: string) {
  return account.api.post<Site>('/sites', { customerId, name });
}

export async function openCustomer(name = 'Harbour Bakery') {
  await openTab('Customers');
  await pressButton(new RegExp(`^${name},`));
}

/** Opens Trap detail for a trap of Harbour Bakery. */
export async function openTrap(label = 'T-01') {
  await openCustomer();
  await pressButton(new RegExp(`^${label},`));
}

export async function selectTrapAction(label: string) {
  await pressButton('Trap actions');
  await pressButton(label);
}

export async function selectTrapType({ id }: TrapType) {
  const hasSheet = Platform.OS === 'ios';
  if (hasSheet) await pressButton(/^Trap type/);
  await screen.findByLabelText('Trap type');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', id);
  if (hasSheet) await pressButton('Done');
}
