import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { useRedeemInvitation } from '@/api/invitations';
import { DetailHeader } from '@/components/detail-header';
import { CodeScanner } from '@/components/invitations/code-scanner';
import { createCodeRule } from '@/components/invitations/invitation-code';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { SubmitControls } from '@/forms/submit-controls';
import { TextField } from '@/forms/text-field';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useValidatedForm } from '@/forms/use-validated-form';
import { ROUTES } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';
import { useSnackbar } from '@/toast/use-snackbar';

const SCHEMA = object({ code: createCodeRule() });
const FIELD_NAMES_BY_ERROR_CODE = {
  already_linked: 'code',
  invitation_expired: 'code',
  invitation_not_pending: 'code',
};

export function RedeemCodeScreen({ navigation }) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const redeemInvitation = useRedeemInvitation();
  const form = useValidatedForm(SCHEMA, { code: '' });

  async function redeemCode({ code }) {
    try {
      const link = await redeemInvitation.mutateAsync(code);

      navigation.popTo(ROUTES.HOME, { screen: ROUTES.CLIENTS });
      showMessage(t('invitations.accept.done', { name: link.displayName }));
    } catch (failure) {
      if (failure.code !== 'not_found') {
        throw failure;
      }

      form.setError('code', { message: t('invitations.redeem.unknownCode') });
    }
  }

  const submission = useFormSubmission(form, redeemCode, FIELD_NAMES_BY_ERROR_CODE);

  function handleScan(code) {
    form.setValue('code', code);
    submission.submit();
  }

  return (
    <Screen
      background="surface"
      footer={<SubmitControls label={t('invitations.redeem.submit')} submission={submission} />}
      header={<DetailHeader title={t('invitations.redeem.title')} />}
    >
      <ScrollBody contentStyle={styles.content}>
        <TextField
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          control={form.control}
          enterKeyHint="done"
          hint={t('invitations.redeem.codeHint')}
          label={t('invitations.redeem.code')}
          name="code"
          onSubmitEditing={submission.submit}
        />

        <CodeScanner onScan={handleScan} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
