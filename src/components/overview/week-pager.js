import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';

/** Without `onNext`, that button is disabled. */
export function WeekPager({ title, onPrevious, onNext }) {
  const { t } = useTranslation();

  return (
    <View style={styles.pager}>
      <IconButton color="primary" icon="chevron-left" label={t('overview.week.previous')} onPress={onPrevious} />
      <Text isCentered aria-live="polite" role="heading" style={styles.title} variant="bodyMedium">
        {title}
      </Text>
      <IconButton
        color="primary"
        icon="chevron-right"
        isDisabled={!onNext}
        label={t('overview.week.next')}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { alignItems: 'center', flexDirection: 'row', marginHorizontal: -SPACING.sm, marginVertical: -SPACING.xs },
  title: { flex: 1 },
});
