import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import { signUpWithCustomer } from '../../support/trapSteps';
import { openTab, pressButton } from '../../support/userActions';
import { postVisit, waitForVisit } from '../../support/visitSteps';

const backend = setUpBackend();

/** G-01 has used its gas and needs emptying, T-01 has old bait, and T-02 needs nothing. */
async function openServiceDue() {
  const { account, customerId } = await signUpWithCustomer(backend);
  const gasTrap = await account.createTrap({
    customerId,
    label: 'G-01',
    typeName: 'CO₂ single-catch trap',
  });
  await account.postEvent({ hardwareId: gasTrap.hardwareId });
  const snapTrap = await account.createTrap({ customerId, label: 'T-01' });
  await postVisit(account, snapTrap, ['bait_changed'], subDays(new Date(), 34));
  await account.createTrap({ customerId, label: 'T-02' });
  const app = await renderApp(backend, { account });
  await openTab('Service due');
  await screen.findByText('4 days overdue');
  return { account, app };
}

it('says what to bring', async () => {
  await openServiceDue();

  expect(screen.getByText('Bring 1 gas canister, 1 bait')).toBeOnTheScreen();
});

it('adds up what to bring for several customers', async () => {
  const { account } = await openServiceDue();

  const hotel = await account.createCustomer({ name: 'Quayside Hotel' });
  const trap = await account.createTrap({ customerId: hotel.id });
  await postVisit(account, trap, ['bait_changed'], subDays(new Date(), 34));

  expect(await screen.findByText('1 gas canister, 2 baits')).toBeOnTheScreen();
});

it('preselects the due traps, each with its own actions', async () => {
  const { account } = await openServiceDue();

  await pressButton('New visit at Harbour Bakery');
  await pressButton('Save visit · 3 actions');
  await screen.findByText('No service due');

  expect((await waitForVisit(account)).traps).toMatchObject([
    { trapLabel: 'G-01', actions: ['gas_changed', 'emptied'] },
    { trapLabel: 'T-01', actions: ['bait_changed'] },
  ]);
});

it('marks the traps of a visit that was saved offline', async () => {
  const { app } = await openServiceDue();
  app.device.setOnline(false);

  await pressButton('New visit at Harbour Bakery');
  await pressButton(/^Save visit/);

  expect(
    await screen.findByRole('button', { name: /^T-01 · Bait.*Visit waiting/ })
  ).toBeOnTheScreen();
});
