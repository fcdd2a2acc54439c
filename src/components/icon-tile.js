import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { RADIUS } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

export function IconTile({ icon, tone = 'primary', size = 44, isRound = false }) {
  const colors = useColors();
  const borderRadius = isRound ? RADIUS.pill : size / 4;

  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`], borderRadius, height: size, width: size }]}>
      <Icon color={tone} name={icon} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
