export function buildTemplate(overrides) {
  return {
    id: 'template-gratitude',
    version: 1,
    title: 'Gratitude journal',
    category: 'gratitude',
    modality: 'general',
    purpose: 'Notice what there is to be thankful for.',
    durationMinutes: 5,
    introduceInSession: false,
    instructions: null,
    source: 'Emmons and McCullough (2003)',
    measure: null,
    isOwn: false,
    lastSentAt: null,
    prompts: [
      { key: 'grateful_for', type: 'text', label: 'What are you grateful for?', required: true, options: null },
      { key: 'mood', type: 'mood_scale', label: 'How is your mood?', required: false, options: null },
    ],
    ...overrides,
  };
}

export const GRATITUDE_JOURNAL = buildTemplate();

export const EXPOSURE_LOG = buildTemplate({
  id: 'template-exposure',
  title: 'Exposure log',
  category: 'other',
  modality: 'CBT',
  purpose: 'Compare a prediction with the outcome.',
  introduceInSession: true,
});

export const PHQ_9 = buildTemplate({
  id: 'template-phq9',
  title: 'PHQ-9',
  category: 'other',
  purpose: 'Measure depressive symptoms.',
  measure: 'phq9',
  instructions: 'Over the last 2 weeks, how often have you been bothered?',
});

export const OWN_TEMPLATE = buildTemplate({
  id: 'template-own',
  title: 'Evening walk',
  category: 'open_journal',
  modality: 'ACT',
  purpose: '',
  source: null,
  isOwn: true,
});
