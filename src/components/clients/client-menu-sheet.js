import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUpdateLink } from '@/api/links';
import { usePractitioner } from '@/api/practitioner';
import { ErrorNotice } from '@/components/error-notice';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';
import { getFirstName } from '@/utils/text';

export function ClientMenuSheet({ link, onRename, onExport, onArchive, onClose }) {
  const { t } = useTranslation();
  const { data: practitioner } = usePractitioner();
  const updateLink = useUpdateLink(link.id);
  const { messagingEnabled } = updateLink.isPending ? updateLink.variables : link;
  const name = getFirstName(link.displayName);
  const messagingState = messagingEnabled ? 'on' : 'off';

  const header = (
    <View>
      <Text numberOfLines={2} role="heading" variant="heading">
        {link.displayName}
      </Text>
      <Text variant="secondary">{link.email}</Text>
    </View>
  );

  return (
    <Sheet contentStyle={styles.content} header={header} title={link.displayName} onDismiss={onClose}>
      <ErrorNotice error={updateLink.error} style={styles.error} />
      <ListRow icon="pencil-outline" title={t('clients.menu.rename')} onPress={onRename} />
      <SwitchRow
        disabled={updateLink.isPending}
        icon="message-text-outline"
        isOn={messagingEnabled}
        subtitle={t(`clients.menu.messagingState.${practitioner.messagingEnabled ? messagingState : 'offForAll'}`, {
          name,
        })}
        title={t('clients.menu.messaging')}
        onChange={(isOn) => updateLink.mutate({ messagingEnabled: isOn })}
      />
      <ListRow
        icon="tray-arrow-up"
        subtitle={t('clients.menu.exportDescription')}
        title={t('clients.menu.export')}
        onPress={onExport}
      />
      <ListRow icon="archive-outline" title={t('clients.menu.archive')} titleColor="danger" onPress={onArchive} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingBottom: 0, paddingHorizontal: 0 },
  error: { marginHorizontal: SPACING.lg },
});
