/** @jest-environment-options {"timeZone": "Asia/Tokyo"} */
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { setUpBackend } from '../../support/backend';
import { exportLog, getVisibleText, parseCsv } from '../../support/exportSteps';
import {
  expectLogRow,
  expectLogTitles,
  openLog,
  postNote,
} from '../../support/logSteps';
import { signUpWithCustomer } from '../../support/trapSteps';
import { pressButton } from '../../support/userActions';

const backend = setUpBackend();

/** Both visits are on 9 March in UTC. */
async function openLogWithVisitsAroundMidnight() {
  const { account, customerId } = await signUpWithCustomer(backend);
  await postNote(
    account,
    customerId,
    'Before',
    new Date('2025-03-09T23:30+09:00')
  );
  await postNote(
    account,
    customerId,
    'After',
    new Date('2025-03-10T00:30+09:00')
  );
  await openLog(backend, account);
}

async function pickDay(fieldName: RegExp, day: Date) {
  await pressButton(fieldName);
  fireEvent(
    await screen.findByTestId('date-time-picker'),
    'valueChange',
    {},
    day
  );
  if (Platform.OS === 'ios') await pressButton('Done');
}

async function filterByDay(day: Date) {
  await pressButton('Filter by date');
  await pickDay(/^Last day/, day);
  await screen.findByRole('button', { name: 'First day, 10 Mar 2025' });
  await pressButton('Use these days');
  await expectLogTitles(['Note', 'Visit']);
}

describe('a visit at 00:30 local time', () => {
  beforeEach(async () => {
    await openLogWithVisitsAroundMidnight();
    await filterByDay(new Date(2025, 2, 10));
  });

  it('is listed under its local day', async () => {
    await expectLogRow(/After.*00:30$/);
    expect(
      screen.getByRole('heading', { name: 'Monday 10 March 2025' })
    ).toBeOnTheScreen();
  });

  it('is in the CSV of its local day', async () => {
    const rows = parseCsv((await exportLog('CSV')).text);
    expect(rows.map(row => row.time)).toEqual(
      Array(2).fill('2025-03-10T00:30:00+09:00')
    );
  });

  it('is in the PDF of its local day', async () => {
    const text = getVisibleText((await exportLog('PDF')).text);
    expect(text).toContain('Time zone Asia/Tokyo');
    expect(text).toContain('10 Mar 2025, 00:30');
    expect(text).not.toContain('Before');
  });
});
