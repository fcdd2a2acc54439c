import { formatDateRange } from '@/components/overview/date-range';

test.each([
  ['2027-01-04', '2027-01-10', 'Jan 4 – 10'],
  ['2026-12-28', '2027-01-03', 'Dec 28 – Jan 3'],
  ['2026-12-21', '2026-12-27', 'Dec 21 – 27, 2026'],
])('the range from %s to %s reads %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, '2027-01-11')).toBe(expected);
});
