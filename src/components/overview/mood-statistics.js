import { useTranslation } from 'react-i18next';

import { MAX_MOOD } from '@/components/entries/mood-scale';
import { Text } from '@/components/text';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { joinPhrases } from '@/utils/text';

import { formatDateRange } from './date-range';
import { FigureCard, FigureRow } from './figure-card';
import { MoodChart } from './mood-chart';
import { getMoodExtremes, getRatedDays } from './mood-summary';
import { TitledCard } from './titled-card';

const CHART_HEIGHT = 220;

/** The chart and figures of a `history` that has at least one rating. */
export function MoodStatistics({ history: { startDate, endDate, averageMood, dailyMoods } }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormatter();
  const ratedDays = getRatedDays(dailyMoods);
  const { lowest, highest } = getMoodExtremes(ratedDays);

  function renderFigure({ title, value, maximum = MAX_MOOD, detail }) {
    const summary = joinPhrases(title, t('overview.history.outOf', { value, maximum }), detail);

    return (
      <FigureCard maximum={maximum} summary={summary} title={title} value={value}>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </FigureCard>
    );
  }

  return (
    <>
      <FigureRow>
        {renderFigure({ title: t('overview.averageMood.title'), value: averageMood.toFixed(1) })}
        {renderFigure({ title: t('overview.history.ratedDays'), value: ratedDays.length, maximum: dailyMoods.length })}
      </FigureRow>
      <TitledCard title={formatDateRange(startDate, endDate, endDate)}>
        <MoodChart dailyMoods={dailyMoods} height={CHART_HEIGHT} />
      </TitledCard>
      <FigureRow>
        {renderFigure({
          title: t('overview.history.lowest'),
          value: lowest.value,
          detail: formatCalendarDate(lowest.date, endDate),
        })}
        {renderFigure({
          title: t('overview.history.highest'),
          value: highest.value,
          detail: formatCalendarDate(highest.date, endDate),
        })}
      </FigureRow>
    </>
  );
}
