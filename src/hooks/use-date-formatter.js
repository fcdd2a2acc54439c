import { useMemo } from 'react';

import { usePractitioner } from '@/api/practitioner';
import { useServices } from '@/services/services-context';
import { createDateFormatter } from '@/utils/date-formatter';

/** Formats in the profile's time zone, the one in which the server decides which sessions are today's. */
export function useDateFormatter() {
  const { locale } = useServices();
  const profileTimeZone = usePractitioner().data?.timeZone;

  return useMemo(
    () =>
      createDateFormatter({
        timeZone: profileTimeZone ?? locale.getTimeZone(),
        uses24HourClock: locale.uses24HourClock(),
      }),
    [locale, profileTimeZone],
  );
}
