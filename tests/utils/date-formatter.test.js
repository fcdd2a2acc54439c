import { createDateFormatter } from '@/utils/date-formatter';

const formatter = createDateFormatter({ timeZone: 'America/Los_Angeles', uses24HourClock: false });

// Monday, January 11 at 10:00 PM in Los Angeles, and already Tuesday in the device's time zone.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T06:00:00Z') }));

test.each([
  ['2027-01-12T05:59:30Z', 'just now'],
  ['2027-01-12T05:35:00Z', '25 min ago'],
  ['2027-01-12T03:30:00Z', '2 h ago'],
  ['2027-01-10T20:00:00Z', 'yesterday'],
  ['2027-01-08T20:00:00Z', 'Friday'],
  ['2027-01-04T20:00:00Z', 'Jan 4'],
  ['2026-12-29T20:00:00Z', 'Dec 29'],
  ['2026-03-03T20:00:00Z', 'Mar 3, 2026'],
])('the time elapsed since %s reads "%s"', (instant, expectedText) => {
  expect(formatter.formatElapsed(instant)).toBe(expectedText);
});

test('"Today" is the date in the formatter’s time zone', () => {
  expect(formatter.formatDateTime('2027-01-11T22:00:00Z')).toBe('Today, 2:00 PM');
});

test('a calendar date can be relative to a client’s date', () => {
  expect(formatter.formatCalendarDate('2027-01-12', '2027-01-12')).toBe('Today');
});

test('times follow the device’s 24-hour setting', () => {
  expect(createDateFormatter({ timeZone: 'UTC', uses24HourClock: true }).formatTimeOfDay('20:00')).toBe('20:00');
});
