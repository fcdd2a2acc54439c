import moment from 'moment-timezone';

import { PHONE_CONTEXT_OPTIONS } from '../../dev/scripts/chromium.mjs';

/** The time zone of the phone and of every account, unless a test sets another. */
export const TIME_ZONE = PHONE_CONTEXT_OPTIONS.timezoneId;

/** @returns {import('moment').Moment} The current time of day, `dayOffset` days from today. */
export function getMoment(dayOffset = 0) {
  return moment.tz(TIME_ZONE).add(dayOffset, 'days');
}

export function getDate(dayOffset = 0) {
  return getMoment(dayOffset).format('YYYY-MM-DD');
}

/** The dev server handles a request with these headers as if it had arrived at `time`, a moment. */
export function getTimeHeaders(time) {
  return { 'Dev-Time': time.format() };
}

export function getBackdatingHeaders(dayCount) {
  return dayCount === 0 ? {} : getTimeHeaders(getMoment(-dayCount));
}
