import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { invalidateClientLists } from '@/api/links';
import { usePagedQuery } from '@/api/paged-query';
import { queryKeys } from '@/api/query-keys';

/** @typedef {import('./schema').components['schemas']['InvitationPage']} InvitationPage */

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<InvitationPage>} */
export function useInvitations() {
  return usePagedQuery(queryKeys.invitations, '/invitations');
}

function useInvitationMutation(sendRequest) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (variables) => (await sendRequest(apiClient, variables)).data,
    // A refusal also means that the list is stale: the invitation has expired or has been answered.
    onSettled: (_, error) => (error && !error.status ? undefined : refreshLists(queryClient)),
  });
}

/** Resolves once the invitations are current, so that an answered one never offers its buttons again. */
function refreshLists(queryClient) {
  invalidateClientLists(queryClient);

  return queryClient.refetchQueries({ queryKey: queryKeys.invitations, type: 'active' }, { cancelRefetch: false });
}

/** `mutate` takes `{ inviteeName, inviteeEmail }` and yields the invitation. */
export function useCreateInvitation() {
  return useInvitationMutation((apiClient, invitee) => apiClient.post('/invitations', invitee));
}

/** `mutate` takes `accept`, which yields the link, `decline` or `revoke`. */
export function useResolveInvitation(invitationId) {
  return useInvitationMutation((apiClient, action) => apiClient.post(`/invitations/${invitationId}/${action}`));
}

/** `mutate` takes a client's code and yields the link. */
export function useRedeemInvitation() {
  return useInvitationMutation((apiClient, code) => apiClient.post('/invitations/redeem', { code }));
}
