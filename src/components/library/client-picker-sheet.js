import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useClients } from '@/api/clients';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryPlaceholder } from '@/components/query-placeholder';
import { Sheet } from '@/components/sheet';
import { useSingleCall } from '@/hooks/use-single-call';
import { ROUTES } from '@/navigation/routes';
import { toggleItem } from '@/utils/toggle-item';

import { ClientChecklist } from './client-checklist';
import { TemplateHeading } from './template-heading';

/** `action` is `send` or `schedule`. `onConfirm` receives the selected clients. */
export function ClientPickerSheet({ template, action, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useClients();
  const [selectedLinkIds, setSelectedLinkIds] = useState([]);
  const confirmSelection = useSingleCall(onConfirm);
  const clients = query.data ?? [];
  const selectedClients = clients.filter(({ linkId }) => selectedLinkIds.includes(linkId));
  const hasClients = clients.length > 0;

  const confirmButton = (
    <Button
      isDisabled={selectedClients.length === 0}
      label={t(`library.picker.${action}`, { count: selectedClients.length })}
      onPress={() => confirmSelection(selectedClients)}
    />
  );

  return (
    <Sheet
      contentStyle={hasClients ? styles.checklist : null}
      footer={hasClients ? confirmButton : null}
      header={<TemplateHeading subtitle={t('library.picker.hint')} template={template} titleLineCount={1} />}
      isScrollable={!hasClients}
      title={t('library.picker.title')}
      onDismiss={onDismiss}
    >
      {query.data === undefined ? <QueryPlaceholder query={query} /> : null}
      {query.data?.length === 0 ? (
        <EmptyState
          icon="account-multiple-plus-outline"
          message={t('library.picker.emptyMessage')}
          title={t('library.picker.emptyTitle')}
        >
          <Button
            icon="plus"
            label={t('library.picker.invite')}
            onPress={() => navigation.navigate(ROUTES.INVITE_CLIENT)}
          />
        </EmptyState>
      ) : null}
      {hasClients ? (
        <ClientChecklist
          clients={clients}
          selectedLinkIds={selectedLinkIds}
          onToggle={(linkId) => setSelectedLinkIds((linkIds) => toggleItem(linkIds, linkId))}
        />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the matches change.
  checklist: { gap: 0, height: 460, paddingBottom: 0 },
});
