import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Input } from '@/components/input';
import { createStyleHook } from '@/theme/create-style-hook';
import { SPACING } from '@/theme/tokens';

export function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Input
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      frameStyle={styles.frame}
      leading={<Icon name="magnify" />}
      placeholder={label}
      role="searchbox"
      style={styles.input}
      trailing={
        value ? <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChangeText('')} /> : null
      }
      value={value}
      onChangeText={onChangeText}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { backgroundColor: colors.surface, borderColor: colors.cardBorder, paddingLeft: SPACING.md },
  input: { paddingLeft: SPACING.sm },
}));
