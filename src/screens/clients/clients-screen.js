import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useClients } from '@/api/clients';
import { useInvitations } from '@/api/invitations';
import { Button } from '@/components/button';
import { ClientRow } from '@/components/clients/client-row';
import { NoClients } from '@/components/clients/no-clients';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { InvitationsBanner } from '@/components/invitations/invitations-banner';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { ListSkeleton } from '@/components/skeleton';
import { openClient } from '@/navigation/open-client';
import { ROUTES } from '@/navigation/routes';
import { containsSearchWords } from '@/utils/text';

const SECTION_NAMES = ['attention', 'today', 'all'];

const getLinkId = (client) => client.linkId;

export function ClientsScreen({ navigation }) {
  const { t } = useTranslation();
  const clientsQuery = useClients();
  const invitationsQuery = useInvitations();
  const [searchText, setSearchText] = useState('');
  const clients = clientsQuery.data;
  const hasClients = clients?.length > 0;

  const sections = useMemo(() => {
    const matches = (clients ?? []).filter((client) => containsSearchWords(client.displayName, searchText));

    return SECTION_NAMES.map((name) => ({
      title: t(`clients.sections.${name}`),
      items: matches.filter((client) => client.section === name),
    }));
  }, [clients, searchText, t]);

  const handleOpen = useCallback((linkId) => openClient(navigation, linkId), [navigation]);
  const renderClient = useCallback((client) => <ClientRow {...client} onOpen={handleOpen} />, [handleOpen]);
  const refetchLists = () => Promise.all([clientsQuery.refetch(), invitationsQuery.refetch()]);

  const inviteAction = {
    icon: 'plus',
    label: t('invitations.invite.title'),
    onPress: () => navigation.navigate(ROUTES.INVITE_CLIENT),
  };
  const noMatches = (
    <EmptyState icon="account-search-outline" message={t('clients.noMatch.message')} title={t('clients.noMatch.title')}>
      <Button label={t('clients.noMatch.showAll')} onPress={() => setSearchText('')} />
    </EmptyState>
  );

  return (
    <Screen header={<Header action={inviteAction} title={t('clients.title')} />}>
      <QueryList
        empty={hasClients ? noMatches : <NoClients />}
        getItemKey={getLinkId}
        header={
          <>
            <InvitationsBanner page={invitationsQuery.data} onPress={() => navigation.navigate(ROUTES.INVITATIONS)} />
            {hasClients ? (
              <SearchField label={t('clients.search')} value={searchText} onChangeText={setSearchText} />
            ) : null}
          </>
        }
        query={{ ...clientsQuery, refetch: refetchLists }}
        renderItem={renderClient}
        sections={sections}
        skeleton={<ListSkeleton isLeadingRound />}
      />
    </Screen>
  );
}
