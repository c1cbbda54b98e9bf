import { findMatchRange } from './textFolding';

const MAX_PREFIX_LENGTH = 14;
const MAX_SUFFIX_LENGTH = 120;

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}

function shortenPrefix(prefix) {
  const characters = Array.from(prefix);
  if (characters.length <= MAX_PREFIX_LENGTH + '… '.length) return prefix;
  const tail = characters.slice(-MAX_PREFIX_LENGTH).join('');
  return `… ${tail.replace(/^\S* /, '')}`;
}

/**
 * Splits `text` around the first match of `query`, shortened so that the match is visible on one
 * line. Returns null if `text` does not match.
 */
export function createSnippet(text, query) {
  const range = findMatchRange(text, query);
  if (!range) return null;
  return {
    prefix: shortenPrefix(collapseWhitespace(text.slice(0, range.start))),
    match: collapseWhitespace(text.slice(range.start, range.end)),
    suffix: collapseWhitespace(text.slice(range.end)).slice(0, MAX_SUFFIX_LENGTH),
  };
}
