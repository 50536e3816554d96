import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import {
  createSite,
  openCustomer,
  openTrap,
  signUpWithCustomer,
} from '../../support/trapSteps';
import { fillField, pressButton } from '../../support/userActions';
import {
  saveVisit,
  toggleCheckbox,
  waitForVisit,
} from '../../support/visitSteps';

const backend = setUpBackend();

/** Opens the form from the detail screen of T-01, the customer's only trap. */
async function openFormForTrap(typeName?: string) {
  const { account, customerId } = await signUpWithCustomer(backend);
  const trap = await account.createTrap({ customerId, typeName });
  await renderApp(backend, { account });
  await openTrap();
  await pressButton('Register service');
  await screen.findByRole('checkbox', { name: /^T-01/, checked: true });
  return { account, trap };
}

/** Opens the form for the snap traps T-1 to T-40, and Y-1 at the site Yard. */
async function openFormForManyTraps() {
  const { account, customerId } = await signUpWithCustomer(backend);
  const { id: typeId } = await account.findTrapType('Snap trap');
  const { id: siteId } = await createSite(account, customerId, 'Yard');
  const labels = Array.from({ length: 40 }, (_, index) => `T-${index + 1}`);
  await account.api.post('/traps/batch', { customerId, typeId, labels });
  await account.createTrap({ customerId, siteId, label: 'Y-1' });
  await renderApp(backend, { account });
  await openCustomer();
  await pressButton('New visit');
  return account;
}

it('offers no gas change for a glue board', async () => {
  await openFormForTrap('Glue board');

  expect(screen.getByText('Trap emptied')).toBeOnTheScreen();
  expect(screen.queryByText(/^Gas canister changed/)).not.toBeOnTheScreen();
});

it('says how many of the selected traps an action covers', async () => {
  const { account, trap } = await openFormForTrap('CO₂ single-catch trap');
  await account.createTrap({ customerId: trap.customerId, label: 'T-02' });

  await toggleCheckbox('T-02');

  expect(
    await screen.findByLabelText('Gas canister changed, 1 of 2 traps')
  ).toBeOnTheScreen();
});

it('registers every trap in three taps', async () => {
  const account = await openFormForManyTraps();

  await pressButton('Select all');
  await toggleCheckbox('Inspection');

  expect((await saveVisit(account)).traps).toHaveLength(41);
});

it('selects the traps of one site', async () => {
  const account = await openFormForManyTraps();

  await pressButton('All 41 traps');
  await pressButton('Select the traps of Yard');
  await pressButton('Done');
  await toggleCheckbox('Inspection');

  expect((await saveVisit(account)).traps).toMatchObject([
    { trapLabel: 'Y-1', siteName: 'Yard' },
  ]);
});

it('finds a trap by its label in any spelling', async () => {
  await openFormForManyTraps();

  await pressButton('Search traps');
  fireEvent.changeText(await screen.findByRole('searchbox'), 't37');
  await toggleCheckbox('T-37');
  await pressButton('Done');

  expect(await screen.findByText('Traps · 1 of 41')).toBeOnTheScreen();
});

it('saves the adjustments of a single trap', async () => {
  const { account } = await openFormForTrap();

  await pressButton('Adjust T-01');
  await toggleCheckbox('Trap emptied at T-01');
  await fillField('Note on this trap', 'Spring is weak');
  await pressButton('Done');
  await pressButton('One catch more');
  await fillField('Species', 'House mouse');

  expect((await saveVisit(account)).traps).toMatchObject([
    {
      actions: ['emptied'],
      note: 'Spring is weak',
      catchCount: 1,
      species: 'House mouse',
    },
  ]);
});

it('remembers the bait of the previous visit', async () => {
  const { account } = await openFormForTrap();
  await toggleCheckbox('Bait changed');
  await fillField('Bait product', 'Wax block');
  await fillField('Bait amount', '12,5');
  await saveVisit(account);

  await pressButton('Register service');
  await toggleCheckbox('Bait changed');

  expect(await screen.findByDisplayValue('Wax block')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('12.5')).toBeOnTheScreen();
});

it('keeps a negative amount in the form, with its error', async () => {
  const { account } = await openFormForTrap();
  await toggleCheckbox('Bait changed');
  await fillField('Bait amount', '-5');

  await pressButton(/^Save visit/);

  await screen.findByText('Not saved. Check the work done.');
  expect(screen.getByText(/^Enter a value from 0 to/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('-5')).toBeOnTheScreen();
  expect(await account.api.listAll('/visits')).toEqual([]);
});

describe('when an emptied trap fires after the visit time', () => {
  async function arrangeLateActivation() {
    const { account, trap } = await openFormForTrap();
    await toggleCheckbox('Trap emptied');
    await account.postEvent({ hardwareId: trap.hardwareId });
    await screen.findByText('T-01 has fired since the visit time');
    const fetchTrap = () => account.api.get(`/traps/${trap.id}`);
    return { account, fetchTrap };
  }

  it('asks before saving, and leaves the trap activated', async () => {
    const { account, fetchTrap } = await arrangeLateActivation();

    await pressButton(/^Save visit/);
    await pressButton('Save anyway');
    await waitForVisit(account);

    expect(await fetchTrap()).toMatchObject({ state: 'activated' });
  });

  it('clears the activation once the time is set to now', async () => {
    const { account, fetchTrap } = await arrangeLateActivation();

    await pressButton('Set time to now');
    await waitFor(() =>
      expect(screen.queryByText(/has fired/)).not.toBeOnTheScreen()
    );
    await saveVisit(account);

    expect(await fetchTrap()).toMatchObject({ state: 'ok' });
  });
});
