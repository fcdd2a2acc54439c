import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { joinDetails } from '@/utils/text';

const TILES_BY_ACTION = {
  read: { icon: 'eye-outline', tone: 'primary' },
  download: { icon: 'file-eye-outline', tone: 'primary' },
  delete: { icon: 'trash-can-outline', tone: 'neutral' },
  export: { icon: 'export-variant', tone: 'violet' },
  sign_in: { icon: 'login', tone: 'success' },
  sign_out: { icon: 'logout', tone: 'neutral' },
};
const ACCOUNT_CHANGE_TILE = { icon: 'shield-key-outline', tone: 'warning' };
const FAILURE_TILE = { icon: 'alert-outline', tone: 'danger' };

export const AccessLogRow = memo(function AccessLogRow({ event }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const { action, outcome, resourceType, clientName, createdAt, ipAddress } = event;
  const tile = outcome === 'success' ? (TILES_BY_ACTION[action] ?? ACCOUNT_CHANGE_TILE) : FAILURE_TILE;
  // The most specific wording that exists is used.
  const titleKeys = [`${action}_${resourceType}`, action, 'other'].map((key) => `security.accessLog.${outcome}.${key}`);

  return (
    <ListRow
      leading={<IconTile isRound size={36} {...tile} />}
      subtitle={joinDetails(clientName, formatTime(createdAt), ipAddress)}
      title={t(titleKeys)}
    />
  );
});
