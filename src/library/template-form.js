import { v4 as createUuid } from 'uuid';
import { array, object, string } from 'yup';

import { createTextRule } from '@/forms/rules';
import { i18n } from '@/i18n';
import { collapseWhitespace, countCodePoints } from '@/utils/text';

import { hasOptions, PROMPT_TYPES } from './prompt-types';

// The limits of the server's `TemplateContent`.
export const PURPOSE_LIMIT = 300;
export const INSTRUCTIONS_LIMIT = 500;
export const MAX_PROMPT_COUNT = 20;
const TITLE_LIMIT = 80;
const LABEL_LIMIT = 300;
const OPTION_LIMIT = 100;
const MIN_OPTION_COUNT = 2;
const MAX_OPTION_COUNT = 30;
const MAX_DURATION_MINUTES = 120;

export const templateSchema = object({
  title: createTextRule(TITLE_LIMIT).required(i18n.t('library.validation.titleRequired')),
  purpose: createTextRule(PURPOSE_LIMIT),
  instructions: createTextRule(INSTRUCTIONS_LIMIT),
  durationText: string()
    .trim()
    .test('minutes', i18n.t('library.validation.duration', { maximum: MAX_DURATION_MINUTES }), isValidDuration),
  prompts: array(
    object({
      label: createTextRule(LABEL_LIMIT).required(i18n.t('library.validation.labelRequired')),
      optionsText: string().test('options', (optionsText, { parent: { type }, createError }) => {
        const message = hasOptions(type) ? findOptionsError(parseOptions({ type, optionsText })) : null;

        return message ? createError({ message: () => message }) : true;
      }),
    }),
  ),
});

export function createPromptValues(type) {
  return {
    key: createUuid(),
    type,
    label: i18n.t(`library.promptTypes.${type}.defaultLabel`),
    required: false,
    optionsText: type === 'emotion_tags' ? i18n.t('library.editor.defaultEmotions') : '',
  };
}

export function createBlankValues() {
  return {
    title: '',
    purpose: '',
    category: 'open_journal',
    modality: 'general',
    durationText: '',
    introduceInSession: false,
    instructions: '',
    prompts: [createPromptValues('text'), createPromptValues('need_help')],
  };
}

/** @param {import('@/api/templates').Template} template */
export function convertTemplateToValues(template) {
  return {
    title: template.title,
    purpose: template.purpose,
    category: template.category,
    modality: template.modality,
    durationText: String(template.durationMinutes ?? ''),
    introduceInSession: template.introduceInSession,
    instructions: template.instructions ?? '',
    prompts: template.prompts.map(({ options, ...prompt }) => ({
      ...prompt,
      optionsText: options?.join(PROMPT_TYPES[prompt.type].optionSeparator) ?? '',
    })),
  };
}

/** @returns {import('@/api/templates').TemplateContent} */
export function convertValuesToContent({ durationText, ...values }) {
  return {
    ...values,
    title: collapseWhitespace(values.title),
    durationMinutes: durationText ? Number(durationText) : null,
    instructions: values.instructions || null,
    prompts: values.prompts.map(({ key, type, label, required, optionsText }) => ({
      key,
      type,
      label,
      required,
      options: hasOptions(type) ? parseOptions({ type, optionsText }) : null,
    })),
  };
}

function parseOptions({ type, optionsText }) {
  return optionsText.split(PROMPT_TYPES[type].optionPattern).map(collapseWhitespace).filter(Boolean);
}

function isValidDuration(text) {
  return !text || (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_DURATION_MINUTES);
}

function findOptionsError(options) {
  if (options.length < MIN_OPTION_COUNT) {
    return i18n.t('library.validation.tooFewOptions', { minimum: MIN_OPTION_COUNT });
  }

  if (options.length > MAX_OPTION_COUNT) {
    return i18n.t('library.validation.tooManyOptions', { maximum: MAX_OPTION_COUNT });
  }

  if (options.some((option) => countCodePoints(option) > OPTION_LIMIT)) {
    return i18n.t('library.validation.optionTooLong', { limit: OPTION_LIMIT });
  }

  const duplicateOption = options.find((option, index) => options.indexOf(option) !== index);

  return duplicateOption ? i18n.t('library.validation.duplicateOption', { option: duplicateOption }) : null;
}
