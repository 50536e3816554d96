import { expect, test } from '../support/fixtures';
import { openSearchResult, pressButtonByPrefix } from '../support/pageActions';
import { createTrapSeries } from '../support/trapSeries';

test('setting up a series of traps', async ({ app, backend, page }) => {
  const account = await backend.signUp();
  await createTrapSeries(account);
  await app.open(account);
  await openSearchResult(page, 'Harbour Bakery');
  await expect(page.getByText('40 traps are not on the map')).toBeVisible();
  await app.capture('customer-unplaced-traps');

  await pressButtonByPrefix(page, 'Place traps');
  await app.capture('position-editor-zoomed-out');

  await pressButtonByPrefix(page, 'Back');
  await pressButtonByPrefix(page, 'Enter hardware IDs');
  await app.capture('hardware-id-form');

  await pressButtonByPrefix(page, 'Save and continue');
  await expect(page.getByText('Enter the ID printed')).toBeVisible();
  await app.capture('hardware-id-form-invalid');
});
