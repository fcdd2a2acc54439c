/** @typedef {import('./schema').components['schemas']['ChallengeResponse']} ChallengeResponse */
/** @typedef {import('./schema').components['schemas']['EnrollmentResponse']} EnrollmentResponse */
/** @typedef {import('./schema').components['schemas']['SignInResponse']} SignInResponse */
/** @typedef {import('./schema').components['schemas']['MfaResponse']} MfaResponse */
/** @typedef {import('./schema').components['schemas']['TokenResponse']} TokenResponse */

/** @returns {Promise<ChallengeResponse>} */
export async function signUp(apiClient, { email, password }) {
  return (await apiClient.post('/auth/signup', { email, password })).data;
}

/** @returns {Promise<EnrollmentResponse>} */
export async function verifyEmail(apiClient, { challengeToken, code }) {
  return (await apiClient.post('/auth/email/verify', { challengeToken, code })).data;
}

/** @returns {Promise<ChallengeResponse>} */
export async function resendEmailCode(apiClient, challengeToken) {
  return (await apiClient.post('/auth/email/resend', { challengeToken })).data;
}

/** @returns {Promise<SignInResponse>} It has a `totpUri` until an authenticator is enrolled. */
export async function logIn(apiClient, { email, password }) {
  return (await apiClient.post('/auth/login', { email, password })).data;
}

/** @returns {Promise<ChallengeResponse>} */
export async function requestPasswordReset(apiClient, email) {
  return (await apiClient.post('/auth/password/forgot', { email })).data;
}

export async function resetPassword(apiClient, { challengeToken, code, secondFactorCode, newPassword }) {
  await apiClient.post('/auth/password/reset', { challengeToken, code, secondFactorCode, newPassword });
}

/** @returns {Promise<MfaResponse>} */
export async function verifySecondFactor(apiClient, { challengeToken, code, deviceName }) {
  return (await apiClient.post('/auth/mfa', { challengeToken, code, deviceName })).data;
}

/** @returns {Promise<TokenResponse>} */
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
