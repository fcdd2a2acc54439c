import { useTranslation } from 'react-i18next';

import { useInvitations } from '@/api/invitations';
import { Button } from '@/components/button';
import { DetailHeader } from '@/components/detail-header';
import { EmptyState } from '@/components/empty-state';
import { InvitationCard } from '@/components/invitations/invitation-card';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { openClient } from '@/navigation/open-client';
import { getFirstName } from '@/utils/text';

export function InvitationCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const listedInvitations = useInvitations().data?.items;
  // The list follows the server, so the screen changes when the client uses the code.
  const invitation = listedInvitations?.find(({ id }) => id === route.params.invitation.id) ?? route.params.invitation;
  const name = getFirstName(invitation.counterpartName);

  function openNewClient() {
    navigation.goBack();
    openClient(navigation, invitation.linkId);
  }

  function renderContent() {
    if (invitation.status === 'pending') {
      return <InvitationCard invitation={invitation} />;
    }

    if (invitation.status === 'accepted') {
      return (
        <EmptyState
          icon="account-check-outline"
          message={t('invitations.code.joinedMessage')}
          title={t('invitations.code.joinedTitle', { name })}
          tone="success"
        >
          <Button label={t('invitations.code.openOverview')} variant="tonal" onPress={openNewClient} />
        </EmptyState>
      );
    }

    return (
      <EmptyState
        icon="email-off-outline"
        message={t('invitations.code.closedMessage', { name })}
        title={t('invitations.code.closedTitle')}
        tone="neutral"
      />
    );
  }

  return (
    <Screen
      background="surface"
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      header={<DetailHeader title={t('invitations.invite.title')} />}
    >
      <ScrollBody>{renderContent()}</ScrollBody>
    </Screen>
  );
}
