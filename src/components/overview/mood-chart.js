import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { getMoodTone, MAX_MOOD, MIN_MOOD } from '@/components/entries/mood-scale';
import { Text } from '@/components/text';
import { useColors } from '@/theme/use-colors';
import { DAYS_PER_WEEK, moment } from '@/utils/dates';

import { ChartFrame, ChartLabel } from './chart-frame';
import { createScale, toAreaPath, toSegmentPaths } from './chart-geometry';
import { getRatedDays, summarizeMoods } from './mood-summary';

const GRID_VALUES = [MIN_MOOD, 5, MAX_MOOD];
const AXIS_WIDTH = 22;
const PLOT_INSETS = { top: 14, right: 16, bottom: 32, left: AXIS_WIDTH + 18 };
const LABELLED_MARKER_RADIUS = 13;
const MAX_MARKER_RADIUS = 4;
const PERIOD_TICK_COUNT = 4;

/** Each day's mean mood. A week labels its points and weekdays; a longer period shows a few dates. */
export function MoodChart({ dailyMoods, height = 160 }) {
  const { t } = useTranslation();

  if (getRatedDays(dailyMoods).length === 0) {
    return (
      <Text color="secondaryText" variant="note">
        {t('overview.mood.none')}
      </Text>
    );
  }

  return (
    <ChartFrame height={height} summary={summarizeMoods(dailyMoods)}>
      {(width) => <MoodPlot dailyMoods={dailyMoods} height={height} width={width} />}
    </ChartFrame>
  );
}

function MoodPlot({ dailyMoods, width, height }) {
  const colors = useColors();
  const isWeek = dailyMoods.length <= DAYS_PER_WEEK;
  const lastIndex = dailyMoods.length - 1;
  const getX = createScale([0, lastIndex], [PLOT_INSETS.left, width - PLOT_INSETS.right]);
  const getY = createScale([MIN_MOOD, MAX_MOOD], [height - PLOT_INSETS.bottom, PLOT_INSETS.top]);
  const points = getRatedDays(dailyMoods).map((day) => ({ ...day, x: getX(day.index), y: getY(day.value) }));
  const { solid, dashed } = toSegmentPaths(points);
  const lineProps = { fill: 'none', stroke: colors.primary, strokeLinecap: 'round', strokeWidth: isWeek ? 2 : 1.5 };
  const markerRadius = isWeek ? LABELLED_MARKER_RADIUS : Math.min(MAX_MARKER_RADIUS, width / dailyMoods.length / 1.5);
  const tickCount = isWeek ? dailyMoods.length : PERIOD_TICK_COUNT;
  const tickIndexes = Array.from({ length: tickCount }, (_, tick) => Math.round((tick * lastIndex) / (tickCount - 1)));

  return (
    <>
      <Svg height={height} width={width}>
        {GRID_VALUES.map((value) => (
          <Line key={value} stroke={colors.cardBorder} x1={AXIS_WIDTH} x2={width} y1={getY(value)} y2={getY(value)} />
        ))}
        <Path d={toAreaPath(points, getY(MIN_MOOD))} fill={colors.primary} fillOpacity={0.09} />
        {solid ? <Path d={solid} {...lineProps} /> : null}
        {dashed ? <Path d={dashed} strokeDasharray="2 5" {...lineProps} /> : null}
        {points.map(({ date, value, x, y }) => (
          <Circle
            key={date}
            cx={x}
            cy={y}
            fill={colors[getMoodTone(value)]}
            r={markerRadius}
            stroke={colors.surface}
            strokeWidth={isWeek ? 2 : 0}
          />
        ))}
      </Svg>
      {GRID_VALUES.map((value) => (
        <ChartLabel key={value} align="right" x={AXIS_WIDTH - 6} y={getY(value)}>
          {value}
        </ChartLabel>
      ))}
      {tickIndexes.map((index) => (
        <ChartLabel key={index} x={getX(index)} y={height - 8}>
          {moment.utc(dailyMoods[index].date).format(isWeek ? 'ddd' : 'MMM D')}
        </ChartLabel>
      ))}
      {(isWeek ? points : []).map(({ date, value, x, y }) => (
        <ChartLabel key={date} color="onPrimary" x={x} y={y}>
          {value}
        </ChartLabel>
      ))}
    </>
  );
}
