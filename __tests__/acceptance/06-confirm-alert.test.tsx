import { screen } from '@testing-library/react-native';

import type { LogEntry } from '@/types/api';
import { formatClockTime } from '@/utils/formatTime';

import { setUpBackend } from '../support/backend';
import { activateNewTrap } from '../support/offlineSteps';
import { renderApp } from '../support/renderApp';
import { openCustomer } from '../support/trapSteps';
import { openTab, pressButton } from '../support/userActions';

const backend = setUpBackend();

it('removes a confirmed alert, makes its trap ok, and logs who confirmed and when', async () => {
  const account = await backend.signUp();
  await activateNewTrap(account, (await account.createCustomer()).id);
  await renderApp(backend, { account });

  await pressButton('Confirm T-01');

  expect(await screen.findByText('No open alerts')).toBeOnTheScreen();

  await openTab('Log');
  const row = await screen.findByRole('button', { name: /confirmed/i });
  const [entry] = await account.api.listAll<LogEntry>(
    '/log?kind=notification_confirmed'
  );
  expect(row).toHaveTextContent(/Alex Morgan/);
  expect(row).toHaveTextContent(formatClockTime(entry?.at ?? ''), {
    exact: false,
  });

  await openCustomer();
  expect(
    await screen.findByRole('button', { name: /^T-01.*\bOK\b/ })
  ).toBeOnTheScreen();
});
