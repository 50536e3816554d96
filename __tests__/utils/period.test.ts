import {
  formatDayRange,
  resolvePeriod,
  setRangeEnd,
  type PeriodPreset,
} from '@/utils/period';

it.each<[PeriodPreset, string, string]>([
  ['last7Days', '2024-03-25', '2024-03-31'],
  ['lastMonth', '2024-02-01', '2024-02-29'],
  ['lastQuarter', '2023-10-01', '2023-12-31'],
  ['last12Months', '2023-04-01', '2024-03-31'],
  ['lastYear', '2023-01-01', '2023-12-31'],
])('resolves %s on 31 March 2024', (preset, from, to) => {
  expect(resolvePeriod(preset, new Date(2024, 2, 31))).toEqual({ from, to });
});

it('moves the last day when the first day passes it', () => {
  expect(
    setRangeEnd({ from: '2024-03-01', to: '2024-03-05' }, 'from', '2024-03-09')
  ).toEqual({ from: '2024-03-09', to: '2024-03-09' });
});

it('names both years of a range that spans two', () => {
  expect(formatDayRange({ from: '2023-12-01', to: '2024-01-08' })).toBe(
    '1 Dec 2023 – 8 Jan 2024'
  );
});
