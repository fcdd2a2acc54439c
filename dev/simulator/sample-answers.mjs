const SAMPLE_TEXTS = [
  'A slow start, but I got outside at lunch and the afternoon went better.',
  'I noticed the worry early this time and wrote it down before answering.',
  'Dinner with an old friend. I laughed more than I have in weeks.',
];

/** Answers every prompt. The `need_help` prompt stays blank unless `needHelp` is given. */
export function createSampleAnswers(prompts, { mood = 7, emotions, text, needHelp } = {}) {
  const answerFactories = {
    text: (_prompt, index) => text ?? SAMPLE_TEXTS[index % SAMPLE_TEXTS.length],
    mood_scale: () => mood,
    emotion_tags: (prompt) => emotions ?? prompt.options.slice(0, 2),
    choice: (prompt) => prompt.options[0],
    need_help: () => needHelp,
  };
  return Object.fromEntries(prompts.map((prompt, index) => [prompt.key, answerFactories[prompt.type](prompt, index)]));
}
