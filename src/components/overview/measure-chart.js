import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useColors } from '@/theme/use-colors';
import { countDaysBetween } from '@/utils/dates';

import { ChartFrame, ChartLabel } from './chart-frame';
import { createScale, toLinePath } from './chart-geometry';

const PLOT_HEIGHT = 128;
const AXIS_HEIGHT = 24;
const PLOT_LEFT = 20;
const BAND_LABEL_WIDTH = 100;
const BAND_OPACITY_STEP = 0.04;
// Each total sits in the middle of one unit of height, so that a total at a band's edge is clearly inside the band.
const HALF_UNIT = 0.5;
const MARKER_RADIUS = 5;

/** A measure's totals by date, over its severity bands. */
export function MeasureChart({ history }) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const scores = history.points.map(({ date, total }) =>
    t('overview.measure.point', { total, date: formatShortDate(date) }),
  );
  const summary = t('overview.measure.summary', {
    title: history.title,
    maximum: history.maximum,
    scores: scores.join(', '),
  });

  return (
    <ChartFrame height={PLOT_HEIGHT + AXIS_HEIGHT} summary={summary}>
      {(width) => <MeasurePlot history={history} width={width} />}
    </ChartFrame>
  );
}

function MeasurePlot({ history: { points, bands, maximum }, width }) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const colors = useColors();
  const [firstDate, lastDate] = [points[0].date, points.at(-1).date];
  const getX = createScale([0, countDaysBetween(firstDate, lastDate)], [PLOT_LEFT, width - BAND_LABEL_WIDTH]);
  const getY = createScale([-HALF_UNIT, maximum + HALF_UNIT], [PLOT_HEIGHT, MARKER_RADIUS]);
  const markers = points.map((point) => ({
    key: point.responseId,
    x: getX(countDaysBetween(firstDate, point.date)),
    y: getY(point.total),
  }));
  const stripes = bands.map((band) => ({
    name: band.severityBand,
    top: getY(band.maximum + HALF_UNIT),
    bottom: getY(band.minimum - HALF_UNIT),
  }));
  const axisY = PLOT_HEIGHT + AXIS_HEIGHT / 2 + 2;

  return (
    <>
      <Svg height={PLOT_HEIGHT + MARKER_RADIUS} width={width}>
        {stripes.map(({ name, top, bottom }, index) => (
          <Rect
            key={name}
            fill={colors.warning}
            fillOpacity={(index + 1) * BAND_OPACITY_STEP}
            height={bottom - top - 1}
            width={width}
            x={0}
            y={top}
          />
        ))}
        <Path d={toLinePath(markers)} fill="none" stroke={colors.primary} strokeWidth={2} />
        {markers.map(({ key, x, y }) => (
          <Circle
            key={key}
            cx={x}
            cy={y}
            fill={colors.primary}
            r={MARKER_RADIUS}
            stroke={colors.surface}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {stripes.map(({ name, top, bottom }) => (
        <ChartLabel key={name} align="right" color="text" x={width - 6} y={(top + bottom) / 2}>
          {t([`overview.measure.shortBands.${name}`, `entries.bands.${name}`])}
        </ChartLabel>
      ))}
      {firstDate === lastDate ? null : (
        <ChartLabel align="left" x={0} y={axisY}>
          {formatShortDate(firstDate)}
        </ChartLabel>
      )}
      <ChartLabel x={markers.at(-1).x} y={axisY}>
        {formatShortDate(lastDate)}
      </ChartLabel>
    </>
  );
}
