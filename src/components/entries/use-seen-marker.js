import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useMarkResponseSeen } from '@/api/responses';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsAppActive } from '@/security/use-is-app-active';

/** Marks the response of `query` as seen while it is on screen, in the foreground and unlocked. */
export function useSeenMarker(linkId, responseId, query) {
  const { mutate: markSeen } = useMarkResponseSeen(linkId, responseId);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  // While a fetch is running, the cached response may be an earlier revision.
  const isUnseen = query.isSuccess && !query.isFetching && !query.data.seenByPractitioner;
  const shouldMark = isUnseen && isFocused && isAppActive && isOnline;

  useEffect(() => {
    if (shouldMark) {
      markSeen();
    }
  }, [markSeen, shouldMark]);
}
