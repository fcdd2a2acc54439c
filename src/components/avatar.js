import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { RADIUS } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { getInitials } from '@/utils/text';

const TONES = ['violet', 'success', 'warning', 'rose', 'primary'];

export function Avatar({ name, size = 44, hasRing = false }) {
  const colors = useColors();
  const tone = TONES[[...name].reduce((sum, character) => sum + character.codePointAt(0), 0) % TONES.length];

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { backgroundColor: colors[`${tone}Tint`], height: size, width: size },
        hasRing && { borderColor: `${colors[tone]}66`, borderWidth: 1 },
      ]}
    >
      <Text allowFontScaling={false} color={tone} style={{ fontSize: size * 0.36 }} variant="bodyBold">
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', borderRadius: RADIUS.pill, justifyContent: 'center' },
});
