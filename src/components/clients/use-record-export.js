import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { createReauthenticationHeaders } from '@/api/account-security';
import { formatAuthorization } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import { useAuth } from '@/auth/auth-context';
import { useAppState } from '@/hooks/use-app-state';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useReauthentication } from '@/security/use-reauthentication';
import { useServices } from '@/services/services-context';
import { selectIsLocked } from '@/store/lock-slice';
import { useSnackbar } from '@/toast/use-snackbar';

const IDLE_STATE = { status: 'idle' };
const ERROR_CODES_BY_STATUS = { 403: 'reauthentication_required', 404: 'not_found', 429: 'rate_limited' };

function toExportError({ code = 'internal_error', status }) {
  return new ApiError({
    code: code === 'cancelled' ? 'export_interrupted' : (ERROR_CODES_BY_STATUS[status] ?? code),
    status,
  });
}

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
  const { today } = useDateFormatter();
  const isLocked = useSelector(selectIsLocked);
  const isInBackground = useAppState() === 'background';
  const [state, setState] = useState(IDLE_STATE);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  // The share sheet would open above the lock screen and hand the record to whoever holds the phone. After a
  // return from the background, the download can end before the lock is applied.
  useEffect(() => {
    if (isLocked || isInBackground) {
      abortControllerRef.current?.abort();
    }
  }, [isInBackground, isLocked]);

  function endExport() {
    abortControllerRef.current?.abort();
    abortControllerRef.current = null;
    setState(IDLE_STATE);
    onEnd?.();
  }

  async function shareRecord(reauthenticationToken, signal) {
    // The download bypasses the API client, which would otherwise replace an expired token.
    const accessToken = await refreshAccessToken();

    return share.shareDownload({
      url: `${transport.apiUrl}/links/${link.id}/export`,
      headers: {
        Authorization: formatAuthorization(accessToken),
        ...createReauthenticationHeaders(reauthenticationToken),
      },
      fileName: t('clients.export.fileName', { name: link.displayName, date: today }),
      mimeType: 'application/zip',
      signal,
      onProgress: (loadedBytes) =>
        setState((current) => (current.status === 'downloading' ? { ...current, loadedBytes } : current)),
    });
  }

  async function startExport() {
    setState({ status: 'reauthenticating' });
    const reauthenticationToken = await requestReauthenticationToken();

    if (!reauthenticationToken) {
      endExport();
      return;
    }

    const abortController = new AbortController();

    abortControllerRef.current = abortController;
    setState({ status: 'downloading', loadedBytes: 0 });
    try {
      if (await shareRecord(reauthenticationToken, abortController.signal)) {
        showMessage(t('clients.export.done', { name: link.displayName }));
      }
      endExport();
    } catch (error) {
      const wasCancelledByUser = abortControllerRef.current !== abortController;

      if (!wasCancelledByUser) {
        setState({ status: 'failed', error: toExportError(error) });
      }
    }
  }

  return { ...state, startExport, endExport };
}
