import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { useCreateInvitation } from '@/api/invitations';
import { Button } from '@/components/button';
import { DetailHeader } from '@/components/detail-header';
import { ErrorNotice } from '@/components/error-notice';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { SectionTitle } from '@/components/section-title';
import { Text } from '@/components/text';
import { EmailField } from '@/forms/email-field';
import { createEmailRule, createNameRule } from '@/forms/rules';
import { TextField } from '@/forms/text-field';
import { useDiscardGuard } from '@/forms/use-discard-guard';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useValidatedForm } from '@/forms/use-validated-form';
import { ROUTES } from '@/navigation/routes';
import { useFormDraft } from '@/sync/use-form-draft';
import { SPACING } from '@/theme/tokens';

const SCHEMA = object({ inviteeName: createNameRule(), inviteeEmail: createEmailRule() });

export function InviteClientScreen({ navigation }) {
  const { t } = useTranslation();
  const createInvitation = useCreateInvitation();
  const form = useValidatedForm(SCHEMA, { inviteeName: '', inviteeEmail: '' });
  const { clearDraft } = useFormDraft('invite-client', form);
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty, clearDraft);

  async function sendInvitation(invitee) {
    const invitation = await createInvitation.mutateAsync(invitee);

    clearDraft();
    allowLeaving();
    navigation.replace(ROUTES.INVITATION_CODE, { invitation });
  }

  const { submit, isPending, error } = useFormSubmission(form, sendInvitation, { already_linked: 'inviteeEmail' });

  return (
    <Screen
      background="surface"
      footer={<Button isLoading={isPending} label={t('invitations.invite.submit')} onPress={submit} />}
      header={<DetailHeader title={t('invitations.invite.title')} />}
    >
      <ScrollBody contentStyle={styles.content}>
        <Text color="secondaryText">{t('invitations.invite.introduction')}</Text>
        <TextField
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          control={form.control}
          enterKeyHint="next"
          hint={t('clients.rename.hint')}
          label={t('invitations.invite.name')}
          name="inviteeName"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('inviteeEmail')}
        />
        <EmailField
          autoComplete="off"
          control={form.control}
          enterKeyHint="done"
          hint={t('invitations.invite.emailHint')}
          label={t('invitations.invite.email')}
          name="inviteeEmail"
          onSubmitEditing={submit}
        />
        <ErrorNotice error={error} onRetry={submit} />
        <SectionTitle title={t('invitations.invite.alternatives')} />
        <RowGroup>
          <ListRow
            hasChevron
            icon="qrcode-scan"
            title={t('invitations.scanCode')}
            onPress={() => navigation.navigate(ROUTES.REDEEM_CODE)}
          />
          <ListRow
            hasChevron
            icon="email-outline"
            title={t('invitations.seeAll')}
            onPress={() => navigation.navigate(ROUTES.INVITATIONS, undefined, { pop: true })}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
