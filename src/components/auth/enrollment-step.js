import { View } from 'react-native';

import { Text } from '@/components/text';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';

export function EnrollmentStep({ number, title, children }) {
  const styles = useStyles();

  return (
    <View style={styles.step}>
      <View accessible style={styles.heading}>
        <View style={styles.number}>
          <Text color="primary" variant="label">
            {number}
          </Text>
        </View>
        <Text style={styles.title} variant="bodyMedium">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  step: { gap: SPACING.md },
  heading: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  number: {
    alignItems: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    minHeight: 28,
    minWidth: 28,
  },
  title: { flex: 1 },
}));
