import { View } from 'react-native';

import { ListRow } from '@/components/list-row';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS } from '@/theme/tokens';

/** The whole row is the switch, so the touch target and the screen reader's element are one. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();

  return (
    <ListRow
      aria-checked={isOn}
      role="switch"
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { backgroundColor: colors.controlBorder, borderRadius: RADIUS.pill, padding: 3, width: 46 },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { backgroundColor: colors.surface, borderRadius: RADIUS.pill, height: 22, width: 22 },
}));
