import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { createTraps } from '@/dev/backend/trapBatches';
import type { LogItem } from '@/utils/log/logItems';

import { setUpBackend } from '../../support/backend';
import {
  expectLogRow,
  expectLogTitles,
  openLog,
  postNote,
  selectLogFilter,
} from '../../support/logSteps';
import { renderApp } from '../../support/renderApp';
import {
  createSite,
  signUpWithCustomer,
  signUpWithTrap,
} from '../../support/trapSteps';
import { openTab, pressButton } from '../../support/userActions';
import { toggleCheckbox } from '../../support/visitSteps';

const backend = setUpBackend();

it('says what the log will hold while it is empty', async () => {
  await renderApp(backend, { account: await backend.signUp() });
  await openTab('Log');
  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});

it('names the customer, the user and the time of an entry', async () => {
  const { account } = await signUpWithTrap(backend);
  await openLog(backend, account);
  await expectLogRow(
    /^T-01 added \|.* Harbour Bakery · Alex Morgan \| \d\d:\d\d$/
  );
});

it('shows a new entry without a refresh', async () => {
  const { account, trap } = await signUpWithTrap(backend);
  await openLog(backend, account);
  await account.postEvent({ hardwareId: trap.hardwareId });
  await expectLogRow(/^T-01 activated/);
});

it('loads the next page at the end of the list', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  await createTraps(account, customerId, 60);
  await openLog(backend, account);

  await waitFor(() => {
    const list = screen.UNSAFE_getByProps({ testID: 'log-timeline' });
    list.props.onEndReached();
    const items: LogItem[] = list.props.data;
    expect(items.filter(item => item.type === 'entry')).toHaveLength(60);
  });
});

it.each([
  { title: 'T-01 added', buttonName: 'Trap actions' },
  { title: 'Note', buttonName: 'Share service report' },
])('opens the subject of the row $title', async ({ title, buttonName }) => {
  const { account, customerId } = await signUpWithTrap(backend);
  await postNote(account, customerId, 'Door fixed');
  await openLog(backend, account);
  await pressButton(new RegExp(`^${title},`));
  expect(
    await screen.findByRole('button', { name: buttonName })
  ).toBeOnTheScreen();
});

it('combines the type and date filters', async () => {
  const { account, customerId } = await signUpWithTrap(backend);
  await postNote(account, customerId, 'Old', subDays(new Date(), 20));
  await postNote(account, customerId, 'Recent');
  await openLog(backend, account);

  await pressButton('Filter by type');
  await toggleCheckbox('Notes');
  await pressButton('Show entries');
  await expectLogTitles(['Note', 'Note']);
  await selectLogFilter('date', 'Last 7 days');

  await expectLogTitles(['Note']);
  await expectLogRow(/Recent/);
});

it('filters by site', async () => {
  const { account, customerId } = await signUpWithTrap(backend);
  const site = await createSite(account, customerId, 'Mill');
  await account.createTrap({ customerId, siteId: site.id, label: 'M-01' });
  await openLog(backend, account);
  await selectLogFilter('site', /^Mill/);
  await expectLogTitles(['M-01 added']);
});

it('clears the filters when nothing matches', async () => {
  const { account } = await signUpWithTrap(backend);
  await openLog(backend, account);
  await selectLogFilter('date', 'Last month');
  await pressButton('Clear filters');
  await expectLogTitles(['T-01 added']);
});

it('offers a deleted customer and its deleted trap as filters', async () => {
  const { account } = await signUpWithTrap(backend);
  const { id: customerId } = await account.createCustomer({ name: 'Old Mill' });
  const trap = await account.createTrap({ customerId, label: 'M-01' });
  await account.api.delete(`/traps/${trap.id}`);
  await account.api.delete(`/customers/${customerId}`);
  await openLog(backend, account);

  await selectLogFilter('customer', 'Old Mill, Deleted');
  await selectLogFilter('trap', /^M-01, Deleted/);

  await expectLogTitles(['M-01 deleted', 'M-01 added']);
});

it('filters the cached entries while offline', async () => {
  const { account, customerId } = await signUpWithTrap(backend);
  await account.createTrap({ customerId, label: 'T-02' });
  const app = await openLog(backend, account);
  await pressButton('Filter by trap');
  const option = await screen.findByRole('radio', { name: /^T-02/ });

  app.device.setOnline(false);
  fireEvent.press(option);

  await expectLogTitles(['T-02 added']);
  expect(
    await screen.findByText(/^Could not load the rest of the log/)
  ).toBeOnTheScreen();
});
