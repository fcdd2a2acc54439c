import { createAnonymousApiClient, createApiClient } from '@/api/api-client';
import { exchangeRefreshToken, logOut } from '@/api/auth';
import { saveTokens, toTokens } from '@/auth/auth-session-storage';
import { SIGN_OUT_REASONS } from '@/auth/sign-out-reasons';

const MAX_OFFLINE_MS = 14 * 24 * 60 * 60 * 1000;

/**
 * Owns one sign-in's tokens and API client. `onEnd` receives a `SIGN_OUT_REASONS` value, once.
 *
 * @param {import('@/services/interfaces').Services} services
 * @param {{ initialTokens: import('./auth-session-storage').Tokens, onEnd: (reason: string) => void }} options
 */
export function createAuthSession({ transport, secureStorage }, { initialTokens, onEnd }) {
  const anonymousApiClient = createAnonymousApiClient(transport);
  const apiClient = createApiClient(transport, { getAccessToken, refreshAccessToken });
  let tokens = initialTokens;
  let pendingRefresh = null;
  let isEnded = false;

  function getAccessToken() {
    return tokens.accessToken;
  }

  async function rotateTokens() {
    try {
      const newTokens = toTokens(await exchangeRefreshToken(anonymousApiClient, tokens.refreshToken));
      // Stored before use: once a successor is used, the server treats the stored token as a replay.
      if (!isEnded) {
        await saveTokens(secureStorage, newTokens);
      }
      tokens = newTokens;
      return tokens.accessToken;
    } catch (error) {
      if (error.status === 401) {
        end(SIGN_OUT_REASONS.EXPIRED);
      }
      throw error;
    }
  }

  /** Concurrent callers share one request. A 401 ends the auth session; any other failure keeps it for a retry. */
  function refreshAccessToken() {
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  function end(reason) {
    if (isEnded) {
      return;
    }
    isEnded = true;
    if (reason !== SIGN_OUT_REASONS.EXPIRED) {
      // Signing out must work offline. The tokens are wiped either way, and the server expires them.
      logOut(apiClient).catch(() => {});
    }
    onEnd(reason);
  }

  return {
    accountId: initialTokens.accountId,
    apiClient,
    getAccessToken,
    refreshAccessToken,
    end,
    signOut: () => end(SIGN_OUT_REASONS.REQUESTED),
    // Access tokens last minutes, so the last token reply dates the last contact with the server.
    hasBeenOfflineTooLong: () => Date.now() - tokens.receivedAt >= MAX_OFFLINE_MS,
  };
}
