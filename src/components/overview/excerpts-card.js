import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DetailsText } from '@/components/details-text';
import { useOpenEntry } from '@/components/entries/use-open-entry';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { ROUTES } from '@/navigation/routes';
import { createStyleHook } from '@/theme/create-style-hook';
import { SPACING } from '@/theme/tokens';
import { joinDetails } from '@/utils/text';

import { TitledCard } from './titled-card';

/** `responses` are the newest ones that have written text. */
export function ExcerptsCard({ responses }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openEntry = useOpenEntry();
  const { formatTimestamp } = useDateFormatter();
  const title = t('overview.excerpts.title');

  if (responses.length === 0) {
    return (
      <TitledCard title={title}>
        <Text color="secondaryText" variant="note">
          {t('overview.excerpts.none')}
        </Text>
      </TitledCard>
    );
  }

  return (
    <TitledCard
      action={{ label: t('overview.excerpts.seeAll'), onPress: () => navigation.navigate(ROUTES.ENTRIES) }}
      isPadded={false}
      title={title}
    >
      {responses.map((response) => (
        <Touchable key={response.id} style={styles.row} onPress={() => openEntry(response.id)}>
          <DetailsText>{joinDetails(response.title, formatTimestamp(response.submittedAt))}</DetailsText>
          <Text numberOfLines={3}>{response.excerpt}</Text>
        </Touchable>
      ))}
    </TitledCard>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    borderTopColor: colors.cardBorder,
    borderTopWidth: 1,
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
