import { i18n } from '@/i18n';
import { DAYS_PER_WEEK, moment } from '@/utils/dates';

/** Returns the days of `dailyMoods` that have a rating, each with its `index` in that list. */
export function getRatedDays(dailyMoods) {
  return dailyMoods.map((day, index) => ({ ...day, index })).filter((day) => day.value !== null);
}

/** Returns the lowest and the highest of `ratedDays`, the later one on a tie. */
export function getMoodExtremes(ratedDays) {
  return {
    lowest: ratedDays.reduce((lowest, day) => (day.value <= lowest.value ? day : lowest)),
    highest: ratedDays.reduce((highest, day) => (day.value >= highest.value ? day : highest)),
  };
}

/** The text that screen readers read for a mood chart: every day of a week, or the outline of a longer period. */
export function summarizeMoods(dailyMoods) {
  if (dailyMoods.length <= DAYS_PER_WEEK) {
    const days = dailyMoods.map(({ date, value }) =>
      i18n.t(value === null ? 'overview.mood.unratedDay' : 'overview.mood.ratedDay', {
        day: moment.utc(date).format('dddd'),
        value,
      }),
    );

    return i18n.t('overview.mood.weekSummary', { days: days.join(', ') });
  }

  const ratedDays = getRatedDays(dailyMoods);
  const { lowest, highest } = getMoodExtremes(ratedDays);

  return i18n.t('overview.mood.periodSummary', {
    dayCount: dailyMoods.length,
    first: ratedDays[0].value,
    last: ratedDays.at(-1).value,
    lowest: lowest.value,
    highest: highest.value,
  });
}
