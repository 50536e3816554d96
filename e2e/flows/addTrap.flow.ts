import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/pageActions';

test('a new account adds a customer and a trap placed on the map', async ({
  app,
  backend,
  page,
}) => {
  await app.open(await backend.signUp());
  await app.openTab('Customers');
  await pressButton(page, 'Add customer');
  await page.getByLabel('Name', { exact: true }).fill('Harbour Bakery');
  await pressButton(page, 'Save customer');
  await pressButton(page, /^Harbour Bakery,/);

  await pressButton(page, 'Add trap');
  await page.getByLabel('Trap type').selectOption({ label: 'Snap trap' });
  await page.getByLabel('Location note').fill('Flour store');
  await pressButton(page, /^Position/);
  // The map opens on the world, so the first taps zoom in.
  await expect(async () => {
    await page.getByTestId('map').click({ position: { x: 120, y: 200 } });
    await expect(
      page.getByRole('button', { name: 'Confirm position' })
    ).toBeEnabled({ timeout: 200 });
  }).toPass();
  await pressButton(page, 'Confirm position');
  await pressButton(page, 'Save trap');

  await expect(
    page.getByRole('button', { name: 'T-01, Snap trap · Flour store, OK' })
  ).toBeVisible();
});
