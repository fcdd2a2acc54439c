const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’]/g;
// Latin letters that Unicode does not decompose into a base letter and a mark.
const BASE_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };
const DETAIL_SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00a0';
const TITLE_PATTERN = /^(dr|mr|mrs|ms|mx|prof)\.?$/i;

export function countCodePoints(text) {
  return [...text].length;
}

/** The server refuses control characters in single-line text, and pasted text can contain tabs. */
export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

function splitName(name) {
  const words = name.trim().split(/\s+/);

  return words.length > 1 && TITLE_PATTERN.test(words[0]) ? words.slice(1) : words;
}

export function getFirstName(name) {
  return splitName(name)[0];
}

export function getInitials(name) {
  const words = splitName(name);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;

  return outerWords
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

function foldText(text) {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .toLowerCase()
    .replace(/[øłđıßæœ]/g, (letter) => BASE_LETTERS[letter]);
}

/** Whether `text` contains every word of `searchText`, ignoring case, accents and apostrophes. */
export function containsSearchWords(text, searchText) {
  const foldedText = foldText(text);

  return foldText(searchText)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}

/** Joins the non-empty `parts` of a one-line summary. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** Replaces the spaces in each detail of `summary` that has at most `maxLength` characters with no-break spaces. */
export function keepDetailsUnbroken(summary, maxLength) {
  return summary
    .split(DETAIL_SEPARATOR)
    .map((detail) => (detail.length <= maxLength ? detail.replaceAll(' ', NO_BREAK_SPACE) : detail))
    .join(`${NO_BREAK_SPACE}· `);
}

/** Joins the non-empty `parts` of a label for screen readers. */
export function joinPhrases(...parts) {
  return parts.filter(Boolean).join(', ');
}
