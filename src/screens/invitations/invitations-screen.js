import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvitations } from '@/api/invitations';
import { Button } from '@/components/button';
import { DetailHeader } from '@/components/detail-header';
import { EmptyState } from '@/components/empty-state';
import { InvitationRow } from '@/components/invitations/invitation-row';
import { isAwaitingClient, isReceived } from '@/components/invitations/invitation-status';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { ListSkeleton } from '@/components/skeleton';
import { ROUTES } from '@/navigation/routes';

const renderInvitation = (invitation) => <InvitationRow invitation={invitation} />;

/** Pending ones come first. */
function listSentInvitations(invitations) {
  return invitations
    .filter((invitation) => !isReceived(invitation))
    .sort((first, second) => isAwaitingClient(second) - isAwaitingClient(first));
}

export function InvitationsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useInvitations();
  const invitations = query.data?.items;

  const sections = useMemo(
    () => [
      { title: t('invitations.received'), items: invitations?.filter(isReceived) ?? [] },
      { title: t('invitations.sent'), items: listSentInvitations(invitations ?? []) },
    ],
    [invitations, t],
  );

  const openInviteClient = () => navigation.navigate(ROUTES.INVITE_CLIENT, undefined, { pop: true });
  const inviteAction = { icon: 'plus', label: t('invitations.invite.title'), onPress: openInviteClient };

  return (
    <Screen
      footer={
        <Button
          icon="qrcode-scan"
          label={t('invitations.scanCode')}
          variant="outline"
          onPress={() => navigation.navigate(ROUTES.REDEEM_CODE)}
        />
      }
      header={<DetailHeader action={inviteAction} title={t('invitations.title')} />}
    >
      <QueryList
        empty={
          <EmptyState
            icon="email-outline"
            message={t('invitations.empty.message')}
            title={t('invitations.empty.title')}
          >
            <Button icon="plus" label={t('clients.empty.invite')} onPress={openInviteClient} />
          </EmptyState>
        }
        query={query}
        renderItem={renderInvitation}
        sections={sections}
        skeleton={<ListSkeleton isLeadingRound rowCount={3} />}
      />
    </Screen>
  );
}
