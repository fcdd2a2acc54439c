import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/theme/use-colors';

export function Logo({ width = 80 }) {
  const colors = useColors();

  return (
    <Svg aria-hidden height={(width * 52) / 80} viewBox="0 0 80 52" width={width}>
      <Path d="M10 43C22 43 26 13 40 13S58 43 70 43" fill="none" stroke={colors.onHeader} strokeWidth={6} />
      <Circle cx={10} cy={43} fill={colors.onHeader} r={7.5} />
      <Circle cx={70} cy={43} fill={colors.onHeader} r={7.5} />
      <Circle cx={40} cy={13} fill={colors.accent} r={12} />
    </Svg>
  );
}
