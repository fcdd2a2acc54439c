import { i18n } from '@/i18n';
import { countDaysBetween, getTimeZoneCity, moment } from '@/utils/dates';
import { getFirstName, joinDetails } from '@/utils/text';

// In this module, `today` is the client's date and `formatter` is the result of `createDateFormatter`.

const NAMED_DAY_KEYS = { 0: 'activities.todayInSentence', 1: 'activities.tomorrowInSentence' };

/** `Every 2 weeks on Monday at 8:00 PM, starting today, until Mar 1` */
export function summarizeSchedule(schedule, today, formatter) {
  const { recurrence, intervalWeeks, timeOfDay, startDate, endDate } = schedule;
  const start = formatDateInSentence(startDate, today, formatter);
  const frequency = i18n.t(`activities.summary.${recurrence}`, {
    count: intervalWeeks ?? 1,
    weekday: moment.utc(startDate).format('dddd'),
    date: start,
  });
  const phrases = [appendTime(frequency, timeOfDay, formatter)];

  if (recurrence !== 'once') {
    phrases.push(
      i18n.t(startDate < today ? 'activities.summary.since' : 'activities.summary.starting', { date: start }),
    );

    if (endDate) {
      phrases.push(i18n.t('activities.summary.until', { date: formatDateInSentence(endDate, today, formatter) }));
    }
  }

  return phrases.join(', ');
}

/** `Daily at 8:00 PM`, for an assignment or for the request of an unsent one. */
export function describeRecurrence({ recurrence, intervalWeeks, timeOfDay }, formatter) {
  return appendTime(i18n.t(`activities.frequency.${recurrence}`, { count: intervalWeeks ?? 1 }), timeOfDay, formatter);
}

/**
 * `Daily at 8:00 PM · 18 of 22 done`
 *
 * @param {import('@/api/assignments').Assignment} assignment
 */
export function describeAssignment(assignment, today, formatter) {
  // Only an active assignment has reminders.
  const timeOfDay = assignment.status === 'active' ? assignment.timeOfDay : null;

  return joinDetails(
    describeRecurrence({ ...assignment, timeOfDay }, formatter),
    ...listProgressDetails(assignment, today, formatter),
  );
}

/** `In Maya’s time zone, Chicago` */
export function describeTimeZones(clients) {
  const cities = [...new Set(clients.map(({ clientTimeZone }) => getTimeZoneCity(clientTimeZone)))].join(', ');

  return i18n.t('activities.form.timeZone', {
    count: clients.length,
    name: getFirstName(clients[0].displayName),
    cities,
  });
}

function listProgressDetails(assignment, today, formatter) {
  const { status, recurrence, startDate, endDate, pausedSince, responseCount, dueSlotCount, createdAt } = assignment;
  const describeDate = (key, date) =>
    date && i18n.t(`activities.details.${key}`, { date: formatDateInSentence(date, today, formatter) });
  const progress = dueSlotCount > 0 && i18n.t('activities.details.progress', { responseCount, dueSlotCount });

  if (status === 'paused') {
    return [describeDate('pausedSince', pausedSince)];
  }

  if (status !== 'active') {
    return recurrence === 'once' || !progress
      ? [formatter.formatShortDate(startDate)]
      : [describeDate('started', startDate), progress];
  }

  if (startDate > today) {
    return [describeDate('starts', startDate), describeDate('until', endDate)];
  }

  return recurrence === 'once'
    ? [i18n.t('activities.details.sent', { elapsed: formatter.formatElapsed(createdAt) })]
    : [progress, describeDate('until', endDate)];
}

function appendTime(text, timeOfDay, formatter) {
  return timeOfDay ? i18n.t('activities.atTime', { text, time: formatter.formatTimeOfDay(timeOfDay) }) : text;
}

function formatDateInSentence(date, today, formatter) {
  const namedDayKey = NAMED_DAY_KEYS[countDaysBetween(today, date)];

  return namedDayKey ? i18n.t(namedDayKey) : formatter.formatShortDate(date);
}
