import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { queryKeys } from '@/api/query-keys';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useIsAppActive } from '@/security/use-is-app-active';
import { moment } from '@/utils/dates';

const CHECK_INTERVAL_MS = 60_000;
// A device clock that is ahead by less than this must not fetch the server's previous day again.
const CLOCK_SKEW_MS = 30_000;

const getEarliestServerTime = () => Date.now() - CLOCK_SKEW_MS;

/**
 * Invalidates the query cache after midnight in the practitioner's or a client's time zone. Sessions, slots and
 * overviews change with the date, and the server sends no event for that.
 */
export function useDateChangeRefetch() {
  const queryClient = useQueryClient();
  const { timeZone } = useDateFormatter();
  const isAppActive = useIsAppActive();
  const checkedAtRef = useRef(null);

  const checkDates = useEffectEvent(() => {
    const now = getEarliestServerTime();
    const checkedAt = checkedAtRef.current ?? now;
    const clients = queryClient.getQueryData(queryKeys.clients) ?? [];
    const timeZones = new Set([timeZone, ...clients.map(({ clientTimeZone }) => clientTimeZone)]);

    checkedAtRef.current = now;
    if ([...timeZones].some((zone) => !moment.tz(now, zone).isSame(checkedAt, 'day'))) {
      queryClient.invalidateQueries({}, { cancelRefetch: false });
    }
  });

  useEffect(() => {
    if (!isAppActive) {
      return undefined;
    }
    checkDates();
    const intervalId = setInterval(checkDates, CHECK_INTERVAL_MS);

    return () => clearInterval(intervalId);
  }, [isAppActive]);
}
