import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon';
import { NumericBadge } from '@/components/numeric-badge';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';
import { joinPhrases } from '@/utils/text';

import { isAwaitingAnswer, isAwaitingClient } from './invitation-status';

/** Counts the pending invitations of `page` in both directions, or else the expired ones that await an answer. */
export function InvitationsBanner({ page, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (!page) {
    return null;
  }

  const pendingCount = page.pendingCount + page.items.filter(isAwaitingClient).length;
  const count = pendingCount || page.items.filter(isAwaitingAnswer).length;
  const title = t(pendingCount > 0 ? 'invitations.banner.pending' : 'invitations.banner.expired');

  if (count === 0) {
    return null;
  }

  return (
    <Touchable aria-label={joinPhrases(title, count)} style={styles.banner} onPress={onPress}>
      <Icon color="primary" name="email-outline" />
      <Text color="primary" style={styles.title} variant="bodyMedium">
        {title}
      </Text>
      <NumericBadge count={count} style={styles.badge} tone="primary" />
      <Icon color="primary" name="chevron-right" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: 14,
  },
  title: { flex: 1 },
  badge: { minWidth: 22, paddingVertical: 3 },
}));
