import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_MOOD } from '@/components/entries/mood-scale';
import { Icon } from '@/components/icon';
import { getRatedDays } from '@/components/overview/mood-summary';
import { Text } from '@/components/text';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { SPACING } from '@/theme/tokens';
import { joinPhrases } from '@/utils/text';

import { CompletionRing } from './completion-ring';
import { FigureCard, FigureRow } from './figure-card';
import { getTrend, TREND_STYLES } from './trend';

/** The week's average mood and completion, each compared with the week before. */
export function WeekFigures({ overview }) {
  return (
    <FigureRow>
      <AverageMoodCard overview={overview} />
      <CompletionCard overview={overview} />
    </FigureRow>
  );
}

function AverageMoodCard({ overview: { averageMood, previousAverageMood, dailyMoods } }) {
  const { t } = useTranslation();
  const value = averageMood?.toFixed(1) ?? null;
  const isComparable = averageMood !== null && previousAverageMood !== null;
  const trend = isComparable ? getTrend(averageMood - previousAverageMood) : null;
  const amount = Math.abs(averageMood - previousAverageMood).toFixed(1);
  const summary = joinPhrases(
    t('overview.averageMood.title'),
    value ? t('overview.moodValue', { value }) : t('overview.averageMood.none'),
    trend && t(`overview.averageMood.change.${trend}`, { amount }),
  );

  return (
    <FigureCard maximum={MAX_MOOD} summary={summary} title={t('overview.averageMood.title')} value={value}>
      {value ? (
        <Text variant="secondary">
          {t('overview.averageMood.ratedDays', { count: getRatedDays(dailyMoods).length })}
        </Text>
      ) : null}
      {trend ? (
        <Comparison
          text={t(trend === 'flat' ? 'overview.sameAsBefore' : 'overview.comparison', { amount })}
          trend={trend}
        />
      ) : (
        <Text variant="secondary">{t(value ? 'overview.averageMood.noPrevious' : 'overview.averageMood.none')}</Text>
      )}
    </FigureCard>
  );
}

function CompletionCard({ overview }) {
  const { completionPercent: percent, previousCompletionPercent: previousPercent, openSlotCount } = overview;
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const value = percent === null ? null : t('overview.percent', { percent });
  const lines = [
    value ? t('overview.completion.done', overview) : t('overview.completion.none'),
    openSlotCount > 0 && t('overview.completion.open', { count: openSlotCount }),
  ].filter(Boolean);
  const trend = value && previousPercent !== null ? getTrend(percent - previousPercent) : null;
  const change = trend && t(`overview.completion.change.${trend}`, { previousPercent });

  return (
    <FigureCard
      graphic={value ? <CompletionRing percent={percent} size={isNarrowWindow ? 32 : 44} /> : null}
      summary={joinPhrases(t('overview.completion.title'), value, ...lines, change)}
      title={t('overview.completion.title')}
      value={value}
    >
      {lines.map((line) => (
        <Text key={line} variant="secondary">
          {line}
        </Text>
      ))}
      {trend ? <Comparison text={change} trend={trend} /> : null}
    </FigureCard>
  );
}

function Comparison({ trend, text }) {
  const { icon, color } = TREND_STYLES[trend];

  return (
    <View style={styles.comparison}>
      <Icon color={color} name={icon} size={14} style={styles.icon} />
      <Text color={color} style={styles.text} variant="secondary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', gap: SPACING.xs },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
