import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/card';
import { SectionTitle } from '@/components/section-title';
import { ChipField } from '@/forms/chip-field';
import { SegmentedField } from '@/forms/segmented-field';
import { SwitchField } from '@/forms/switch-field';
import { TextField } from '@/forms/text-field';
import { CATEGORIES, getCategoryLabel, getModalityLabel, MODALITIES } from '@/library/catalog';
import { INSTRUCTIONS_LIMIT, PURPOSE_LIMIT } from '@/library/template-form';
import { SPACING } from '@/theme/tokens';

import { PromptFields } from './prompt-fields';

export function TemplateFields({ form }) {
  const { t } = useTranslation();
  const { control, setFocus } = form;

  return (
    <>
      <SectionTitle title={t('library.preview.prompts')} />
      <Card isPadded={false} style={styles.fields}>
        <TextField
          control={control}
          enterKeyHint="next"
          label={t('library.editor.title')}
          name="title"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('instructions')}
        />
        <TextField
          multiline
          characterLimit={INSTRUCTIONS_LIMIT}
          control={control}
          hint={t('library.editor.instructionsHint')}
          label={t('library.editor.instructions')}
          minLineCount={2}
          name="instructions"
        />
      </Card>
      <PromptFields form={form} />
      <SectionTitle title={t('library.editor.details')} />
      <Card isPadded={false}>
        <View style={styles.fields}>
          <ChipField
            control={control}
            label={t('library.category')}
            name="category"
            options={CATEGORIES.map((value) => ({ value, label: getCategoryLabel(value) }))}
          />
          <SegmentedField
            control={control}
            label={t('library.modality')}
            name="modality"
            options={MODALITIES.map((value) => ({ value, label: getModalityLabel(value) }))}
          />
          <TextField
            multiline
            characterLimit={PURPOSE_LIMIT}
            control={control}
            hint={t('library.editor.purposeHint')}
            label={t('library.editor.purpose')}
            minLineCount={2}
            name="purpose"
          />
          <TextField
            control={control}
            enterKeyHint="done"
            inputMode="numeric"
            label={t('library.editor.duration')}
            name="durationText"
          />
        </View>
        <Divider bold />
        <SwitchField
          control={control}
          name="introduceInSession"
          subtitle={t('library.editor.introduceHint')}
          title={t('library.introduceInSession')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, padding: SPACING.lg },
});
