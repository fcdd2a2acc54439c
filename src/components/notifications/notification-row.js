import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS } from '@/theme/tokens';
import { joinDetails, joinPhrases } from '@/utils/text';

const TILES_BY_KIND = {
  message: { icon: 'message-text-outline', tone: 'primary' },
  completion: { icon: 'check', tone: 'success' },
  invitation: { icon: 'email-outline', tone: 'violet' },
};

export const NotificationRow = memo(function NotificationRow({ notification, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useDateFormatter();
  const { kind, displayName, createdAt, eventCount, read } = notification;
  const title = t(`notifications.kinds.${kind}`, { count: eventCount });
  const subtitle = joinDetails(displayName, formatTime(createdAt));

  return (
    <ListRow
      aria-label={joinPhrases(title, subtitle, !read && t('notifications.unread'))}
      leading={<IconTile isRound {...TILES_BY_KIND[kind]} />}
      subtitle={subtitle}
      title={title}
      titleVariant={read ? 'body' : 'bodyBold'}
      trailing={read ? null : <View style={styles.unreadDot} />}
      onPress={() => onOpen(notification)}
    />
  );
});

const useStyles = createStyleHook((colors) => ({
  unreadDot: { backgroundColor: colors.primary, borderRadius: RADIUS.pill, height: 10, width: 10 },
}));
