import { number, object, string } from 'yup';

import { i18n } from '@/i18n';
import { DATE_FORMAT, getToday, moment, TIME_FORMAT } from '@/utils/dates';

const NO_REPEAT = 0;
export const INTERVAL_CHOICES = [NO_REPEAT, 1, 2, 3, 4];

export function createSessionSchema(timeZone) {
  return object({
    date: string()
      .required(i18n.t('overview.session.dateRequired'))
      .test('notPast', i18n.t('overview.session.dateInPast'), (date) => !date || date >= getToday(timeZone)),
    time: string().required(i18n.t('overview.session.timeRequired')),
    intervalWeeks: number(),
    scope: string(),
  });
}

/** The form's values for `link`. Its date and time are wall-clock values in `timeZone`. */
export function toSessionValues({ nextSessionAt, sessionIntervalWeeks }, timeZone) {
  const start = nextSessionAt ? moment.tz(nextSessionAt, timeZone) : null;

  return {
    date: start?.format(DATE_FORMAT) ?? null,
    time: start?.format(TIME_FORMAT) ?? null,
    intervalWeeks: sessionIntervalWeeks ?? NO_REPEAT,
    scope: 'occurrence',
  };
}

/** Whether `values` move a session of a series that continues, so that the change needs a scope. */
export function isScopeNeeded(initialValues, { date, time, intervalWeeks }) {
  const isMoved = date !== initialValues.date || time !== initialValues.time;

  return isMoved && intervalWeeks !== NO_REPEAT && intervalWeeks === initialValues.intervalWeeks;
}

/** The body of `PATCH /links/:id`. A changed interval starts a new series on the given date. */
export function toSessionChanges(initialValues, values, timeZone) {
  const { date, time, intervalWeeks, scope } = values;

  return {
    nextSessionAt: moment.tz(`${date}T${time}`, timeZone).format(),
    sessionIntervalWeeks: intervalWeeks === NO_REPEAT ? null : intervalWeeks,
    sessionEditScope: intervalWeeks === initialValues.intervalWeeks ? scope : 'series',
  };
}

export function describeInterval(intervalWeeks) {
  return intervalWeeks === NO_REPEAT
    ? i18n.t('overview.session.noRepeat')
    : i18n.t('overview.session.interval', { count: intervalWeeks });
}
