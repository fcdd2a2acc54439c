import {
  createSessionSchema,
  isScopeNeeded,
  toSessionChanges,
  toSessionValues,
} from '@/components/overview/session-form';

const TIME_ZONE = 'America/Los_Angeles';
const WEEKLY = { date: '2027-03-08', time: '18:00', intervalWeeks: 1, scope: 'occurrence' };

test('the form shows the session in the practitioner’s time zone, not the device’s', () => {
  expect(toSessionValues({ nextSessionAt: '2027-03-09T02:00:00Z', sessionIntervalWeeks: 1 }, TIME_ZONE)).toEqual(
    WEEKLY,
  );
});

test('a date after a DST change takes the new offset', () => {
  expect(toSessionChanges(WEEKLY, { ...WEEKLY, date: '2027-03-15' }, TIME_ZONE)).toEqual({
    nextSessionAt: '2027-03-15T18:00:00-07:00',
    sessionIntervalWeeks: 1,
    sessionEditScope: 'occurrence',
  });
});

test('a changed interval applies to the series', () => {
  expect(toSessionChanges(WEEKLY, { ...WEEKLY, intervalWeeks: 2 }, TIME_ZONE).sessionEditScope).toBe('series');
});

test('"Never" removes the interval', () => {
  expect(toSessionChanges(WEEKLY, { ...WEEKLY, intervalWeeks: 0 }, TIME_ZONE).sessionIntervalWeeks).toBeNull();
});

test.each([
  ['a moved session of a series', { time: '19:00' }, true],
  ['an unchanged session', {}, false],
  ['a moved session with a new interval', { time: '19:00', intervalWeeks: 2 }, false],
])('whether %s needs a scope', (_, changes, expected) => {
  expect(isScopeNeeded(WEEKLY, { ...WEEKLY, ...changes })).toBe(expected);
});

test('a past date is refused', async () => {
  await expect(createSessionSchema(TIME_ZONE).validate({ ...WEEKLY, date: '2020-01-01' })).rejects.toThrow(
    'Choose today or a later date.',
  );
});
