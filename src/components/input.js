import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useReportActivity } from '@/security/activity-context';
import { createStyleHook } from '@/theme/create-style-hook';
import { FIELD_HEIGHT, RADIUS, SPACING, TYPOGRAPHY } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

/** The bordered text input behind every field. A keystroke counts as activity for the auto-lock. */
export function Input({
  leading,
  trailing,
  isInvalid = false,
  frameStyle,
  style,
  onFocus,
  onBlur,
  onChangeText,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const reportActivity = useReportActivity();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.frame, frameStyle, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-invalid={isInvalid}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.primary}
        style={[styles.input, style]}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onChangeText={(text) => {
          reportActivity();
          onChangeText(text);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    alignItems: 'center',
    backgroundColor: colors.field,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: FIELD_HEIGHT,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    color: colors.text,
    flex: 1,
    fontSize: TYPOGRAPHY.body.fontSize,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: SPACING.md,
  },
}));
