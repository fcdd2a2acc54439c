/**
 * The editor holds a prompt's options as one text, joined by `optionSeparator` and split by `optionPattern`. Emotions
 * are single words and fit on a few lines; a choice can contain a comma.
 */
export const PROMPT_TYPES = {
  text: { icon: 'text-long' },
  choice: { icon: 'radiobox-marked', optionSeparator: '\n', optionPattern: /\n/ },
  mood_scale: { icon: 'emoticon-outline', isSingleUse: true },
  emotion_tags: { icon: 'tag-multiple-outline', isSingleUse: true, optionSeparator: ', ', optionPattern: /[,;\n]/ },
  need_help: { icon: 'flag-outline', isSingleUse: true },
};

export function hasOptions(type) {
  return 'optionSeparator' in PROMPT_TYPES[type];
}

/** The types of which a template with `prompts` can take another prompt. */
export function listAddableTypes(prompts) {
  return Object.keys(PROMPT_TYPES).filter(
    (type) => !PROMPT_TYPES[type].isSingleUse || prompts.every((prompt) => prompt.type !== type),
  );
}
