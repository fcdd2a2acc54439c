import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { ROUTES } from '@/navigation/routes';
import { createStyleHook } from '@/theme/create-style-hook';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { joinDetails } from '@/utils/text';

export function QuotedEntry({ quote, linkId, color = 'text' }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortDate } = useDateFormatter();
  const title = joinDetails(quote.title, formatShortDate(quote.entryDate));

  return (
    <Touchable
      aria-label={t('messages.openQuote', { title, excerpt: quote.excerpt ?? '' })}
      style={styles.quote}
      onPress={() => navigation.navigate(ROUTES.ENTRY_DETAIL, { linkId, responseId: quote.responseId })}
    >
      <Text color={color} numberOfLines={1} variant="label">
        {title}
      </Text>
      {quote.excerpt ? (
        <Text color={color} numberOfLines={2} variant="note">
          {quote.excerpt}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  quote: {
    borderLeftColor: colors.accent,
    borderLeftWidth: 3,
    justifyContent: 'center',
    marginTop: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.sm,
  },
}));
