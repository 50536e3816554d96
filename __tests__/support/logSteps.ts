import { randomUUID } from 'node:crypto';
import { screen, waitFor, within } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';
import type { TestBackend } from '@/dev/backend/testBackend';
import type { Visit } from '@/types/api';

import { renderApp } from './renderApp';
import { openTab, pressButton, selectOption } from './userActions';

type LogQueries = Pick<typeof screen, 'queryAllByTestId'>;

/** The rows of the open Log tab, newest first, as "title | detail | byline | time". */
export function getLogRows(app: LogQueries = screen): string[] {
  return app.queryAllByTestId('log-entry').map(row =>
    within(row)
      .getAllByText(/\S/)
      .map(text => text.props.children)
      .join(' | ')
  );
}

/** Waits until the open Log tab has a row that matches `pattern`. */
export async function expectLogRow(pattern: RegExp, app: LogQueries = screen) {
  await waitFor(() =>
    expect(getLogRows(app)).toContainEqual(expect.stringMatching(pattern))
  );
}

/** Waits until the rows of the open Log tab have exactly these titles, newest first. */
export async function expectLogTitles(titles: string[]) {
  await waitFor(() =>
    expect(getLogRows().map(row => row.split(' | ')[0])).toEqual(titles)
  );
}

export async function selectLogFilter(
  name: 'customer' | 'site' | 'trap' | 'date',
  option: string | RegExp
) {
  await pressButton(`Filter by ${name}`);
  await selectOption(option);
}

export function postNote(
  account: Account,
  customerId: string,
  note: string,
  at = new Date()
) {
  return account.api.post<Visit>('/visits', {
    clientId: randomUUID(),
    customerId,
    at: at.toISOString(),
    note,
    traps: [],
  });
}

/** Launches the app and waits for the Log tab's first rows. */
export async function openLog(backend: TestBackend, account: Account) {
  const app = await renderApp(backend, { account });
  await openTab('Log');
  await screen.findAllByTestId('log-entry');
  return app;
}
