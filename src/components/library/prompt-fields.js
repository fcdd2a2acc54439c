import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { ActionSheet } from '@/components/action-sheet';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useConfirm } from '@/confirm/use-confirm';
import { listAddableTypes, PROMPT_TYPES } from '@/library/prompt-types';
import { createPromptValues, MAX_PROMPT_COUNT } from '@/library/template-form';

import { PromptCard } from './prompt-card';

export function PromptFields({ form: { control, getValues } }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const { fields: prompts, insert, move, remove } = useFieldArray({ control, name: 'prompts' });
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);

  function addPrompt(type) {
    // A closing `need_help` prompt stays last.
    const index = prompts.at(-1).type === 'need_help' ? prompts.length - 1 : prompts.length;

    insert(index, createPromptValues(type), { focusName: `prompts.${index}.label` });
  }

  function movePrompt(index, targetIndex) {
    move(index, targetIndex);
    AccessibilityInfo.announceForAccessibility(
      t('library.editor.moved', { number: targetIndex + 1, total: prompts.length }),
    );
  }

  async function removePrompt(index) {
    const { label, optionsText } = getValues(`prompts.${index}`);
    const isConfirmed =
      !(label + optionsText).trim() ||
      (await requestConfirmation({
        title: t('library.editor.removeTitle', { number: index + 1 }),
        message: label,
        confirmLabel: t('library.editor.removeConfirm'),
        isDestructive: true,
      }));

    if (isConfirmed) {
      remove(index);
    }
  }

  return (
    <>
      {prompts.map(({ id, type }, index) => (
        <PromptCard
          key={id}
          control={control}
          index={index}
          promptCount={prompts.length}
          type={type}
          onMove={(targetIndex) => movePrompt(index, targetIndex)}
          onRemove={() => removePrompt(index)}
        />
      ))}
      {prompts.length < MAX_PROMPT_COUNT ? (
        <Button icon="plus" label={t('library.editor.add')} variant="tonal" onPress={() => setIsTypeSheetOpen(true)} />
      ) : (
        <Notice message={t('library.editor.promptLimit', { limit: MAX_PROMPT_COUNT })} />
      )}
      {isTypeSheetOpen ? (
        <ActionSheet
          actions={listAddableTypes(prompts).map((type) => ({
            icon: PROMPT_TYPES[type].icon,
            label: t(`library.promptTypes.${type}.name`),
            description: t(`library.promptTypes.${type}.description`),
            onPress: () => addPrompt(type),
          }))}
          title={t('library.editor.add')}
          onDismiss={() => setIsTypeSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
