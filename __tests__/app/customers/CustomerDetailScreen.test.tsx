import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { MAX_BATCH_TRAP_COUNT } from '@/config/limits';
import { createLabelSequence } from '@/utils/traps/trapLabels';

import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import {
  createSite,
  openCustomer,
  signUpWithCustomer,
} from '../../support/trapSteps';
import { fillField, openTab, pressButton } from '../../support/userActions';

const backend = setUpBackend();

it('dials the phone number when it is tapped', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const account = await backend.signUp();
  await account.createCustomer({ phone: '+44 117 496 0000' });
  await renderApp(backend, { account });
  await openCustomer();

  fireEvent.press(await screen.findByRole('link', { name: /^Call/ }));

  expect(openUrl).toHaveBeenCalledWith('tel:+441174960000');
});

it('lists traps under their site in natural order, and those without one last', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  const { id: siteId } = await createSite(account, customerId, 'Shop');
  await account.createTrap({ customerId, label: 'T-1' });
  await account.createTrap({ customerId, siteId, label: 'T-10' });
  await account.createTrap({ customerId, siteId, label: 'T-2' });
  await renderApp(backend, { account });

  await openCustomer();

  await screen.findByText('No site');
  const texts = screen.getAllByText(/^(Shop|No site|T-\d+)$/);
  expect(texts.map(text => text.props.children)).toEqual([
    'Shop',
    'T-2',
    'T-10',
    'No site',
    'T-1',
  ]);
});

it('adds a site with its access notes', async () => {
  await renderApp(backend, await signUpWithCustomer(backend));
  await openCustomer();

  await pressButton('Add site');
  await fillField('Name', 'Mill');
  await fillField('Access notes', 'Key at the gatehouse');
  await pressButton('Save site');

  expect(
    await screen.findByRole('heading', { name: 'Mill' })
  ).toBeOnTheScreen();
  expect(screen.getByText('Key at the gatehouse')).toBeOnTheScreen();
});

it('keeps the traps of a deleted site', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  const { id: siteId } = await createSite(account, customerId, 'Shop');
  await account.createTrap({ customerId, siteId });
  await renderApp(backend, { account });
  await openCustomer();

  await pressButton('Edit Shop');
  await pressButton('Delete site');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: /^T-01,/ })).toBeVisible();
  expect(screen.queryByText('Shop')).not.toBeOnTheScreen();
});

it('mounts only part of a long trap list, and finds the rest by search', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  await account.api.post('/traps/batch', {
    customerId,
    typeId: (await account.findTrapType('Snap trap')).id,
    labels: createLabelSequence('T-001', MAX_BATCH_TRAP_COUNT),
  });
  await renderApp(backend, { account });
  await openCustomer();
  await screen.findByText('T-001');
  expect(screen.queryByText('T-200')).not.toBeOnTheScreen();

  await fillField('Search traps', 't200');

  expect(await screen.findByText('T-200')).toBeOnTheScreen();
});

it('names the most active traps', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  const { hardwareId } = await account.createTrap({ customerId });
  await account.postEvent({ hardwareId });
  await renderApp(backend, { account });
  await openCustomer();

  await openTab('Activity');

  expect(
    await screen.findByRole('button', { name: 'T-01, 1 activation' })
  ).toBeOnTheScreen();
});

it('says so when the customer is deleted meanwhile', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  await renderApp(backend, { account });
  await openCustomer();

  await account.api.delete(`/customers/${customerId}`);

  expect(
    await screen.findByText('This customer was deleted')
  ).toBeOnTheScreen();
});
