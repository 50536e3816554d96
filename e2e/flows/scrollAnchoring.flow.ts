import type { Account } from '../../dev/backend/apiAccount';
import { expect, test } from '../support/fixtures';

const ALERT_COUNT = 12;

async function activateNewTrap(
  account: Account,
  customerId: string,
  label: string
) {
  const { hardwareId } = await account.createTrap({ customerId, label });
  await account.postEvent({ hardwareId });
}

test('a new alert moves no row of a scrolled list, and shows at the top of an unscrolled one', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.signUp();
  const customer = await account.createCustomer();
  for (let index = 1; index <= ALERT_COUNT; index += 1)
    await activateNewTrap(account, customer.id, `T-${index}`);
  const getConfirmButton = (label: string) =>
    page.getByRole('button', { name: `Confirm ${label}`, exact: true });
  const getTop = async (label: string) =>
    (await getConfirmButton(label).boundingBox())?.y;
  await app.open(account);
  const firstRowTop = await getTop(`T-${ALERT_COUNT}`);

  await activateNewTrap(account, customer.id, 'N-1');

  await expect.poll(() => getTop('N-1')).toBe(firstRowTop);

  await getConfirmButton('T-5').evaluate(button => button.scrollIntoView());
  await expect(getConfirmButton('T-1')).toBeInViewport();
  const scrolledRowTop = await getTop('T-4');

  await activateNewTrap(account, customer.id, 'N-2');

  await expect(page.getByText(`Open · ${ALERT_COUNT + 2}`)).toBeVisible();
  await expect.poll(() => getTop('T-4')).toBe(scrolledRowTop);
});
