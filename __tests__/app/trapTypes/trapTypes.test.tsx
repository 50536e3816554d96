import { screen } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';
import { addTechnician } from '@/dev/backend/teamAccounts';

import { openSetting } from '../../support/accountSteps';
import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import { signUpWithTrap } from '../../support/trapSteps';
import {
  fillField,
  pressButton,
  toggleSwitch,
} from '../../support/userActions';

const backend = setUpBackend();

async function openTrapTypes(account: Account) {
  await renderApp(backend, { account });
  await openSetting('Trap types');
  await screen.findByText('Glue board');
  return account;
}

it('shows the consumables and the trap count of a type', async () => {
  const { account } = await signUpWithTrap(backend);

  await openTrapTypes(account);

  expect(
    await screen.findByLabelText(/^Snap trap, Bait 30 days · Battery, 1 trap/)
  ).toBeOnTheScreen();
});

it('lets a technician read the types but not change them', async () => {
  await openTrapTypes(await addTechnician(backend, await backend.signUp()));

  expect(
    screen.queryByRole('button', { name: /^(Add trap type|Glue board)/ })
  ).not.toBeOnTheScreen();
});

it('adds a type', async () => {
  const account = await openTrapTypes(await backend.signUp());

  await pressButton('Add trap type');
  await fillField('Name', ' Mole trap ');
  await toggleSwitch('Gas canister');
  await fillField('Gas canister limit in strikes', '1,000');
  await fillField('Signal timeout', '1500');
  await pressButton('Save type');
  await screen.findByText('Mole trap saved');

  expect(await account.findTrapType('Mole trap')).toMatchObject({
    consumables: [{ kind: 'gas', activationCapacity: 1000 }],
    signalTimeoutMin: 1500,
  });
});

it('removes a consumable even if its hidden limit is invalid', async () => {
  const account = await openTrapTypes(await backend.signUp());

  await pressButton(/^Snap trap/);
  await fillField('Bait limit in days', '0');
  await toggleSwitch('Bait');
  await pressButton('Save type');
  await screen.findByText('Snap trap saved');

  expect((await account.findTrapType('Snap trap')).consumables).toMatchObject([
    { kind: 'battery' },
  ]);
});

it('keeps typed input when another field changes on the server', async () => {
  const account = await openTrapTypes(await backend.signUp());
  const { id } = await account.findTrapType('Snap trap');
  await pressButton(/^Snap trap/);
  await fillField('Bait limit in days', '14');

  await account.api.patch(`/trap-types/${id}`, { signalTimeoutMin: 3000 });

  await screen.findByDisplayValue('3000');
  expect(screen.getByDisplayValue('14')).toBeOnTheScreen();
});

it('reports a name that is in use', async () => {
  await openTrapTypes(await backend.signUp());

  await pressButton('Add trap type');
  await fillField('Name', 'glue BOARD');
  await pressButton('Save type');

  expect(
    await screen.findByText('This name is already in use.')
  ).toBeOnTheScreen();
});

it('archives a type after a confirmation', async () => {
  const account = await openTrapTypes(await backend.signUp());

  await pressButton(/^Glue board/);
  await pressButton('Archive type');
  await pressButton('Archive');
  await screen.findByText('Restore type');

  expect((await account.findTrapType('Glue board')).archived).toBe(true);
});
