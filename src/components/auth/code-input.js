import { useImperativeHandle, useRef } from 'react';
import { OtpInput } from 'react-native-otp-entry';

import { CODE_LENGTH, extractDigits } from '@/auth/codes';
import { useReportActivity } from '@/security/activity-context';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

/** Six cells that screen readers see as one field. `ref.current.clear()` empties them. */
export function CodeInput({ ref, label, autoFocus = true, onFilled }) {
  const styles = useStyles();
  const colors = useColors();
  const reportActivity = useReportActivity();
  const otpInputRef = useRef(null);

  useImperativeHandle(ref, () => ({ clear: () => otpInputRef.current.clear() }), []);

  // The library truncates a paste to six characters and then refuses it if one is a space.
  function handleChangeText(text) {
    reportActivity();
    otpInputRef.current.setValue(extractDigits(text));
  }

  return (
    <OtpInput
      ref={otpInputRef}
      hideStick
      autoFocus={autoFocus}
      focusColor={colors.primary}
      numberOfDigits={CODE_LENGTH}
      textInputProps={{
        'aria-label': label,
        autoComplete: 'one-time-code',
        caretHidden: true,
        maxLength: undefined,
        style: styles.input,
        onChangeText: handleChangeText,
      }}
      textProps={{ 'aria-hidden': true, maxFontSizeMultiplier: 1.4 }}
      theme={{
        containerStyle: styles.cells,
        pinCodeContainerStyle: styles.cell,
        focusedPinCodeContainerStyle: styles.focusedCell,
        pinCodeTextStyle: styles.digit,
      }}
      onFilled={onFilled}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  cells: { alignSelf: 'center', gap: SPACING.sm, maxWidth: 342 },
  cell: {
    backgroundColor: colors.field,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    flex: 1,
    height: 56,
  },
  focusedCell: { backgroundColor: colors.surface, borderWidth: 2 },
  digit: { ...TYPOGRAPHY.rootTitle, color: colors.text, fontWeight: '500' },
  // TalkBack skips a view whose opacity is 0.
  input: { color: 'transparent', opacity: 0.02 },
}));
