import { fireEvent, waitFor } from '@testing-library/react-native';

import type { Visit } from '@/types/api';

import { setUpBackend } from '../support/backend';
import {
  OFFLINE_TEXT,
  openVisitForm,
  saveVisitNote,
  waitUntilStored,
} from '../support/offlineSteps';
import { renderApp } from '../support/renderApp';
import { openTab, pressButton } from '../support/userActions';

const backend = setUpBackend();

it('uploads a visit saved offline once, and shows it on a second device', async () => {
  const account = await backend.signUp();
  await account.createTrap({ customerId: (await account.createCustomer()).id });
  const second = await renderApp(backend, {
    account: await backend.signIn(account),
  });
  await openTab('Customers', second);
  await pressButton(/^Harbour Bakery/, second);
  await openTab('Visits', second);
  const first = await renderApp(backend, { account });
  await waitUntilStored(first.device, 'T-01');

  first.device.setOnline(false);
  await first.findByText(OFFLINE_TEXT);
  await openVisitForm(first);
  fireEvent.press(await first.findByRole('checkbox', { name: /^T-01/ }));
  fireEvent.press(
    await first.findByRole('checkbox', { name: /^Bait changed/ })
  );
  await saveVisitNote('Cellar hatch repaired', first);
  await openTab('Visits', first);

  expect(await first.findByText('Waiting')).toBeOnTheScreen();
  expect(await account.api.listAll('/visits')).toEqual([]);

  first.device.setOnline(true);

  expect(await second.findAllByText(/Cellar hatch repaired/)).toHaveLength(1);
  await waitFor(() =>
    expect(first.queryByText('Waiting')).not.toBeOnTheScreen()
  );
  expect(await account.api.listAll<Visit>('/visits')).toMatchObject([
    {
      note: 'Cellar hatch repaired',
      traps: [{ trapLabel: 'T-01', actions: ['bait_changed'] }],
    },
  ]);
});
