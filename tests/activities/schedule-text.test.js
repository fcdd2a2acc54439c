import { describeAssignment, summarizeSchedule } from '@/activities/schedule-text';
import { createDateFormatter } from '@/utils/date-formatter';

import { installClock } from '../support/clock';
import { buildAssignment } from '../support/fixtures/assignments';

const TODAY = '2027-01-13';
const formatter = createDateFormatter({ timeZone: 'America/New_York', uses24HourClock: false });

installClock();

test.each([
  [{}, 'Every day at 8:00 PM, starting today'],
  [{ timeOfDay: null, endDate: '2027-01-20' }, 'Every day, starting today, until Jan 20'],
  [{ startDate: '2026-12-29' }, 'Every day at 8:00 PM, since Dec 29'],
  [{ recurrence: 'weekly', startDate: '2027-01-14' }, 'Every Thursday at 8:00 PM, starting tomorrow'],
  [{ recurrence: 'weekly', intervalWeeks: 2 }, 'Every 2 weeks on Wednesday at 8:00 PM, starting today'],
  [{ recurrence: 'once', endDate: '2027-01-20' }, 'Once, today at 8:00 PM'],
])('schedule %j is summarized as %j', (overrides, expectedSummary) => {
  const schedule = { recurrence: 'daily', intervalWeeks: 1, timeOfDay: '20:00', startDate: TODAY, ...overrides };

  expect(summarizeSchedule(schedule, TODAY, formatter)).toBe(expectedSummary);
});

test.each([
  [{}, 'Daily at 8:00 PM · 1 of 3 done'],
  [
    { recurrence: 'weekly', intervalWeeks: 3, endDate: '2027-03-01' },
    'Every 3 weeks at 8:00 PM · 1 of 3 done · Until Mar 1',
  ],
  [{ startDate: '2027-01-14', dueSlotCount: 0 }, 'Daily at 8:00 PM · Starts tomorrow'],
  [{ status: 'paused', pausedSince: '2027-01-12' }, 'Daily · Paused since Jan 12'],
  [{ status: 'cancelled' }, 'Daily · Started Jan 11 · 1 of 3 done'],
  [{ recurrence: 'once', timeOfDay: null, createdAt: '2027-01-13T18:00:00Z' }, 'Once · Sent just now'],
  [{ recurrence: 'once', timeOfDay: null, status: 'completed' }, 'Once · Jan 11'],
])('assignment %j is described as %j', (overrides, expectedDescription) => {
  expect(describeAssignment(buildAssignment(overrides), TODAY, formatter)).toBe(expectedDescription);
});
