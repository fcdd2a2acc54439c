import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/filter-chip';
import { ListRow } from '@/components/list-row';
import { usePreference } from '@/components/settings/use-preference';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';
import { joinPhrases } from '@/utils/text';

const DELAYS_IN_MINUTES = Array.from({ length: 15 }, (_, index) => index + 1);

export function AutoLockRow() {
  const { t } = useTranslation();
  const [delayMinutes, setDelayMinutes] = usePreference('autoLockMinutes');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = t('settings.autoLock.value', { count: delayMinutes });
  const title = t('settings.autoLock.title');

  function selectDelay(minutes) {
    setIsSheetOpen(false);
    setDelayMinutes(minutes);
  }

  return (
    <>
      <ListRow
        hasChevron
        aria-label={joinPhrases(title, valueText)}
        icon="lock-clock"
        title={title}
        trailing={
          <Text color="secondaryText" variant="note">
            {valueText}
          </Text>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <Sheet title={title} onDismiss={() => setIsSheetOpen(false)}>
          <Text color="secondaryText">{t('settings.autoLock.message')}</Text>
          <View aria-label={title} role="radiogroup" style={styles.options}>
            {DELAYS_IN_MINUTES.map((minutes) => (
              <FilterChip
                key={minutes}
                isSelected={minutes === delayMinutes}
                label={t('settings.autoLock.option', { count: minutes })}
                style={styles.option}
                onPress={() => selectDelay(minutes)}
              />
            ))}
          </View>
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  options: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  option: { flexBasis: '30%', flexGrow: 1 },
});
