import { addDays, DAYS_PER_WEEK } from '@/utils/dates';

/**
 * Returns the last date of the week `weekOffset` weeks from the default one. A later week ends today at the latest.
 *
 * @param {{ endDate: string, today: string }} defaultOverview
 */
export function getWeekEndDate({ endDate, today }, weekOffset) {
  const shiftedDate = addDays(endDate, weekOffset * DAYS_PER_WEEK);

  return weekOffset > 0 && shiftedDate > today ? today : shiftedDate;
}

/** The default week can end after today, when the session is a few days away. */
export function hasNextWeek(defaultOverview, weekOffset) {
  return weekOffset < 0 || getWeekEndDate(defaultOverview, weekOffset) < defaultOverview.today;
}
