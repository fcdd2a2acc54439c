import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { RowGroup } from '@/components/row-group';
import { SectionTitle } from '@/components/section-title';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { describeTemplate, getCategoryLabel } from '@/library/catalog';
import { PROMPT_TYPES } from '@/library/prompt-types';
import { SPACING } from '@/theme/tokens';
import { joinDetails } from '@/utils/text';

import { TemplateHeading } from './template-heading';

/** Shows a stored template, or the unsaved content of the editor. `children` follow the content. */
export function TemplateSheet({ template, footer, onDismiss, children }) {
  const { t } = useTranslation();
  const { title, category, purpose, introduceInSession, measure, instructions, prompts, source } = template;
  const subtitle = joinDetails(
    measure ? t('library.preview.measure') : getCategoryLabel(category),
    describeTemplate(template),
  );

  return (
    <Sheet
      footer={footer}
      header={<TemplateHeading subtitle={subtitle} template={template} />}
      title={title}
      onDismiss={onDismiss}
    >
      {purpose ? <Text>{purpose}</Text> : null}
      {introduceInSession ? (
        <Notice icon="account-voice" message={t('library.introduceInSession')} tone="warning" />
      ) : null}
      {measure ? <Notice icon="chart-line" message={t('library.preview.scored')} /> : null}
      <SectionTitle style={styles.sectionTitle} title={t('library.preview.prompts')} />
      {instructions ? <Text variant="bodyMedium">{instructions}</Text> : null}
      <RowGroup>
        {prompts.map((prompt, index) => (
          <PromptRow key={prompt.key} previousOptions={prompts[index - 1]?.options} prompt={prompt} />
        ))}
      </RowGroup>
      {source ? (
        <View style={styles.source}>
          <Icon name="school-outline" size={16} />
          <Text style={styles.sourceText} variant="secondary">
            {t('library.preview.source', { source })}
          </Text>
        </View>
      ) : null}
      {children}
    </Sheet>
  );
}

function PromptRow({ prompt: { type, label, required, options }, previousOptions }) {
  const { t } = useTranslation();
  const format = joinDetails(t(`library.promptTypes.${type}.format`), required && t('library.required'));
  const optionsText = options?.join(' / ');
  // The items of a measure all have the same options.
  const hasNewOptions = !!optionsText && optionsText !== previousOptions?.join(' / ');

  return (
    <ListRow
      icon={PROMPT_TYPES[type].icon}
      subtitle={hasNewOptions ? `${format}\n${optionsText}` : format}
      title={label}
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: 0 },
  source: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  sourceText: { flex: 1 },
});
