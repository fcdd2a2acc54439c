import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { Text } from '@/components/text';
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
            <Text isCentered selectable style={styles.code}>
              {code}
            </Text>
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
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
}));
