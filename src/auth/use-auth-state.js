import { useCallback, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { loadTokens, saveSignIn } from '@/auth/auth-session-storage';
import { openAccount } from '@/auth/open-account';
import { SIGN_OUT_REASONS } from '@/auth/sign-out-reasons';
import { wipeAccountState, wipeAuthSession, wipePreviousInstallation } from '@/security/wipe';
import { useServices } from '@/services/services-context';
import { appUnlocked } from '@/store/lock-slice';
import { recoveryCodesIssued } from '@/store/recovery-codes-slice';

async function restoreAuthState(services, onEnd) {
  await wipePreviousInstallation(services);
  const tokens = await loadTokens(services.secureStorage);
  if (tokens === null) {
    // Completes a wipe that was interrupted.
    await wipeAuthSession(services);
    return { status: 'signedOut' };
  }
  return { status: 'signedIn', account: await openAccount(services, { tokens, onEnd }) };
}

async function wipeAccount(services, account, signOutReason) {
  await account.close();
  await wipeAuthSession(services);
  if (signOutReason === SIGN_OUT_REASONS.REQUESTED) {
    await wipeAccountState(services, account.authSession.accountId);
  }
}

/** `status` moves from `restoring` to `signedIn` or `signedOut`, and from `signedIn` through `signingOut`. */
export function useAuthState() {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [{ status, account, signOutReason }, setState] = useState({ status: 'restoring' });

  const handleEnd = useCallback((reason) => {
    setState((state) => ({ status: 'signingOut', account: state.account, signOutReason: reason }));
  }, []);

  useEffect(() => {
    restoreAuthState(services, handleEnd).then(setState, showBoundary);
  }, [services, handleEnd, showBoundary]);

  // An effect, so that the signed-in screens have unmounted and saved their drafts before the store closes.
  useEffect(() => {
    if (status === 'signingOut') {
      wipeAccount(services, account, signOutReason).then(
        () => setState({ status: 'signedOut', signOutReason }),
        showBoundary,
      );
    }
  }, [services, status, account, signOutReason, showBoundary]);

  // After a render error the account is opened again, and the first store must not write over the second.
  useEffect(() => () => void account?.close(), [account]);

  async function startAuthSession({ tokenReply, passwordVerifier }) {
    const tokens = await saveSignIn(services, { tokenReply, passwordVerifier });
    const newAccount = await openAccount(services, { tokens, onEnd: handleEnd });
    newAccount.store.dispatch(appUnlocked());
    if (tokenReply.recoveryCodes) {
      newAccount.store.dispatch(recoveryCodesIssued(tokenReply.recoveryCodes));
    }
    setState({ status: 'signedIn', account: newAccount });
  }

  return { status, account, signOutReason, startAuthSession };
}
