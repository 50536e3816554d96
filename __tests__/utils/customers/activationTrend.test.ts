import { describeTrend } from '@/utils/customers/activationTrend';

it.each([
  [[0, 1, 0, 1, 2, 1, 1, 1, 0], '5 in the last 4 full weeks, up from 2'],
  [[3, 0, 0, 0, 0, 0, 1, 0, 9], '1 in the last 4 full weeks, down from 3'],
  [
    [1, 0, 0, 0, 0, 0, 0, 1, 9],
    '1 in the last 4 full weeks, the same as before',
  ],
])('compares whole weeks of %j without the current one', (counts, expected) => {
  const weeks = counts.map(count => ({ weekStart: '2026-01-05', count }));
  expect(describeTrend(weeks)).toBe(expected);
});
