import { screen, waitFor, within } from '@testing-library/react-native';

import { pressButton, selectOption } from './userActions';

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
