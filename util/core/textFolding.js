/**
 * Case- and accent-insensitive text comparison.
 *
 * Text is folded per cluster (a base character with its marks, or a run of whitespace), so a
 * match in the folded text maps back to the original. Marks that form a distinct letter, as in
 * й, が and Indic vowel signs, are kept.
 */
import { memoize } from './memoize';

// Half-width voicing marks and Hangul vowel and final jamo compose with the preceding character.
const CLUSTER_PATTERN = /\s+|\S[\p{M}\uFF9E\uFF9F\u1160-\u11FF]*/gu;
const NON_ASCII_PATTERN = /[^ -~\t\r\n]/;
const ACCENTED_LETTER_PATTERN = /([a-z\u00DF-\u024F\u0370-\u03FF])[\u0300-\u036F]+/g;
// Hebrew and Arabic vowel points, and variation selectors.
const OPTIONAL_MARK_PATTERN = /[\u0591-\u05BD\u05C1-\u05C2\u064B-\u065F\uFE00-\uFE0F]/g;
// Soft hyphen, Arabic tatweel, zero-width space and directional marks.
const INVISIBLE_PATTERN = /[\u00AD\u0640\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;

// Characters that Unicode decomposition leaves unchanged.
// prettier-ignore
const REPLACEMENTS = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i', ŋ: 'n',
  ŧ: 't', ĸ: 'k', ə: 'e', ς: 'σ', ё: 'е',
  '‘': "'", '’': "'", '‚': "'", 'ʼ': "'", 'ʻ': "'", '′': "'", '“': '"', '”': '"', '„': '"',
  '‐': '-', '‒': '-', '–': '-', '—': '-', '−': '-',
};

const foldCluster = memoize((cluster) => {
  if (cluster.trim() === '') return ' ';
  const stripped = cluster
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTED_LETTER_PATTERN, '$1')
    .replace(OPTIONAL_MARK_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFC');
  return Array.from(stripped, (character) => REPLACEMENTS[character] ?? character).join('');
});

/** The result contains no line break: every run of whitespace folds to one space. */
export function foldText(text) {
  return NON_ASCII_PATTERN.test(text)
    ? text.replace(CLUSTER_PATTERN, foldCluster)
    : text.toLowerCase().replace(/\s+/g, ' ');
}

export function foldQuery(query) {
  return foldText(query).trim();
}

const getSortKey = memoize(foldText);

/** Alphabetical order that is the same on every device. */
export function compareText(a, b) {
  if (a === b) return 0;
  const keyA = getSortKey(a);
  const keyB = getSortKey(b);
  if (keyA === keyB) return 0;
  return keyA < keyB ? -1 : 1;
}

/** Returns the indices in `text` of the first match of `query` (`end` exclusive), or null. */
export function findMatchRange(text, query) {
  const foldedQuery = foldQuery(query);
  const foldedStart = foldText(text).indexOf(foldedQuery);
  if (foldedQuery === '' || foldedStart < 0) return null;

  let start = 0;
  let end = 0;
  let foldedLength = 0;
  for (const cluster of text.match(CLUSTER_PATTERN)) {
    if (foldedLength >= foldedStart + foldedQuery.length) break;
    if (foldedLength <= foldedStart) start = end;
    end += cluster.length;
    foldedLength += foldCluster(cluster).length;
  }
  return { start, end };
}
