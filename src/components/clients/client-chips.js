import { i18n } from '@/i18n';

/**
 * Returns the `StatusChip` props of a client's row, most urgent first.
 *
 * @param {import('@/api/clients').ClientSummary} client
 * @param {boolean} hasFailedItem Whether the outbox holds a failed item for the client.
 */
export function getClientChips(client, hasFailedItem) {
  const { hasSelfHarmRequest, openHelpRequestCount, unreadMessageCount, daysWithoutCheckIn } = client;
  const doneCount = client.responseCountSinceLastSession;

  return [
    hasSelfHarmRequest && { label: i18n.t('clients.chips.selfHarm'), icon: 'alert', tone: 'danger', isSolid: true },
    openHelpRequestCount > 0 && { label: i18n.t('clients.chips.needsHelp'), icon: 'flag', tone: 'danger' },
    hasFailedItem && { label: i18n.t('clients.chips.notSent'), icon: 'alert-circle-outline', tone: 'danger' },
    unreadMessageCount > 0 && {
      label: i18n.t('clients.chips.unread', { count: unreadMessageCount }),
      tone: 'primary',
      isSolid: true,
    },
    daysWithoutCheckIn !== null && {
      label: i18n.t('clients.chips.noCheckIn', { count: daysWithoutCheckIn }),
      icon: 'clock-alert-outline',
      tone: 'warning',
    },
    doneCount > 0 && { label: i18n.t('clients.chips.done', { count: doneCount }), icon: 'check' },
  ].filter(Boolean);
}
