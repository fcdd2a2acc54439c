import { createContext, useContext } from 'react';

import { logIn, signUp, verifySecondFactor } from '@/api/auth';
import { createPasswordVerifier } from '@/security/password-verifier';

export const SignInFlowContext = createContext(null);

/** @returns {ReturnType<typeof createSignInFlow>} */
export function useSignInFlow() {
  return useContext(SignInFlowContext);
}

/** Connects the password step to the second-factor step, so that no screen passes the password on. */
export function createSignInFlow({ apiClient, device, onSignIn }) {
  let pendingPasswordVerifier = null;

  async function submitPassword(sendCredentials, credentials) {
    const challenge = await sendCredentials(apiClient, credentials);
    // Not awaited: the slow key derivation runs while the user looks up a code.
    pendingPasswordVerifier = createPasswordVerifier(credentials.password);
    return challenge;
  }

  return {
    startSignIn: (credentials) => submitPassword(logIn, credentials),
    startSignUp: (credentials) => submitPassword(signUp, credentials),

    async completeSignIn({ challengeToken, code }) {
      const tokenReply = await verifySecondFactor(apiClient, { challengeToken, code, deviceName: device.getName() });
      await onSignIn({ tokenReply, passwordVerifier: await pendingPasswordVerifier });
    },
  };
}
