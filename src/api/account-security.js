import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { usePagedQuery } from '@/api/paged-query';
import { queryKeys } from '@/api/query-keys';

/** @typedef {import('./schema').components['schemas']['Page_AccessLogItem_']} AccessLogPage */
/** @typedef {import('./schema').components['schemas']['Page_AuthSessionResponse_']} AuthSessionPage */

// These lists are used to detect unauthorized access, so a cached copy is never treated as fresh.
const ALWAYS_REFETCH = { refetchOnMount: 'always' };

export function createReauthenticationHeaders(reauthenticationToken) {
  return { 'Reauthentication-Token': reauthenticationToken };
}

async function postReauthenticated(apiClient, path, reauthenticationToken, body) {
  return (await apiClient.post(path, body, { headers: createReauthenticationHeaders(reauthenticationToken) })).data;
}

export function changePassword(apiClient, reauthenticationToken, newPassword) {
  return postReauthenticated(apiClient, '/auth/password/change', reauthenticationToken, { newPassword });
}

/** @returns {Promise<import('./schema').components['schemas']['RecoveryCodesResponse']>} */
export function replaceRecoveryCodes(apiClient, reauthenticationToken) {
  return postReauthenticated(apiClient, '/auth/recovery-codes', reauthenticationToken);
}

/** @returns {Promise<import('./schema').components['schemas']['EnrollmentResponse']>} */
export function startAuthenticatorReplacement(apiClient, reauthenticationToken) {
  return postReauthenticated(apiClient, '/auth/authenticator', reauthenticationToken);
}

export async function confirmAuthenticator(apiClient, { challengeToken, code }) {
  await apiClient.post('/auth/authenticator/confirm', { challengeToken, code });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<AuthSessionPage>} */
export function useAuthSessions() {
  return usePagedQuery(queryKeys.authSessions, '/auth/sessions', ALWAYS_REFETCH);
}

/** `mutate` takes the auth session's id. */
export function useRevokeAuthSession() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (authSessionId) => apiClient.delete(`/auth/sessions/${authSessionId}`),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.authSessions });
    },
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<AccessLogPage>} */
export function useAccessLog() {
  return usePagedQuery(queryKeys.accessLog, '/access-log', ALWAYS_REFETCH);
}
