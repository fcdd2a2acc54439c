import { containsSearchWords, countCodePoints, getFirstName, getInitials, keepDetailsUnbroken } from '@/utils/text';

test.each([
  ['Tomás Ferreira', 'TOMAS'],
  ['Tomas Ferreira', 'tomás'],
  ['Søren Łukasz', 'lukasz soren'],
  ['Aisha O’Brien', "o'brien "],
  ['测试', '测'],
])('%s matches the search %s', (text, searchText) => {
  expect(containsSearchWords(text, searchText)).toBe(true);
});

test('a search needs every word to match', () => {
  expect(containsSearchWords('Maya Okafor', 'maya reyes')).toBe(false);
});

test.each([
  ['Maya Okafor', 'MO'],
  ['Dr. Ana de la Cruz', 'AC'],
  ['maya', 'M'],
  ['𠮷田 太郎', '𠮷太'],
])('the initials of %s are %s', (name, initials) => {
  expect(getInitials(name)).toBe(initials);
});

test('a title is not a first name', () => {
  expect(getFirstName('Dr. Ana Cruz')).toBe('Ana');
});

test('an emoji counts as one code point', () => {
  expect(countCodePoints('🙂🙂')).toBe(2);
});

test('a summary can break only after a separator or inside a long detail', () => {
  expect(keepDetailsUnbroken('From Maya Okafor · 3 KB', 10)).toBe('From Maya Okafor\u00a0· 3\u00a0KB');
});
