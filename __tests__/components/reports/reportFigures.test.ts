import { formatResponseTime } from '@/components/reports/reportFigures';

it.each([
  [null, '–'],
  [0, '< 1 min'],
  [59, '59 min'],
  [119, '1 h 59 min'],
  [120, '2 h'],
  [1440, '1 day'],
  [4620, '3 days 5 h'],
])('formats a response time of %s minutes as "%s"', (minutes, expectedText) => {
  expect(formatResponseTime(minutes)).toBe(expectedText);
});
