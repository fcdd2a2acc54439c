import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { removeLinkQueries, useLink } from '@/api/links';

import { ClientUnavailable } from './client-unavailable';

/** Renders `children` until the link is archived, and removes an archived link's cached data when the screen closes. */
export function LinkGuard({ linkId, children }) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { data: link, error } = useLink(linkId);
  const isArchived = link?.status === 'archived' || error?.status === 404;

  // An earlier removal would make the mounted queries fetch again.
  useEffect(
    () => (isArchived ? () => removeLinkQueries(queryClient, linkId) : undefined),
    [isArchived, linkId, queryClient],
  );

  if (isArchived) {
    return isFocused ? <ClientUnavailable linkId={linkId} /> : null;
  }

  return children;
}
