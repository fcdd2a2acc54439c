import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { usePagedQuery } from '@/api/paged-query';
import { queryKeys } from '@/api/query-keys';

// Someone who opens these lists is checking for an intruder, so they never rely on a recent cached copy.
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

export function useAccessLog() {
  return usePagedQuery(queryKeys.accessLog, '/access-log', ALWAYS_REFETCH);
}
