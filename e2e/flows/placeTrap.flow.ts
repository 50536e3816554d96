import type { Trap } from '@/types/api';

import { expect, test } from '../support/fixtures';

test('dragging the pin north-east places the trap there', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.signUp();
  const customer = await account.createCustomer();
  const reference = { lat: 51.4495, lng: -2.6012 };
  await account.createTrap({
    customerId: customer.id,
    label: 'T-01',
    ...reference,
  });
  const trap = await account.createTrap({
    customerId: customer.id,
    label: 'T-02',
    lat: null,
    lng: null,
  });
  await app.open(account);
  await app.openTab('Map');
  await page.getByRole('button', { name: '1 not placed' }).click();
  await page.getByRole('button', { name: /^Place T-02/ }).click();

  await page
    .getByRole('button', { name: 'T-02, Not placed' })
    .dragTo(page.getByTestId('map').last(), {
      targetPosition: { x: 300, y: 150 },
    });
  await page.getByRole('button', { name: 'Confirm position' }).click();

  await expect(page.getByRole('button', { name: 'T-02, OK' })).toBeVisible();
  const placedTrap = await account.api.get<Trap>(`/traps/${trap.id}`);
  expect(placedTrap.lat).toBeGreaterThan(reference.lat);
  expect(placedTrap.lng).toBeGreaterThan(reference.lng);
});
