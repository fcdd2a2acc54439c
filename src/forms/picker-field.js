import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyleHook } from '@/theme/create-style-hook';
import { FIELD_HEIGHT, RADIUS, SPACING } from '@/theme/tokens';

import { FieldFrame } from './field-frame';

/** A field whose value is chosen in a picker that `onPress` opens. With `onClear`, a set value can be removed. */
export function PickerField({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  hint,
  errorMessage,
  style,
  onPress,
  onClear,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isClearable = !!onClear && !!valueText;

  return (
    <FieldFrame errorMessage={errorMessage} hint={hint} label={label} style={style}>
      <View style={[styles.frame, !!errorMessage && styles.invalid]}>
        <Touchable aria-label={`${label}, ${valueText ?? placeholder}`} style={styles.target} onPress={onPress}>
          <Text color={valueText ? 'text' : 'secondaryText'} style={styles.value}>
            {valueText ?? placeholder}
          </Text>
          {isClearable ? null : <Icon name={icon} />}
        </Touchable>
        {isClearable ? <IconButton icon="close" label={t('common.clearField', { label })} onPress={onClear} /> : null}
      </View>
    </FieldFrame>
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
    overflow: 'hidden',
  },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  target: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    minHeight: FIELD_HEIGHT - 2,
    paddingHorizontal: SPACING.md,
  },
  value: { flex: 1, paddingVertical: SPACING.sm },
}));
