import { openSearchResult } from '../support/customerSteps';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/pageActions';
import { createTrapSeries } from '../support/trapSeries';

test('setting up a series of traps', async ({ app, backend, page }) => {
  const account = await backend.signUp();
  await createTrapSeries(account);
  await app.open(account);
  await openSearchResult(page, 'Harbour Bakery');
  await expect(page.getByText('40 traps are not on the map')).toBeVisible();
  await app.capture('customer-unplaced-traps');

  await pressButton(page, 'Place traps');
  await app.capture('position-editor-zoomed-out');

  await pressButton(page, 'Back');
  await pressButton(page, 'Enter hardware IDs');
  await app.capture('hardware-id-form');

  await pressButton(page, 'Save and continue');
  await expect(page.getByText('Enter the ID printed')).toBeVisible();
  await app.capture('hardware-id-form-invalid');
});
