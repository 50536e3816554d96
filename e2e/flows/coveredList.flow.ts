import { MAX_BATCH_TRAP_COUNT } from '@/config/limits';

import { expect, test } from '../support/fixtures';

test('a covered list stays virtualized during a live update', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.signUp();
  const { id: customerId } = await account.createCustomer();
  const trap = await account.createTrap({ customerId, label: 'A-1' });
  await account.api.post('/traps/batch', {
    customerId,
    typeId: trap.typeId,
    labels: Array.from(
      { length: MAX_BATCH_TRAP_COUNT },
      (_, index) => `B-${index}`
    ),
  });
  await app.open(account);
  await app.openTab('Customers');
  await page.getByRole('button', { name: /^Harbour Bakery,/ }).click();
  await page.getByRole('button', { name: /^A-1,/ }).click();

  await account.postEvent({ hardwareId: trap.hardwareId });
  await expect(page.getByLabel('1 activation', { exact: true })).toBeVisible();

  expect(await page.getByText(/^B-\d+$/).count()).toBeLessThan(
    MAX_BATCH_TRAP_COUNT / 4
  );
});
