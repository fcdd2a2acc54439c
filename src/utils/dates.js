import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export { moment };

export const DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';
export const DAYS_PER_WEEK = 7;

export function getToday(timeZone) {
  return moment.tz(timeZone).format(DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDaysBetween(startDate, endDate) {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

/** Turns `America/New_York` into `New York`. */
export function getTimeZoneCity(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

/** A device can report an offset such as `GMT+02:00`, which names no zone. */
export function isKnownTimeZone(timeZone) {
  return moment.tz.zone(timeZone) !== null;
}
