import { i18n } from '@/i18n';
import { moment } from '@/utils/dates';

/** `Jan 4 – 10` or `Dec 28 – Jan 3`. A range that ends before the year of `today` names its year. */
export function formatDateRange(startDate, endDate, today) {
  const [start, end] = [moment.utc(startDate), moment.utc(endDate)];
  const endFormat = start.isSame(end, 'month') ? 'D' : 'MMM D';
  const yearFormat = end.isBefore(moment.utc(today), 'year') ? ', YYYY' : '';

  return i18n.t('overview.dateRange', { start: start.format('MMM D'), end: end.format(endFormat + yearFormat) });
}
