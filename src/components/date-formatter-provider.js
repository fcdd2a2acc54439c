import { useMemo } from 'react';

import { usePractitioner } from '@/api/practitioner';
import { DateFormatterContext } from '@/hooks/use-date-formatter';
import { usePeriodicRender } from '@/hooks/use-periodic-render';
import { useServices } from '@/services/services-context';
import { createDateFormatter } from '@/utils/date-formatter';
import { getToday, isKnownTimeZone } from '@/utils/dates';

/** Reads the profile once for all users of `useDateFormatter`. A row that read it would refetch it on mounting. */
export function DateFormatterProvider({ children }) {
  const { locale } = useServices();
  const deviceTimeZone = locale.getTimeZone();
  const timeZone = usePractitioner().data?.timeZone ?? (isKnownTimeZone(deviceTimeZone) ? deviceTimeZone : 'UTC');
  const uses24HourClock = locale.uses24HourClock();
  const today = getToday(timeZone);
  // The value changes at midnight, which renders every "Today" and "Yesterday" again.
  const dateFormatter = useMemo(
    () => ({ ...createDateFormatter({ timeZone, uses24HourClock }), today }),
    [timeZone, today, uses24HourClock],
  );

  usePeriodicRender();

  return <DateFormatterContext value={dateFormatter}>{children}</DateFormatterContext>;
}
