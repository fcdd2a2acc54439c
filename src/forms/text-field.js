import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Input } from '@/components/input';
import { SPACING, TYPOGRAPHY } from '@/theme/tokens';
import { countCodePoints } from '@/utils/text';

import { FieldFrame } from './field-frame';

const LINE_HEIGHT = TYPOGRAPHY.body.lineHeight;

/** `characterLimit` shows a counter. It does not truncate: the schema reports excess text, so a paste loses nothing. */
export function TextField({
  control,
  name,
  label,
  hint,
  characterLimit,
  multiline = false,
  minLineCount = 3,
  ...inputProps
}) {
  const { t } = useTranslation();
  const {
    field: { ref, value = '', onBlur, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const counter = characterLimit ? t('common.counter', { used: countCodePoints(value), limit: characterLimit }) : null;

  return (
    <FieldFrame counter={counter} errorMessage={error?.message} hint={hint} label={label}>
      <Input
        ref={ref}
        aria-label={label}
        isInvalid={!!error}
        multiline={multiline}
        style={multiline ? [styles.multiline, { minHeight: minLineCount * LINE_HEIGHT + 2 * SPACING.md }] : null}
        value={value}
        onBlur={onBlur}
        onChangeText={onChange}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { lineHeight: LINE_HEIGHT, verticalAlign: 'top' },
});
