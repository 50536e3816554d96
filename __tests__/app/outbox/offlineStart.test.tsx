import { screen, waitFor } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';
import { CACHE_KEY_PREFIX } from '@/services/storage/storageKeys';

import { setUpBackend } from '../../support/backend';
import type { Device } from '../../support/device';
import {
  activateNewTrap,
  getDeviceStorage,
  listOpenAlerts,
  OFFLINE_TEXT,
  waitUntilStored,
} from '../../support/offlineSteps';
import { buildVisitRequest } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { openCustomer } from '../../support/trapSteps';
import { openTab, pressButton } from '../../support/userActions';

const backend = setUpBackend();
let account: Account;
let customerId: string;
let device: Device;

async function restartApp() {
  screen.unmount();
  await renderApp(backend, { device });
}

async function confirmOffline() {
  await pressButton('Confirm T-01');
  await screen.findByText('1 waiting');
}

beforeEach(async () => {
  account = await backend.signUp();
  customerId = (await account.createCustomer()).id;
  await activateNewTrap(account, customerId);
  await account.api.post('/visits', buildVisitRequest({ customerId }));
  ({ device } = await renderApp(backend, { account }));
  await waitUntilStored(device, 'T-01');
  device.setOnline(false);
  await restartApp();
  await screen.findByText(OFFLINE_TEXT);
});

it('opens signed in, on the cached alerts', async () => {
  expect(
    await screen.findByRole('button', { name: 'Confirm T-01' })
  ).toBeOnTheScreen();
});

it('shows the cached service due list', async () => {
  await openTab('Service due');

  expect(await screen.findByText('T-01 · Needs emptying')).toBeOnTheScreen();
});

it('shows the cached traps and visits of a customer', async () => {
  await openCustomer();

  expect(
    await screen.findByRole('button', { name: /^T-01/ })
  ).toBeOnTheScreen();
  await openTab('Visits');
  expect(
    await screen.findByText(/Droppings behind the boiler/)
  ).toBeOnTheScreen();
});

it('shows the cached map pins', async () => {
  await openTab('Map');

  expect(await screen.findAllByTestId('map-marker')).toHaveLength(1);
});

it('shows the cached log', async () => {
  await openTab('Log');

  expect(await screen.findByText(/T-01 activated/)).toBeOnTheScreen();
});

it('keeps a confirmed alert hidden across a restart', async () => {
  await confirmOffline();

  await restartApp();

  expect(await screen.findByText('No open alerts')).toBeOnTheScreen();
  expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
});

it('sends a queued confirmation although the cache is corrupt', async () => {
  await confirmOffline();
  screen.unmount();
  const storage = getDeviceStorage(device);
  const cacheKeys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(CACHE_KEY_PREFIX)
  );
  await storage.multiSet(cacheKeys.map(key => [key, '{"version":1,"ite']));

  device.setOnline(true);
  await renderApp(backend, { device });

  await waitFor(async () => expect(await listOpenAlerts(account)).toEqual([]));
});

it('catches up on an alert that was raised while offline', async () => {
  await activateNewTrap(account, customerId, 'T-02');

  device.setOnline(true);

  expect(
    await screen.findByRole('button', { name: 'Confirm T-02' })
  ).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_TEXT)).not.toBeOnTheScreen();
});
