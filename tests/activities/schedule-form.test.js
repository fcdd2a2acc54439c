import { buildScheduleRequest, createScheduleSchema } from '@/activities/schedule-form';

import { installClock } from '../support/clock';
import { MAYA, RENE } from '../support/fixtures/assignments';

const VALUES = {
  recurrence: 'daily',
  intervalWeeks: 2,
  timeOfDay: '20:00',
  startDate: '2027-01-13',
  endDate: null,
  note: '',
};

installClock();

test.each([
  ['a start date in the past', { startDate: '2027-01-12' }, 'Choose today or a later date.'],
  [
    'an end before the start',
    { startDate: '2027-01-20', endDate: '2027-01-19' },
    'Choose the start date or a later one.',
  ],
  ['an end date that has passed for one client', { endDate: '2027-01-13' }, 'Choose today or a later date.'],
  ['a note of 501 characters', { note: 'a'.repeat(501) }, 'Use 500 characters or fewer.'],
])('%s is refused', (_, overrides, expectedMessage) => {
  expect(() => createScheduleSchema([MAYA, RENE]).validateSync({ ...VALUES, ...overrides })).toThrow(expectedMessage);
});

test.each([
  ['an end on the start date', { endDate: '2027-01-13' }],
  ['a note of 500 emoji', { note: '🌱'.repeat(500) }],
  ['a hidden end date before the start', { recurrence: 'once', startDate: '2027-01-20', endDate: '2027-01-19' }],
])('%s is valid', (_, overrides) => {
  expect(createScheduleSchema([MAYA]).isValidSync({ ...VALUES, ...overrides })).toBe(true);
});

test('a once request drops the hidden interval and end date', () => {
  const request = buildScheduleRequest({ ...VALUES, recurrence: 'once', endDate: '2027-02-01' }, MAYA);

  expect(request).toMatchObject({ intervalWeeks: null, endDate: null });
});

test('a client who is a date ahead starts on their own today', () => {
  expect(buildScheduleRequest(VALUES, RENE).startDate).toBe('2027-01-14');
});
