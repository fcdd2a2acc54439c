import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { ChipRow } from '@/components/chip-row';
import { DetailsText } from '@/components/details-text';
import { Icon } from '@/components/icon';
import { TREND_STYLES } from '@/components/overview/trend';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { usePeriodicRender } from '@/hooks/use-periodic-render';
import { useOutboxItems } from '@/sync/use-outbox';
import { SPACING } from '@/theme/tokens';
import { joinDetails, joinPhrases } from '@/utils/text';

import { getClientChips } from './client-chips';

const TREND_ICON_SIZE = 18;

/**
 * Takes the fields of a `ClientSummary` as props, so that `memo` compares values: a refetch that reorders the list
 * replaces the objects of unchanged clients.
 */
export const ClientRow = memo(function ClientRow({ onOpen, ...client }) {
  const { linkId, displayName, averageMood, moodTrend, nextSessionAt, lastActivityAt } = client;
  const { t } = useTranslation();
  const { today, getDate, formatTime, formatElapsed } = useDateFormatter();
  const hasFailedItem = useOutboxItems({ linkId }).some((item) => item.status === 'failed');

  usePeriodicRender();

  const chips = getClientChips(client, hasFailedItem);
  const isSessionToday = !!nextSessionAt && getDate(nextSessionAt) === today;
  const details = [
    isSessionToday && t('clients.sessionAt', { time: formatTime(nextSessionAt) }),
    lastActivityAt ? t('clients.activeAt', { elapsed: formatElapsed(lastActivityAt) }) : t('clients.noActivity'),
  ];
  const mood = averageMood?.toFixed(1);
  const label = joinPhrases(
    displayName,
    ...chips.map((chip) => chip.label),
    mood && t('clients.averageMood', { mood }),
    moodTrend && t(`clients.moodTrend.${moodTrend}`),
    ...details,
  );

  return (
    <Touchable aria-label={label} style={styles.row} onPress={() => onOpen(linkId)}>
      <Avatar name={displayName} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text numberOfLines={2} style={styles.name} variant="bodyBold">
            {displayName}
          </Text>
          {mood ? (
            <View style={styles.mood}>
              <Text variant="bodyBold">{mood}</Text>
              {moodTrend ? (
                <Icon
                  color={TREND_STYLES[moodTrend].color}
                  name={TREND_STYLES[moodTrend].icon}
                  size={TREND_ICON_SIZE}
                />
              ) : (
                <View style={styles.trendSpacer} />
              )}
            </View>
          ) : null}
        </View>
        <DetailsText>{joinDetails(...details)}</DetailsText>
        <ChipRow chips={chips} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  content: { flex: 1, gap: 2 },
  heading: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.sm },
  name: { flex: 1 },
  trendSpacer: { width: TREND_ICON_SIZE },
  mood: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
});
