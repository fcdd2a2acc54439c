import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';

/** @typedef {import('./schema').paths['/auth/mfa']['post']['responses'][200]['content']['application/json']} TokenReply */

function usePostMutation(path) {
  const apiClient = useApiClient();
  return useMutation({ mutationFn: async (body) => (await apiClient.post(path, body)).data });
}

export const useSignUp = () => usePostMutation('/auth/signup');
export const useVerifyEmail = () => usePostMutation('/auth/email/verify');
export const useResendEmailCode = () => usePostMutation('/auth/email/resend');
export const useLogIn = () => usePostMutation('/auth/login');
export const useRequestPasswordReset = () => usePostMutation('/auth/password/forgot');
export const useResetPassword = () => usePostMutation('/auth/password/reset');

/** @returns {Promise<TokenReply>} */
export async function verifySecondFactor(apiClient, { challengeToken, code, deviceName }) {
  return (await apiClient.post('/auth/mfa', { challengeToken, code, deviceName })).data;
}

/** @returns {Promise<TokenReply>} */
export async function exchangeRefreshToken(apiClient, refreshToken) {
  return (await apiClient.post('/auth/refresh', { refreshToken })).data;
}

/** @returns {Promise<string>} The reauthentication token. */
export async function reauthenticate(apiClient, password) {
  return (await apiClient.post('/auth/reauthenticate', { password })).data.reauthenticationToken;
}

export async function logOut(apiClient) {
  await apiClient.post('/auth/logout');
}
