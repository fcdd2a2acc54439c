/** @typedef {import('./schema').paths['/auth/mfa']['post']['responses'][200]['content']['application/json']} TokenReply */
/** @typedef {import('./schema').paths['/auth/login']['post']['responses'][200]['content']['application/json']} Challenge */

/** @returns {Promise<Challenge>} */
export async function signUp(apiClient, { email, password }) {
  return (await apiClient.post('/auth/signup', { email, password })).data;
}

/** @returns {Promise<Challenge>} */
export async function verifyEmail(apiClient, { challengeToken, code }) {
  return (await apiClient.post('/auth/email/verify', { challengeToken, code })).data;
}

/** @returns {Promise<Challenge>} */
export async function resendEmailCode(apiClient, challengeToken) {
  return (await apiClient.post('/auth/email/resend', { challengeToken })).data;
}

/** @returns {Promise<Challenge>} It has a `totpUri` until an authenticator is enrolled. */
export async function logIn(apiClient, { email, password }) {
  return (await apiClient.post('/auth/login', { email, password })).data;
}

/** @returns {Promise<Challenge>} */
export async function requestPasswordReset(apiClient, email) {
  return (await apiClient.post('/auth/password/forgot', { email })).data;
}

export async function resetPassword(apiClient, { challengeToken, code, secondFactorCode, newPassword }) {
  await apiClient.post('/auth/password/reset', { challengeToken, code, secondFactorCode, newPassword });
}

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
