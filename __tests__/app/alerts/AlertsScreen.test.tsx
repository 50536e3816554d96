import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';

import { setUpBackend } from '../../support/backend';
import {
  activateNewTrap,
  listOpenAlerts,
  OFFLINE_TEXT,
} from '../../support/offlineSteps';
import { renderApp } from '../../support/renderApp';
import { createSite } from '../../support/trapSteps';
import { openTab, pressButton } from '../../support/userActions';

const backend = setUpBackend({ PUSH_RELAY_URL: undefined });
let account: Account;
let customerId: string;

beforeEach(async () => {
  account = await backend.signUp();
  customerId = (await account.createCustomer()).id;
});

async function renderTwoAlerts() {
  await activateNewTrap(account, customerId, 'T-01');
  await activateNewTrap(account, customerId, 'T-02');
  const app = await renderApp(backend, { account });
  await screen.findByText('2 activations');
  return app;
}

const listOpenLabels = async () =>
  (await listOpenAlerts(account)).map(alert => alert.trapLabel);

it('lists alerts newest first', async () => {
  await renderTwoAlerts();

  const labels = await screen.findAllByText(/^T-0\d$/);

  expect(labels.map(label => label.props.children)).toEqual(['T-02', 'T-01']);
});

it('names the site and the location of an alert', async () => {
  const site = await createSite(account, customerId, 'Mill');
  const { hardwareId } = await account.createTrap({
    customerId,
    siteId: site.id,
    locationNote: 'Boiler room',
  });
  await account.postEvent({ hardwareId });

  await renderApp(backend, { account });

  expect(await screen.findByText('Mill · Boiler room')).toBeOnTheScreen();
});

it('announces a new alert on another tab, and counts it', async () => {
  await renderTwoAlerts();
  await openTab('Customers');

  await activateNewTrap(account, customerId, 'T-03');

  expect(
    await screen.findByText('T-03 at Harbour Bakery was activated')
  ).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Alerts, 3 open' })).toBeOnTheScreen();
});

it('confirms nothing on the first tap of Confirm all', async () => {
  await renderTwoAlerts();

  await pressButton('Confirm all');

  await screen.findByText('Tap again');
  expect(await listOpenLabels()).toEqual(['T-02', 'T-01']);
});

it('confirms only the alerts that were listed at the first tap', async () => {
  const { hardwareId } = await account.createTrap({
    customerId,
    label: 'T-03',
  });
  await renderTwoAlerts();
  await pressButton('Confirm all');
  await account.postEvent({ hardwareId });
  await screen.findByText('3 activations');

  await pressButton('Tap again to confirm 2 alerts');

  await waitFor(async () => expect(await listOpenLabels()).toEqual(['T-03']));
});

it('names the user who confirmed first', async () => {
  const { device } = await renderTwoAlerts();
  device.setOnline(false);
  await pressButton('Confirm T-02');
  const [alert] = await listOpenAlerts(account);
  await account.api.post(`/notifications/${alert?.id}/confirm`, {
    clientId: randomUUID(),
  });

  device.setOnline(true);

  expect(
    await screen.findByText('Already confirmed by Alex Morgan')
  ).toBeOnTheScreen();
});

it('counts an unreachable server as offline', async () => {
  const { device } = await renderTwoAlerts();

  device.stop();

  expect(await screen.findByText(OFFLINE_TEXT)).toBeOnTheScreen();
});

it('advances the set-up checklist when its steps are done', async () => {
  await renderApp(backend, { account });
  await screen.findByText('1 of 4 steps done');

  await account.createTrap({ customerId });
  await account.getGatewayClient();

  expect(await screen.findByText('3 of 4 steps done')).toBeOnTheScreen();
});

it('leads from the set-up checklist to the trap form', async () => {
  await renderApp(backend, { account });

  await pressButton('Add your first trap');

  expect(await screen.findByLabelText(/^Hardware ID/)).toBeOnTheScreen();
});
