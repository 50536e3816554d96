import { describeReportingTraps } from '@/components/alerts/alertTexts';

const reporting = { monitoring: 'reporting', signalLostAt: null } as const;
const silent = {
  monitoring: 'reporting',
  signalLostAt: '2027-01-04T08:00:00Z',
} as const;
const waiting = { monitoring: 'waiting', signalLostAt: null } as const;
const manual = { monitoring: 'manual', signalLostAt: null } as const;

it.each([
  ['No traps yet', []],
  ['1 trap is reporting', [reporting]],
  ['All 2 traps are reporting', [reporting, reporting]],
  ['All 2 connected traps are reporting', [reporting, reporting, manual]],
  ['1 of 3 traps reporting', [reporting, silent, waiting]],
  ['2 traps, checked by hand', [manual, manual]],
])('summarises traps as "%s"', (expected, traps) => {
  expect(describeReportingTraps(traps)).toBe(expected);
});
