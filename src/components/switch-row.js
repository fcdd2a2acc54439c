import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { ListRow } from '@/components/list-row';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS } from '@/theme/tokens';
import { useIsMotionReduced } from '@/theme/use-is-motion-reduced';

const THUMB_TRAVEL = 18;
const SLIDE_DURATION_MS = 140;

/** The whole row is the switch, so the touch target and the screen reader's element are one. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      aria-checked={isOn}
      role="switch"
      trailing={<SwitchTrack isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

function SwitchTrack({ isOn }) {
  const styles = useStyles();
  const duration = useIsMotionReduced() ? 0 : SLIDE_DURATION_MS;
  const toValue = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));

  useEffect(() => {
    Animated.timing(translateX, { toValue, duration, useNativeDriver: true }).start();
  }, [duration, toValue, translateX]);

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { backgroundColor: colors.controlBorder, borderRadius: RADIUS.pill, padding: 3, width: 46 },
  trackOn: { backgroundColor: colors.primary },
  thumb: { backgroundColor: colors.surface, borderRadius: RADIUS.pill, height: 22, width: 22 },
}));
