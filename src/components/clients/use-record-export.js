import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createReauthenticationHeaders } from '@/api/account-security';
import { ApiError } from '@/api/api-error';
import { useAuth } from '@/auth/auth-context';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useReauthentication } from '@/security/use-reauthentication';
import { useServices } from '@/services/services-context';
import { useSnackbar } from '@/toast/use-snackbar';
import { getToday } from '@/utils/dates';

const IDLE_STATE = { status: 'idle' };
const ERROR_CODES_BY_STATUS = { 403: 'reauthentication_required', 404: 'not_found', 429: 'rate_limited' };

/**
 * Asks for the password, downloads the link's record and opens the share sheet. `status` is `idle`, `reauthenticating`,
 * `downloading` (with `loadedBytes`) or `failed` (with `error`). `onEnd` is called on the return to `idle`.
 */
export function useRecordExport(link, { onEnd }) {
  const { t } = useTranslation();
  const { share, transport } = useServices();
  const { refreshAccessToken } = useAuth();
  const { requestReauthenticationToken } = useReauthentication();
  const { showMessage } = useSnackbar();
  const { timeZone } = useDateFormatter();
  const [state, setState] = useState(IDLE_STATE);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function endExport() {
    abortControllerRef.current?.abort();
    setState(IDLE_STATE);
    onEnd?.();
  }

  async function shareRecord(reauthenticationToken, signal) {
    // The download bypasses the API client, which would otherwise replace an expired token.
    const accessToken = await refreshAccessToken();

    return share.shareDownload({
      url: `${transport.apiUrl}/links/${link.id}/export`,
      headers: { Authorization: `Bearer ${accessToken}`, ...createReauthenticationHeaders(reauthenticationToken) },
      fileName: t('clients.export.fileName', { name: link.displayName, date: getToday(timeZone) }),
      mimeType: 'application/zip',
      signal,
      onProgress: (loadedBytes) =>
        setState((current) => (current.status === 'downloading' ? { ...current, loadedBytes } : current)),
    });
  }

  async function startExport() {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;

    setState({ status: 'reauthenticating' });
    const reauthenticationToken = await requestReauthenticationToken();

    if (!reauthenticationToken) {
      endExport();
      return;
    }

    setState({ status: 'downloading', loadedBytes: 0 });
    try {
      if (await shareRecord(reauthenticationToken, signal)) {
        showMessage(t('clients.export.done', { name: link.displayName }));
      }
      endExport();
    } catch ({ code, status }) {
      if (!signal.aborted) {
        const error = new ApiError({ code: ERROR_CODES_BY_STATUS[status] ?? code ?? 'internal_error', status });
        setState({ status: 'failed', error });
      }
    }
  }

  return { ...state, startExport, endExport };
}
