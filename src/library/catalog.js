import { i18n } from '@/i18n';
import { containsSearchWords, joinDetails } from '@/utils/text';

export const CATEGORIES = ['emotion_tracking', 'open_journal', 'thought_reframing', 'gratitude', 'alliance', 'other'];
export const MODALITIES = ['CBT', 'DBT', 'ACT', 'general'];
export const EMPTY_FILTERS = { searchText: '', category: null, modalities: [] };

const RECENT_TEMPLATE_LIMIT = 5;

export const getCategoryLabel = (category) => i18n.t(`library.categories.${category}`);

export const getModalityLabel = (modality) => i18n.t(`library.modalities.${modality}`);

/** `CBT · 10 min` */
export function describeTemplate({ modality, durationMinutes }) {
  return joinDetails(
    getModalityLabel(modality),
    durationMinutes && i18n.t('library.duration', { minutes: durationMinutes }),
  );
}

/** Groups the `templates` that match `filters`, each once: recently sent, the practitioner's own, then built-in. */
export function buildLibrarySections(templates, filters) {
  const matches = templates.filter((template) => matchesFilters(template, filters));
  const recentTemplates = matches
    .filter(({ lastSentAt }) => lastSentAt)
    .sort((first, second) => Date.parse(second.lastSentAt) - Date.parse(first.lastSentAt))
    .slice(0, RECENT_TEMPLATE_LIMIT);
  const otherTemplates = matches.filter((template) => !recentTemplates.includes(template));

  return [
    { title: i18n.t('library.sections.recent'), items: recentTemplates },
    { title: i18n.t('library.sections.own'), items: otherTemplates.filter(({ isOwn }) => isOwn) },
    { title: i18n.t('library.sections.builtIn'), items: otherTemplates.filter(({ isOwn }) => !isOwn) },
  ];
}

function matchesFilters({ title, purpose, measure, category, modality }, filters) {
  // `measure` is the title without its hyphen, so "phq9" finds PHQ-9.
  const searchableText = [title, purpose, measure, getCategoryLabel(category), getModalityLabel(modality)].join(' ');

  return (
    (!filters.category || filters.category === category) &&
    (filters.modalities.length === 0 || filters.modalities.includes(modality)) &&
    containsSearchWords(searchableText, filters.searchText)
  );
}
