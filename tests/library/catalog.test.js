import { buildLibrarySections, EMPTY_FILTERS } from '@/library/catalog';

import { buildTemplate, EXPOSURE_LOG, GRATITUDE_JOURNAL, OWN_TEMPLATE, PHQ_9 } from '../support/fixtures/templates';

function listTitlesBySection(templates, filters = EMPTY_FILTERS) {
  return buildLibrarySections(templates, filters).map(({ items }) => items.map(({ title }) => title));
}

test('recently sent templates come first, newest first, and appear only there', () => {
  const templates = [
    { ...GRATITUDE_JOURNAL, lastSentAt: '2027-01-10T10:00:00Z' },
    { ...EXPOSURE_LOG, lastSentAt: '2027-01-12T10:00:00Z' },
    PHQ_9,
    OWN_TEMPLATE,
  ];

  expect(listTitlesBySection(templates)).toEqual([['Exposure log', 'Gratitude journal'], ['Evening walk'], ['PHQ-9']]);
});

test('the sixth most recently sent template stays in its own section', () => {
  const templates = [1, 2, 3, 4, 5, 6].map((day) =>
    buildTemplate({ title: `Day ${day}`, lastSentAt: `2027-01-0${day}T10:00:00Z` }),
  );

  expect(listTitlesBySection(templates)).toEqual([['Day 6', 'Day 5', 'Day 4', 'Day 3', 'Day 2'], [], ['Day 1']]);
});

test.each([
  [{ searchText: '  GRATITUDE ' }, ['Gratitude journal']],
  [{ searchText: 'prediction' }, ['Exposure log']],
  [{ searchText: 'phq9' }, ['PHQ-9']],
  [{ category: 'other' }, ['Exposure log', 'PHQ-9']],
  [{ modalities: ['CBT', 'ACT'] }, ['Evening walk', 'Exposure log']],
  [{ category: 'other', modalities: ['general'] }, ['PHQ-9']],
])('filters %j match %j', (filters, expectedTitles) => {
  const templates = [GRATITUDE_JOURNAL, EXPOSURE_LOG, PHQ_9, OWN_TEMPLATE];

  expect(listTitlesBySection(templates, { ...EMPTY_FILTERS, ...filters }).flat()).toEqual(expectedTitles);
});
