/** Input rules. Each validator returns the message for the user, or null if the input is valid. */
import { getDraftFields, getRuleContext } from './eventDraft';
import { formatCount, formatNumber } from './phrases';
import { createContextSchedule, EMPTY_RULE_MESSAGE } from './ruleForm';
import { foldQuery } from './textFolding';
import { normalizeUrl } from './urls';

const MAX_LENGTHS = { title: 200, location: 300, url: 8000, notes: 10_000, colorName: 30 };

/** Counts code points, so that a character outside the BMP counts once. */
function validateLength(text, maxLength) {
  if (text === null || text.length <= maxLength) return null;
  const excess = text.replace(/[\uDC00-\uDFFF]/g, '').length - maxLength;
  if (excess <= 0) return null;
  return `Too long by ${formatCount(excess, 'character')} (max ${formatNumber(maxLength)}).`;
}

function validateUrl(url) {
  return url === null || normalizeUrl(url) ? null : 'Enter a web address, such as example.com.';
}

function validateRule(draft) {
  const context = getRuleContext(draft);
  return context.rule && !createContextSchedule(context.rule, context) ? EMPTY_RULE_MESSAGE : null;
}

/**
 * Maps each draft field to its message. A missing title and a malformed URL count only if
 * `isSubmitted`, because both are normal while typing.
 */
export function validateDraft(draft, { isSubmitted }) {
  const { title, start, end, location, url, notes } = getDraftFields(draft);
  return {
    title: isSubmitted && !title ? 'Enter a title.' : validateLength(title, MAX_LENGTHS.title),
    end: end < start ? 'The end must not be before the start.' : null,
    rule: validateRule(draft),
    location: validateLength(location, MAX_LENGTHS.location),
    url: validateLength(url, MAX_LENGTHS.url) ?? (isSubmitted ? validateUrl(url) : null),
    notes: validateLength(notes, MAX_LENGTHS.notes),
  };
}

export function validateColorName(name, otherColors) {
  const foldedName = foldQuery(name);
  if (foldedName === '') return 'Enter a name.';
  const duplicate = otherColors.find((color) => foldQuery(color.name) === foldedName);
  if (duplicate) return `There is already a color named “${duplicate.name}”.`;
  return validateLength(name.trim(), MAX_LENGTHS.colorName);
}
