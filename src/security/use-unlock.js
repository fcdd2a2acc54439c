import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ApiError } from '@/api/api-error';
import { useAuth } from '@/auth/auth-context';
import { SIGN_OUT_REASONS } from '@/auth/sign-out-reasons';
import { checkPassword } from '@/security/check-password';
import {
  incrementWrongPasswordCount,
  MAX_WRONG_PASSWORD_COUNT,
  resetWrongPasswordCount,
} from '@/security/wrong-password-count';
import { useServices } from '@/services/services-context';
import { appUnlocked } from '@/store/lock-slice';

export function useUnlock() {
  const { t } = useTranslation();
  const { biometrics, secureStorage } = useServices();
  const authSession = useAuth();
  const dispatch = useDispatch();

  const unlock = useCallback(async () => {
    await resetWrongPasswordCount(secureStorage);
    dispatch(appUnlocked());
  }, [dispatch, secureStorage]);

  const unlockWithBiometrics = useCallback(async () => {
    if (await biometrics.authenticate({ promptMessage: t('lock.prompt'), cancelLabel: t('common.cancel') })) {
      await unlock();
    }
  }, [biometrics, t, unlock]);

  /** Rejects with the code `invalid_credentials` after a wrong password, as the server does. */
  async function unlockWithPassword(password) {
    if (await checkPassword({ apiClient: authSession.apiClient, secureStorage }, password)) {
      await unlock();
      return;
    }
    const remainingAttemptCount = MAX_WRONG_PASSWORD_COUNT - (await incrementWrongPasswordCount(secureStorage));
    if (remainingAttemptCount <= 0) {
      authSession.end(SIGN_OUT_REASONS.TOO_MANY_WRONG_PASSWORDS);
      return;
    }
    throw new ApiError({
      code: 'invalid_credentials',
      message: t('lock.wrongPassword', { count: remainingAttemptCount }),
    });
  }

  return { unlockWithBiometrics, unlockWithPassword };
}
