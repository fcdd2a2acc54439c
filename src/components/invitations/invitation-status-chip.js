import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/status-chip';
import { useDateFormatter } from '@/hooks/use-date-formatter';

const STATUS_STYLES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  accepted: { tone: 'success', icon: 'check' },
  declined: { tone: 'neutral', icon: 'close' },
  expired: { tone: 'neutral', icon: 'clock-alert-outline' },
  revoked: { tone: 'neutral', icon: 'cancel' },
};

export function InvitationStatusChip({ invitation: { status, expiresAt } }) {
  const { t } = useTranslation();
  const { getDate, formatShortDate } = useDateFormatter();
  const label = t(`invitations.status.${status}`, { date: formatShortDate(getDate(expiresAt)) });

  return <StatusChip label={label} {...STATUS_STYLES[status]} />;
}
