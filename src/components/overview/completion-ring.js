import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/theme/use-colors';

const VIEW_BOX_SIZE = 48;
const STROKE_WIDTH = 6;
const CENTER = VIEW_BOX_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function CompletionRing({ percent, size }) {
  const colors = useColors();
  const circleProps = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <Svg aria-hidden height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} width={size}>
      <Circle {...circleProps} stroke={colors.neutralTint} />
      {percent > 0 ? (
        <Circle
          {...circleProps}
          stroke={colors.primary}
          strokeDasharray={`${(CIRCUMFERENCE * percent) / 100} ${CIRCUMFERENCE}`}
          strokeLinecap="round"
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      ) : null}
    </Svg>
  );
}
