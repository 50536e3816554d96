import { screen } from '@testing-library/react-native';

import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import { signUpWithCustomer } from '../../support/trapSteps';
import { fillField, openTab, pressButton } from '../../support/userActions';

const SEARCH_LABEL = 'Search customers or traps';
const backend = setUpBackend();

async function renderCustomersTab() {
  const { account, customerId } = await signUpWithCustomer(backend);
  await account.createCustomer({ name: 'Café Ørsted' });
  const trap = await account.createTrap({
    customerId,
    hardwareId: '70:B3:D5:7E',
  });
  const app = await renderApp(backend, { account });
  await openTab('Customers');
  await screen.findByText('2 customers · 1 trap');
  return { account, app, trap };
}

it('badges a customer as soon as one of its traps is activated', async () => {
  const { account, trap } = await renderCustomersTab();

  await account.postEvent({ hardwareId: trap.hardwareId });

  expect(await screen.findByText('1 activated')).toBeOnTheScreen();
});

it('finds a customer regardless of letter case and accents', async () => {
  await renderCustomersTab();

  await fillField(SEARCH_LABEL, ' CAFE ');

  expect(await screen.findByText('1 customer')).toBeOnTheScreen();
  expect(screen.getByText('Café Ørsted')).toBeOnTheScreen();
});

it('opens a trap that was found by its hardware ID in another spelling', async () => {
  await renderCustomersTab();

  await fillField(SEARCH_LABEL, '70b3d5');
  await pressButton(/^T-01, Harbour Bakery/);

  expect(await screen.findByLabelText('0 activations')).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await renderCustomersTab();

  await fillField(SEARCH_LABEL, 'zebra');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('does not open the customer form while offline', async () => {
  const { app } = await renderCustomersTab();
  app.device.setOnline(false);
  await screen.findByText(/^Offline/);

  await pressButton('Add customer');

  expect(
    await screen.findByText('Adding a customer needs a connection')
  ).toBeOnTheScreen();
  expect(screen.queryByText('New customer')).not.toBeOnTheScreen();
});
