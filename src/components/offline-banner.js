import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { createStyleHook } from '@/theme/create-style-hook';
import { SPACING } from '@/theme/tokens';

export function OfflineBanner() {
  return useIsOnline() ? null : <VisibleOfflineBanner />;
}

function VisibleOfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTimestamp } = useDateFormatter();
  // Queries that are not persisted include those that read the device and so succeed offline.
  const queries = useQueryClient()
    .getQueryCache()
    .findAll({ predicate: ({ meta }) => meta?.persist !== false });
  const lastUpdatedAt = Math.max(0, ...queries.map((query) => query.state.dataUpdatedAt));

  useAnnouncement(t('common.offline'));

  return (
    <View accessible role="status" style={styles.banner}>
      <Icon color="warning" name="cloud-off-outline" size={18} />
      <Text color="warning" variant="label">
        {t('common.offline')}
      </Text>
      {lastUpdatedAt > 0 ? (
        <Text color="warning" variant="note">
          {t('common.lastUpdated', { time: formatTimestamp(lastUpdatedAt) })}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.warningTint,
    columnGap: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: SPACING.sm,
  },
}));
