import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRetireTemplate } from '@/api/templates';
import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { useConfirm } from '@/confirm/use-confirm';
import { ROUTES } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';
import { useSnackbar } from '@/toast/use-snackbar';

import { TemplateSheet } from './template-sheet';

export function TemplatePreviewSheet({ template, onSend, onSchedule, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const { mutateAsync: retireTemplate, isPending: isRetiring } = useRetireTemplate();
  const { id, title, isOwn, measure } = template;

  async function confirmRetirement() {
    const isConfirmed = await requestConfirmation({
      title: t('library.retire.title', { title }),
      message: t('library.retire.message'),
      confirmLabel: t('library.retire.confirm'),
      isDestructive: true,
    });

    if (!isConfirmed) {
      return;
    }

    try {
      await retireTemplate(id);
      showMessage(t('library.retire.done', { title }));
      onDismiss();
    } catch (error) {
      showError(error);
    }
  }

  return (
    <TemplateSheet
      footer={
        <ButtonRow>
          <Button icon="calendar-outline" label={t('library.schedule')} variant="outline" onPress={onSchedule} />
          <Button icon="send" label={t('library.send')} onPress={onSend} />
        </ButtonRow>
      }
      template={template}
      onDismiss={onDismiss}
    >
      <View style={styles.actions}>
        {isOwn ? (
          <Button
            isCompact
            icon="pencil-outline"
            label={t('common.edit')}
            variant="text"
            onPress={() => navigation.navigate(ROUTES.TEMPLATE_EDITOR, { templateId: id })}
          />
        ) : null}
        {/* A copy of a measure would not be scored, and its item 9 would open no help request. */}
        {measure ? null : (
          <Button
            isCompact
            icon="content-copy"
            label={t(isOwn ? 'library.duplicate' : 'library.copy')}
            variant="text"
            onPress={() => navigation.navigate(ROUTES.TEMPLATE_EDITOR, { sourceTemplateId: id })}
          />
        )}
        {isOwn ? (
          <Button
            isCompact
            icon="archive-outline"
            isLoading={isRetiring}
            label={t('library.retire.action')}
            variant="dangerText"
            onPress={confirmRetirement}
          />
        ) : null}
      </View>
    </TemplateSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.md, marginTop: -SPACING.sm },
});
