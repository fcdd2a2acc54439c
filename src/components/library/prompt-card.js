import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { SwitchField } from '@/forms/switch-field';
import { TextField } from '@/forms/text-field';
import { hasOptions, PROMPT_TYPES } from '@/library/prompt-types';
import { SPACING } from '@/theme/tokens';

export function PromptCard({ control, type, index, promptCount, onMove, onRemove }) {
  const { t } = useTranslation();
  const number = index + 1;

  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        <Icon color="primary" name={PROMPT_TYPES[type].icon} size={20} />
        <Text color="primary" style={styles.typeName} variant="label">
          {t(`library.promptTypes.${type}.name`)}
        </Text>
        <IconButton
          icon="arrow-up"
          isDisabled={index === 0}
          label={t('library.editor.moveUp', { number })}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          isDisabled={number === promptCount}
          label={t('library.editor.moveDown', { number })}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon="trash-can-outline"
          isDisabled={promptCount === 1}
          label={t('library.editor.remove', { number })}
          onPress={onRemove}
        />
      </View>
      <View style={styles.fields}>
        <TextField
          multiline
          control={control}
          hint={type === 'need_help' ? t('library.editor.needHelpHint') : undefined}
          label={t('library.editor.promptLabel', { number })}
          minLineCount={2}
          name={`prompts.${index}.label`}
        />
        {hasOptions(type) ? (
          <TextField
            multiline
            aria-label={t('library.editor.optionsOfPrompt', { number })}
            control={control}
            hint={t(`library.promptTypes.${type}.optionsHint`)}
            label={t('library.editor.options')}
            minLineCount={5}
            name={`prompts.${index}.optionsText`}
          />
        ) : null}
      </View>
      {/* Any answer to a `need_help` prompt opens a help request, so it must stay optional. */}
      {type === 'need_help' ? null : (
        <>
          <Divider bold />
          <SwitchField
            aria-label={t('library.editor.promptRequired', { number })}
            control={control}
            name={`prompts.${index}.required`}
            title={t('library.required')}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', padding: SPACING.xs, paddingLeft: SPACING.lg },
  typeName: { flex: 1, marginLeft: SPACING.sm },
  fields: { gap: SPACING.md, paddingBottom: SPACING.lg, paddingHorizontal: SPACING.lg },
});
