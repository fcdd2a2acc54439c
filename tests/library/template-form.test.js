import { listAddableTypes } from '@/library/prompt-types';
import { convertTemplateToValues, convertValuesToContent, templateSchema } from '@/library/template-form';

import { buildTemplate, OWN_TEMPLATE } from '../support/fixtures/templates';

const VALUES = convertTemplateToValues(OWN_TEMPLATE);

function buildValuesWithOptions(type, optionsText) {
  return { ...VALUES, prompts: [{ key: 'first', type, label: 'Which one?', required: false, optionsText }] };
}

const listNumbers = (count) => Array.from({ length: count }, (_, index) => index).join('\n');

test.each([
  ['choice', ' Yes, often \r\n\r\nNo,\tnever\n', ['Yes, often', 'No, never']],
  ['emotion_tags', 'Calm,Tired; Left out\nSad,', ['Calm', 'Tired', 'Left out', 'Sad']],
])('pasted %s options %j are parsed', (type, optionsText, expectedOptions) => {
  const { prompts } = convertValuesToContent(buildValuesWithOptions(type, optionsText));

  expect(prompts[0].options).toEqual(expectedOptions);
});

test.each([
  ['Yes\n\n', 'Enter at least 2 options.'],
  [listNumbers(31), 'Use 30 options or fewer.'],
  [`Yes\n${'a'.repeat(101)}`, 'Keep each option to 100 characters or fewer.'],
  ['Yes\nNo\n Yes', '“Yes” is listed twice.'],
])('invalid options are refused with the cause (%#)', (optionsText, expectedMessage) => {
  expect(() => templateSchema.validateSync(buildValuesWithOptions('choice', optionsText))).toThrow(expectedMessage);
});

test.each(['0', '121', '2.5', 'ten'])('duration %j is refused', (durationText) => {
  expect(() => templateSchema.validateSync({ ...VALUES, durationText })).toThrow(
    'Enter a whole number of minutes from 1 to 120.',
  );
});

test('a title of 80 emoji is valid', () => {
  expect(templateSchema.isValidSync({ ...VALUES, title: '🌱'.repeat(80) })).toBe(true);
});

test('prompts survive the conversion to form values and back', () => {
  const prompts = [
    { key: 'urge', type: 'choice', label: 'Any urges?', required: true, options: ['Yes, strong', 'No'] },
    { key: 'emotions', type: 'emotion_tags', label: 'Which emotions?', required: false, options: ['Calm', 'Sad'] },
    { key: 'notes', type: 'text', label: 'Anything else?', required: false, options: null },
  ];

  expect(convertValuesToContent(convertTemplateToValues(buildTemplate({ prompts }))).prompts).toEqual(prompts);
});

test('a single-use prompt type cannot be added twice', () => {
  const prompts = [{ type: 'text' }, { type: 'mood_scale' }, { type: 'need_help' }];

  expect(listAddableTypes(prompts)).toEqual(['text', 'choice', 'emotion_tags']);
});
