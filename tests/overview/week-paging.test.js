import { getWeekEndDate, hasNextWeek } from '@/components/overview/week-paging';

const ENDS_TODAY = { endDate: '2027-01-11', today: '2027-01-11' };
const SESSION_TODAY = { endDate: '2027-01-10', today: '2027-01-11' };
const SESSION_IN_THREE_DAYS = { endDate: '2027-01-13', today: '2027-01-11' };

test('an earlier week ends seven days before the default one', () => {
  expect(getWeekEndDate(SESSION_IN_THREE_DAYS, -1)).toBe('2027-01-06');
});

test('the week after a window that has ended ends today', () => {
  expect(getWeekEndDate(SESSION_TODAY, 1)).toBe('2027-01-11');
});

test.each([
  ['a window that ends today', ENDS_TODAY, 0, false],
  ['a window that ends after today', SESSION_IN_THREE_DAYS, 0, false],
  ['a window that ended yesterday', SESSION_TODAY, 0, true],
  ['the week that reaches today', SESSION_TODAY, 1, false],
  ['an earlier week', SESSION_IN_THREE_DAYS, -1, true],
])('whether there is a week after %s', (_, overview, weekOffset, expected) => {
  expect(hasNextWeek(overview, weekOffset)).toBe(expected);
});
