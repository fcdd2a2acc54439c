import { Pressable, StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/use-colors';

/** A `Pressable` with the button role and pressed feedback that follows its border radius. */
export function Touchable({ children, role = 'button', style, ...pressableProps }) {
  const colors = useColors();
  const { borderRadius } = StyleSheet.flatten(style) ?? {};

  return (
    <Pressable role={role} style={style} {...pressableProps}>
      {({ pressed }) => (
        <>
          {children}
          {pressed ? (
            <View
              style={[
                StyleSheet.absoluteFill,
                { backgroundColor: colors.pressed, borderRadius, pointerEvents: 'none' },
              ]}
            />
          ) : null}
        </>
      )}
    </Pressable>
  );
}
