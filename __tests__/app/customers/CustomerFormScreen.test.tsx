import { screen } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';

import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import {
  openCustomer,
  signUpWithCustomer,
  signUpWithTrap,
} from '../../support/trapSteps';
import { fillField, pressButton } from '../../support/userActions';

const backend = setUpBackend();

async function openEditForm(account: Account) {
  await renderApp(backend, { account });
  await openCustomer();
  await pressButton('Customer actions');
  await pressButton('Edit customer');
}

it('shows each error at its field and keeps the input', async () => {
  await openEditForm((await signUpWithCustomer(backend)).account);

  await fillField('Name', '   ');
  await fillField('E-mail', 'reception');
  await pressButton('Save customer');

  expect(
    await screen.findByText(/Enter the customer’s name/)
  ).toBeOnTheScreen();
  expect(screen.getByText(/Enter an address like/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('reception');
});

it('keeps a concurrent change to a field that the user did not edit', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  await openEditForm(account);
  await fillField('Contact person', 'Ines Duarte');
  await account.api.patch(`/customers/${customerId}`, { phone: '0117 496' });

  await pressButton('Save customer');

  await screen.findByText('Harbour Bakery saved');
  expect(await account.api.get(`/customers/${customerId}`)).toMatchObject({
    contactName: 'Ines Duarte',
    phone: '0117 496',
  });
});

it('asks before discarding unsaved input', async () => {
  await openEditForm((await signUpWithCustomer(backend)).account);
  await fillField('Notes', 'Dog in the yard');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Dog in the yard')).toBeOnTheScreen();
});

it('refuses to delete a customer that has traps', async () => {
  const { account } = await signUpWithTrap(backend);
  await openEditForm(account);

  await pressButton('Delete customer');

  expect(
    await screen.findByText('Harbour Bakery still has 1 trap')
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Delete' })
  ).not.toBeOnTheScreen();
});

it('deletes a customer after confirmation and returns to the list', async () => {
  const { account } = await signUpWithCustomer(backend);
  await openEditForm(account);

  await pressButton('Delete customer');
  await pressButton('Delete');

  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  expect(await account.api.listAll('/customers')).toEqual([]);
});
