import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

/** A tinted inline message. `action` is `{ label, onPress }`, and is below the message unless `isActionInline`. */
export function Notice({
  tone = 'primary',
  icon = 'information-outline',
  title,
  message,
  action,
  isActionInline = false,
  role,
  style,
}) {
  const colors = useColors();

  return (
    <View role={role} style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      <Icon color={tone} name={icon} size={20} />
      <View style={styles.text}>
        {title ? (
          <Text color={tone} style={styles.title} variant="label">
            {title}
          </Text>
        ) : null}
        <Text color={title ? 'text' : tone} variant="note">
          {message}
        </Text>
        {action && !isActionInline ? <Button isCompact style={styles.action} variant="text" {...action} /> : null}
      </View>
      {action && isActionInline ? <Button isCompact style={styles.inlineAction} variant="text" {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 2 },
  title: { fontWeight: '700' },
  inlineAction: { alignSelf: 'center', margin: -SPACING.md },
  action: { alignSelf: 'flex-start', marginBottom: -SPACING.md, marginLeft: -SPACING.md, marginTop: -SPACING.sm },
});
