import { i18n } from '@/i18n';
import { DAYS_PER_WEEK } from '@/utils/dates';

import { countDaysBetween, DATE_FORMAT, getToday, moment, TIME_FORMAT } from './dates';

const NAMED_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };
const MAX_DAY_COUNT_WITHOUT_YEAR = 180;

/** An `instant` is an ISO datetime or epoch milliseconds and is shown in `timeZone`. A `date` is `YYYY-MM-DD`. */
export function createDateFormatter({ timeZone, uses24HourClock }) {
  const clockFormat = uses24HourClock ? 'H:mm' : 'h:mm A';

  /** `2027-01-07` */
  const getDate = (instant) => moment.tz(instant, timeZone).format(DATE_FORMAT);

  /** `9:12 PM` */
  const formatTime = (instant) => moment.tz(instant, timeZone).format(clockFormat);

  /** `8:00 PM` for `20:00` */
  const formatTimeOfDay = (timeOfDay) => moment.utc(timeOfDay, TIME_FORMAT).format(clockFormat);

  /** `Jan 7`, or `Mar 3, 2026` for a date in another year that is not recent or near */
  function formatShortDate(date) {
    const day = moment.utc(date);
    const today = moment.utc(getToday(timeZone));
    const isYearImplied = day.isSame(today, 'year') || Math.abs(day.diff(today, 'days')) <= MAX_DAY_COUNT_WITHOUT_YEAR;

    return day.format(isYearImplied ? 'MMM D' : 'MMM D, YYYY');
  }

  /** `Today`, `Yesterday`, `Tomorrow` or `Thu, Jan 7` */
  function formatCalendarDate(date, today = getToday(timeZone)) {
    const namedDayKey = NAMED_DAY_KEYS[countDaysBetween(today, date)];

    return namedDayKey ? i18n.t(namedDayKey) : `${moment.utc(date).format('ddd')}, ${formatShortDate(date)}`;
  }

  /** `Today`, `Yesterday`, `Friday` within the last week, or else `Jan 2` */
  function formatDay(instant) {
    const date = getDate(instant);
    const daysAgo = countDaysBetween(date, getToday(timeZone));

    if (daysAgo <= 1) {
      return formatCalendarDate(date);
    }

    return daysAgo < DAYS_PER_WEEK ? moment.utc(date).format('dddd') : formatShortDate(date);
  }

  /** `Today, 2:00 PM` or `Thu, Jan 7, 9:12 PM` */
  const formatDateTime = (instant) => `${formatCalendarDate(getDate(instant))}, ${formatTime(instant)}`;

  /** `1:41 PM` today, or else `Friday, 9:12 PM` */
  function formatTimestamp(instant) {
    return getDate(instant) === getToday(timeZone)
      ? formatTime(instant)
      : `${formatDay(instant)}, ${formatTime(instant)}`;
  }

  /** For the middle of a sentence: `just now`, `25 min ago`, `2 h ago`, `yesterday`, `Friday` or `Jan 2` */
  function formatElapsed(instant) {
    const minuteCount = moment().diff(instant, 'minutes');
    const daysAgo = countDaysBetween(getDate(instant), getToday(timeZone));

    if (minuteCount < 1) {
      return i18n.t('common.justNow');
    }

    if (minuteCount < 60) {
      return i18n.t('common.minutesAgo', { count: minuteCount });
    }

    if (daysAgo === 0) {
      return i18n.t('common.hoursAgo', { count: Math.floor(minuteCount / 60) });
    }

    return daysAgo === 1 ? i18n.t('common.yesterdayInSentence') : formatDay(instant);
  }

  return {
    timeZone,
    getDate,
    formatTime,
    formatTimeOfDay,
    formatShortDate,
    formatCalendarDate,
    formatDay,
    formatDateTime,
    formatTimestamp,
    formatElapsed,
  };
}
