import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SecretText } from '@/components/auth/secret-text';
import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { useServices } from '@/services/services-context';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useSnackbar } from '@/toast/use-snackbar';

/** The codes, with Copy and Share. */
export function RecoveryCodeList({ recoveryCodes }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard, share } = useServices();
  const { showMessage } = useSnackbar();
  const text = [t('auth.recoveryCodes.exportTitle'), ...recoveryCodes].join('\n');

  function copyCodes() {
    clipboard.setText(text);
    showMessage(t('auth.recoveryCodes.copied'));
  }

  return (
    <>
      <View role="list" style={styles.list}>
        {recoveryCodes.map((code) => (
          <View key={code} role="listitem" style={styles.item}>
            <SecretText isCentered>{code}</SecretText>
          </View>
        ))}
      </View>
      <ButtonRow>
        <Button icon="content-copy" label={t('auth.recoveryCodes.copy')} variant="outline" onPress={copyCodes} />
        <Button
          icon="share-variant-outline"
          label={t('auth.recoveryCodes.share')}
          variant="outline"
          onPress={() => share.shareText(text)}
        />
      </ButtonRow>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: {
    backgroundColor: colors.field,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  // Two columns, or one when large text makes a code wider than half the list.
  item: { flexGrow: 1, minWidth: '50%', paddingVertical: 6 },
}));
