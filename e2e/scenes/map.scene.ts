import { expect, test } from '../support/fixtures';
import { createLongNamesAccount } from '../support/longNames';

test('map', async ({ app, demo, page }) => {
  await app.open(demo);
  await app.openTab('Map');
  await expect(
    page.getByRole('button', { name: /traps, Activated/ }).first()
  ).toBeVisible();
  await app.capture('map-clusters');

  await page.getByRole('button', { name: /^Filter by customer/ }).click();
  await app.capture('map-customer-filter');
  await page.getByRole('radio', { name: /^Quayside Hotel/ }).click();
  await page
    .getByRole('button', { name: /^K-\d+,/ })
    .first()
    .click();
  await app.capture('map-trap-card');

  await page.getByRole('button', { name: 'My location' }).click();
  await expect(page.getByText('Location is not allowed')).toBeVisible();
  await app.capture('map-location-denied');

  await page.getByRole('button', { name: 'Not now' }).click();
  await app.setOnline(false);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await app.capture('map-offline');
});

test('position editor', async ({ app, demo, page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    latitude: 51.4495,
    longitude: -2.6012,
    accuracy: 6,
  });
  await app.open(demo);
  await app.openTab('Map');
  await page.getByRole('button', { name: /not placed$/ }).click();
  await app.capture('map-unplaced-tray');

  await page.getByRole('button', { name: /^Place L-06/ }).click();
  await expect(page.getByText('Not placed yet')).toBeVisible();
  await app.capture('position-editor');

  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Accurate to 6 m')).toBeVisible();
  await app.stallRequests('PUT /traps');
  await page.getByRole('button', { name: 'Confirm position' }).click();
  await app.capture('position-editor-saving');
});

test('map without traps', async ({ app, backend, page }) => {
  await app.open(await backend.signUp());
  await app.openTab('Map');
  await expect(
    page.getByRole('heading', { name: 'No traps yet' })
  ).toBeVisible();
  await app.capture('map-empty');
});

test('map that fails to load', async ({ app, demo, page }) => {
  await app.failRequests('GET /traps');
  await app.open(demo);
  await app.openTab('Map');
  await expect(page.getByText('Could not load the traps')).toBeVisible();
  await app.capture('map-error');
});

test('map with long names', async ({ app, backend, page }) => {
  await app.open(await createLongNamesAccount(backend));
  await app.openTab('Map');
  await page.getByRole('button', { name: /^Filter by customer/ }).click();
  await page.getByRole('radio').last().click();
  await page.getByTestId('map').getByRole('button').first().click();
  await app.capture('map-long-names');
});
