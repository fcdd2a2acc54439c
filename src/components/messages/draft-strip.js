import { View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';

/** Frames a removable part of the draft: its quote or its attachment. */
export function DraftStrip({ removeLabel, onRemove, children }) {
  const styles = useStyles();

  return (
    <View style={styles.strip}>
      <View style={styles.content}>{children}</View>
      <IconButton icon="close" label={removeLabel} onPress={onRemove} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: {
    alignItems: 'center',
    backgroundColor: colors.field,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    paddingLeft: SPACING.md,
    paddingVertical: 6,
  },
  content: { flex: 1 },
}));
