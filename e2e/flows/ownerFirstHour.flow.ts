import { createApiClient } from '@/dev/backend/apiClient';
import { createEmailAddress, readCode } from '@/dev/backend/teamAccounts';
import type { Site, Trap } from '@/types/api';

import { expect, test } from '../support/fixtures';
import {
  fillField,
  openSearchResult,
  pressButtonByPrefix,
} from '../support/pageActions';
import { createTrapSeries, SERIES_LABELS } from '../support/trapSeries';

test('signs up and adds a customer with a site and 40 traps', async ({
  app,
  backend,
  page,
}) => {
  const login = { email: createEmailAddress(), password: 'mouse trap 42' };
  await app.open();
  await pressButtonByPrefix(page, 'Create an account');
  await fillField(page, 'Your name', 'Dana Whitlock ');
  await fillField(page, 'Company name', 'Whitlock & Sons');
  await fillField(page, 'E-mail', ` ${login.email.toUpperCase()} `);
  await fillField(page, 'Password', login.password);
  await pressButtonByPrefix(page, 'Create account');

  await pressButtonByPrefix(page, 'Add your first customer');
  await fillField(page, 'Name', 'Bäckerei Ørsted ');
  await pressButtonByPrefix(page, 'Save customer');
  await openSearchResult(page, 'Bäckerei');
  await pressButtonByPrefix(page, 'Add site');
  await fillField(page, 'Name', 'Bakehouse');
  await pressButtonByPrefix(page, 'Save site');
  await pressButtonByPrefix(page, 'Add several');
  await page.getByLabel('Trap type').selectOption({ label: 'Snap trap' });
  await fillField(page, 'Number of traps', ' 40');
  await pressButtonByPrefix(page, 'Add 40 traps');

  await expect(page.getByText('40 traps are not on the map')).toBeVisible();
  const { api } = await backend.signIn(login);
  const [site] = await api.listAll<Site>('/sites');
  const traps = await api.listAll<Trap>('/traps');
  expect(traps.filter(trap => trap.siteId === site?.id)).toHaveLength(40);
});

test('places 40 traps with two taps each', async ({
  app,
  backend,
  context,
  page,
}) => {
  const owner = await backend.signUp();
  await createTrapSeries(owner);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.4495, longitude: -2.6012 });
  await app.open(owner);
  await openSearchResult(page, 'Harbour Bakery');
  await pressButtonByPrefix(page, 'Place traps');
  await pressButtonByPrefix(page, 'Use my location');
  await pressButtonByPrefix(page, 'Confirm position');

  for (const [index, label] of SERIES_LABELS.slice(1).entries()) {
    await page.getByRole('heading', { name: `Place ${label}` }).waitFor();
    const x = 30 + (index % 8) * 45;
    const y = 110 + Math.floor(index / 8) * 40;
    await page.getByTestId('map').click({ position: { x, y } });
    await pressButtonByPrefix(page, 'Confirm position');
  }

  await expect(page.getByRole('button', { name: 'New visit' })).toBeVisible();
  const traps = await owner.api.listAll<Trap>('/traps');
  expect(traps.filter(trap => trap.state === 'ok')).toHaveLength(40);
  expect(new Set(traps.map(({ lat, lng }) => `${lat},${lng}`)).size).toBe(40);
});

test('enters 40 hardware IDs with the keyboard alone', async ({
  app,
  backend,
  page,
}) => {
  const owner = await backend.signUp();
  await createTrapSeries(owner);
  await app.open(owner);
  await openSearchResult(page, 'Harbour Bakery');
  await pressButtonByPrefix(page, 'Enter hardware IDs');

  for (const label of SERIES_LABELS) {
    await page.getByRole('heading', { name: `${label} · Snap trap` }).waitFor();
    await page.keyboard.insertText(`70:b3:${label}`);
    await page.keyboard.press('Enter');
  }

  await expect(page.getByRole('button', { name: 'New visit' })).toBeVisible();
  const traps = await owner.api.listAll<Trap>('/traps');
  expect(
    traps.filter(trap => trap.hardwareId === `70:b3:${trap.label}`)
  ).toHaveLength(40);
});

test('gets the first activation in the app and by e-mail', async ({
  app,
  backend,
  page,
}) => {
  const owner = await backend.signUp();
  const { id: customerId } = await owner.createCustomer();
  await owner.createTrap({ customerId, hardwareId: '70:b3:d5 7e' });
  await app.open(owner);
  await pressButtonByPrefix(page, 'Connect your traps');
  await pressButtonByPrefix(page, 'Create key');
  const gatewayKey = await page.getByText(/^twk_/).innerText();
  await pressButtonByPrefix(page, 'Back');
  await app.openTab('Settings');
  await pressButtonByPrefix(page, 'Notifications');
  await page.getByRole('switch', { name: 'E-mail alerts' }).click();
  await pressButtonByPrefix(page, 'Back');
  await page.getByText('Push and e-mail').waitFor();
  await app.openTab('Alerts');

  await createApiClient(backend.url, gatewayKey).post('/gateway/events', {
    hardwareId: '70B3D57E',
    kind: 'activation',
    deviceTime: new Date().toISOString(),
  });

  await expect(
    page.getByRole('button', { name: 'Confirm T-01' })
  ).toBeVisible();
  await expect
    .poll(() => backend.mail.listMessages(owner.email))
    .toMatchObject([{ subject: 'T-01 activated at Harbour Bakery' }]);
});

test('invites a technician, who joins by code', async ({
  app,
  backend,
  page,
}) => {
  const owner = await backend.signUp();
  await owner.createCustomer();
  const email = createEmailAddress();
  await app.open(owner);
  await app.openTab('Settings');
  await pressButtonByPrefix(page, 'Team');
  await pressButtonByPrefix(page, 'Invite a technician');
  await fillField(page, 'E-mail', `${email.toUpperCase()} `);
  await pressButtonByPrefix(page, 'Send invite');
  await page.getByText('Invite sent').waitFor();
  await pressButtonByPrefix(page, 'Back');
  await pressButtonByPrefix(page, 'Sign out');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await pressButtonByPrefix(page, 'E-mail me a code instead');
  await fillField(page, 'E-mail', email);
  await pressButtonByPrefix(page, 'Send code');
  await fillField(page, 'Six-digit code', await readCode(backend, email));
  await fillField(page, 'Your name', 'Sam Rivers');
  await pressButtonByPrefix(page, 'Join team');

  await app.openTab('Customers');
  await expect(
    page.getByRole('button', { name: /^Harbour Bakery/ })
  ).toBeVisible();
});
