import { createHttpClient } from './http-client.mjs';

/** The routes that only the dev server has (server/dev/routes.py). */
export function createDevApi(apiUrl, headers) {
  const http = createHttpClient(`${apiUrl}/dev`, headers);
  const getEmailedCodes = (email) => http.get('/emailed-codes', { params: { email } });

  return {
    getLogins: () => http.get('/logins'),
    getAuthenticatorCodes: (email) => http.get('/authenticator-codes', { params: { email } }),
    getEmailedCodes,
    async getLatestEmailedCode(email) {
      const [latestMail] = await getEmailedCodes(email);
      if (!latestMail) {
        throw new Error(`No code was mailed to email=${email}`);
      }
      return latestMail.code;
    },
    createAccount: (account) => http.post('/accounts', account),
    createAuthSession: ({ role, email }) => http.post('/auth-sessions', { role, email }),
  };
}
