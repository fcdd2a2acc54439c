import { object, string } from 'yup';

import { createTextRule } from '@/forms/rules';
import { i18n } from '@/i18n';
import { getToday } from '@/utils/dates';

export const NOTE_LIMIT = 500;
export const WEEK_INTERVALS = [1, 2, 3, 4];

const DEFAULT_TIME_OF_DAY = '20:00';
// PHQ-9 and GAD-7 ask about the last two weeks.
const MEASURE_INTERVAL_WEEKS = 2;

const getLaterDate = (firstDate, secondDate) => (firstDate > secondDate ? firstDate : secondDate);

const listTodayDates = (clients) => clients.map(({ clientTimeZone }) => getToday(clientTimeZone)).sort();

/** The date that the form calls today. A client who is already a date ahead starts on their own today. */
export function getEarliestToday(clients) {
  return listTodayDates(clients)[0];
}

export function getMinimumEndDate(clients, startDate) {
  return getLaterDate(startDate, listTodayDates(clients).at(-1));
}

export function listRecurrences({ measure }) {
  return measure ? ['once', 'weekly'] : ['once', 'daily', 'weekly'];
}

export function createScheduleValues({ measure }, clients) {
  return {
    recurrence: measure ? 'weekly' : 'daily',
    intervalWeeks: measure ? MEASURE_INTERVAL_WEEKS : 1,
    timeOfDay: DEFAULT_TIME_OF_DAY,
    startDate: getEarliestToday(clients),
    endDate: null,
    note: '',
  };
}

/** The rules of a running assignment, whose start date can be in the past. */
export function createEditSchema(clients) {
  return object({
    endDate: string()
      .nullable()
      .test('minimum', (endDate, { parent: { recurrence, startDate }, createError }) => {
        if (recurrence === 'once' || !endDate || endDate >= getMinimumEndDate(clients, startDate)) {
          return true;
        }

        const messageKey = endDate < startDate ? 'endBeforeStart' : 'dateInPast';

        return createError({ message: i18n.t(`activities.validation.${messageKey}`) });
      }),
    note: createTextRule(NOTE_LIMIT),
  });
}

export function createScheduleSchema(clients) {
  return createEditSchema(clients).shape({
    startDate: string().test(
      'minimum',
      i18n.t('activities.validation.dateInPast'),
      (startDate) => startDate >= getEarliestToday(clients),
    ),
  });
}

/** The schedule fields of `POST /assignments` for one client. The form keeps the values of its hidden fields. */
export function buildScheduleRequest({ recurrence, intervalWeeks, timeOfDay, startDate, endDate, note }, client) {
  return {
    recurrence,
    intervalWeeks: recurrence === 'weekly' ? intervalWeeks : null,
    timeOfDay,
    startDate: getLaterDate(startDate, getToday(client.clientTimeZone)),
    endDate: recurrence === 'once' ? null : endDate,
    note,
  };
}
