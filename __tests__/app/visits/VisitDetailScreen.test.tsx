import { screen, waitFor } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';
import { addTechnician } from '@/dev/backend/teamAccounts';

import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import { openCustomer, signUpWithCustomer } from '../../support/trapSteps';
import { fillField, openTab, pressButton } from '../../support/userActions';
import { postVisit, saveVisit } from '../../support/visitSteps';

const backend = setUpBackend();

/** The owner has emptied T-01 after an activation. */
async function arrangeVisit() {
  const { account, customerId } = await signUpWithCustomer(backend);
  const trap = await account.createTrap({ customerId });
  await account.postEvent({ hardwareId: trap.hardwareId });
  await postVisit(account, trap, ['emptied']);
  return account;
}

async function openVisit(account: Account) {
  await renderApp(backend, { account });
  await openCustomer();
  await openTab('Visits');
  await pressButton(/^Visit /);
  await screen.findByText('1 trap serviced');
}

it('brings back the need for emptying when the visit is voided', async () => {
  await openVisit(await arrangeVisit());

  await pressButton('Void this visit');
  await fillField('Reason', 'Wrong trap');
  await pressButton('Void visit');
  await screen.findByText('This visit is void');
  await pressButton(/^T-01,/);

  expect(await screen.findAllByText('Needs emptying')).not.toHaveLength(0);
});

it('prefills a new visit from the voided one', async () => {
  const account = await arrangeVisit();
  await openVisit(account);
  await pressButton('Void this visit');
  await fillField('Reason', 'Forgot the catch');
  await pressButton('Void visit');

  await pressButton('Correct and register again');
  await fillField('Catches', '2');
  await saveVisit(account);

  await waitFor(async () =>
    expect(await account.api.listAll('/visits')).toContainEqual(
      expect.objectContaining({
        voidedAt: null,
        traps: [
          expect.objectContaining({ actions: ['emptied'], catchCount: 2 }),
        ],
      })
    )
  );
});

it('requires a reason to void', async () => {
  await openVisit(await arrangeVisit());

  await pressButton('Void this visit');
  await pressButton('Void visit');

  expect(
    await screen.findByText('Enter a reason for the log.')
  ).toBeOnTheScreen();
});

it('does not let a technician void the visit of another member', async () => {
  await openVisit(await addTechnician(backend, await arrangeVisit()));

  expect(
    screen.queryByRole('button', { name: 'Void this visit' })
  ).not.toBeOnTheScreen();
});
