import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { useCreateInvitation } from '@/api/invitations';
import { DetailHeader } from '@/components/detail-header';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { SectionTitle } from '@/components/section-title';
import { Text } from '@/components/text';
import { EmailField } from '@/forms/email-field';
import { createEmailRule, createNameRule } from '@/forms/rules';
import { SubmitControls } from '@/forms/submit-controls';
import { TextField } from '@/forms/text-field';
import { useFormSubmission } from '@/forms/use-form-submission';
import { useScreenForm } from '@/forms/use-screen-form';
import { ROUTES } from '@/navigation/routes';
import { useLeaveScreen } from '@/navigation/use-leave-screen';
import { SPACING } from '@/theme/tokens';

const SCHEMA = object({ inviteeName: createNameRule(), inviteeEmail: createEmailRule() });

export function InviteClientScreen({ navigation }) {
  const { t } = useTranslation();
  const { replaceScreen } = useLeaveScreen();
  const createInvitation = useCreateInvitation();
  const { form, finishEditing } = useScreenForm({
    draftKey: 'invite-client',
    schema: SCHEMA,
    defaultValues: { inviteeName: '', inviteeEmail: '' },
  });

  async function sendInvitation(invitee) {
    const invitation = await createInvitation.mutateAsync(invitee);

    finishEditing();
    replaceScreen(ROUTES.INVITATION_CODE, { invitation });
  }

  const submission = useFormSubmission(form, sendInvitation, { already_linked: 'inviteeEmail' });

  return (
    <Screen
      background="surface"
      footer={<SubmitControls label={t('invitations.invite.submit')} submission={submission} />}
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
          onSubmitEditing={submission.submit}
        />

        <SectionTitle style={styles.sectionTitle} title={t('invitations.invite.alternatives')} />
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
  sectionTitle: { marginBottom: -SPACING.sm, paddingHorizontal: 0, paddingTop: SPACING.md },
});
