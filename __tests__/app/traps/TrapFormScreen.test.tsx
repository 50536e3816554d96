import { fireEvent, screen } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';
import type { Trap } from '@/types/api';

import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import {
  createSite,
  openCustomer,
  openTrap,
  selectTrapAction,
  selectTrapType,
  signUpWithCustomer,
  signUpWithTrap,
} from '../../support/trapSteps';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../support/userActions';

const HELD_HARDWARE_ID = '70B3D57ED0000001';
const backend = setUpBackend();

async function openNewTrapForm(account: Account) {
  await renderApp(backend, { account });
  await openCustomer();
  await pressButton('Add trap');
}

async function openEditForm(account: Account) {
  await renderApp(backend, { account });
  await openTrap();
  await selectTrapAction('Edit trap');
}

async function saveAndFetchTrap(account: Account, label: string) {
  await pressButton('Save trap');
  await screen.findByRole('button', {
    name: new RegExp(`^${label} (added|saved)$`),
  });
  const traps = await account.api.listAll<Trap>('/traps');
  return traps.find(trap => trap.label === label);
}

it('suggests the next label and the type of the newest trap', async () => {
  const { account, trap } = await signUpWithTrap(backend);
  await openNewTrapForm(account);

  expect(await saveAndFetchTrap(account, 'T-02')).toMatchObject({
    typeId: trap.typeId,
  });
});

it('suggests a label again for another customer', async () => {
  const { account } = await signUpWithTrap(backend);
  const { id } = await account.createCustomer({ name: 'Quay Hotel' });
  await account.createTrap({ customerId: id, label: 'K-07' });
  await openNewTrapForm(account);

  await pressButton(/^Customer,/);
  await selectOption('Quay Hotel');

  expect(await screen.findByDisplayValue('K-08')).toBeOnTheScreen();
});

it('closes an unchanged form on save without an error', async () => {
  const { account, trap } = await signUpWithTrap(backend);
  await openEditForm(account);

  expect(await saveAndFetchTrap(account, 'T-01')).toEqual(trap);
});

it('requires a type for the first trap', async () => {
  await openNewTrapForm((await signUpWithCustomer(backend)).account);

  await pressButton('Save trap');

  expect(await screen.findByText('Choose a trap type.')).toBeOnTheScreen();
});

it('shows what the chosen type consumes', async () => {
  const { account } = await signUpWithCustomer(backend);
  await openNewTrapForm(account);

  await selectTrapType(await account.findTrapType('CO₂ self-resetting trap'));

  expect(await screen.findByText(/Gas 24 strikes/)).toBeOnTheScreen();
});

it('refuses a label that is taken in another letter case', async () => {
  await openNewTrapForm((await signUpWithTrap(backend)).account);

  await fillField('Label', ' t-01 ');
  await pressButton('Save trap');

  expect(await screen.findByText(/a trap with this label/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue(' t-01 ');
});

it('suggests the ID of a quarantined device', async () => {
  const { account } = await signUpWithTrap(backend);
  await account.postEvent({ hardwareId: 'A84041000181C61F' });
  await openNewTrapForm(account);

  await fillField('Hardware ID', 'a8:40');
  await pressButton('Use A84041000181C61F');

  expect(await screen.findByDisplayValue('A84041000181C61F')).toBeOnTheScreen();
});

it('moves a hardware ID from the trap that holds it after confirmation', async () => {
  const { account, trap } = await signUpWithTrap(backend, {
    hardwareId: HELD_HARDWARE_ID,
  });
  await openNewTrapForm(account);
  await fillField('Hardware ID', '70-b3-d5-7e-d0-00-00-01');

  await pressButton('Save trap');
  await screen.findByText(/^T-01 at Harbour Bakery has/);
  await pressButton('Move ID');

  await screen.findByText('T-02 added');
  expect(await account.api.get(`/traps/${trap.id}`)).toMatchObject({
    hardwareId: null,
  });
});

it('saves nothing when the user declines to move a hardware ID', async () => {
  const { account } = await signUpWithTrap(backend, {
    hardwareId: HELD_HARDWARE_ID,
  });
  await openNewTrapForm(account);
  await fillField('Hardware ID', HELD_HARDWARE_ID);

  await pressButton('Save trap');
  await pressButton('Cancel');

  expect(await screen.findByText(/has this hardware ID/)).toBeOnTheScreen();
  expect(await account.api.listAll('/traps')).toHaveLength(1);
});

it('saves the position that was picked on the map', async () => {
  const { account } = await signUpWithTrap(backend);
  await openNewTrapForm(account);

  await pressButton(/^Position/);
  fireEvent(await screen.findByTestId('map-view'), 'press', {
    nativeEvent: { coordinate: { latitude: 51.45, longitude: -2.6 } },
  });
  await pressButton('Confirm position');
  await screen.findByText('51.45000, -2.60000');

  expect(await saveAndFetchTrap(account, 'T-02')).toMatchObject({
    lat: 51.45,
    lng: -2.6,
  });
});

it('clears the site of a trap that moves to another customer', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  const site = await createSite(account, customerId, 'Shop');
  await account.createTrap({ customerId, siteId: site.id });
  const otherCustomer = await account.createCustomer({ name: 'Quay Hotel' });
  await openEditForm(account);

  await pressButton(/^Customer,/);
  await selectOption('Quay Hotel');

  expect(await saveAndFetchTrap(account, 'T-01')).toMatchObject({
    customerId: otherCustomer.id,
    siteId: null,
  });
});

it('keeps a position that a colleague changed during the edit', async () => {
  const { account, trap } = await signUpWithTrap(backend);
  await openEditForm(account);
  await fillField('Location note', 'Behind the oven');
  await account.api.put(`/traps/${trap.id}/position`, { lat: 10, lng: 20 });

  expect(await saveAndFetchTrap(account, 'T-01')).toMatchObject({
    locationNote: 'Behind the oven',
    lat: 10,
    lng: 20,
  });
});
