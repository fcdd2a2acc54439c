import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useClientLinkId } from '@/navigation/client-link-context';
import { ROUTES } from '@/navigation/routes';

/** Returns a stable function that opens one of the current client's responses by id. */
export function useOpenEntry() {
  const navigation = useNavigation();
  const linkId = useClientLinkId();

  return useCallback(
    (responseId) => navigation.navigate(ROUTES.ENTRY_DETAIL, { linkId, responseId }),
    [linkId, navigation],
  );
}
