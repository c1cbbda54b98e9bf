/** Parsers for times and numbers as people type them. */
import { foldQuery } from './textFolding';

const TIME_PATTERN = /^(\d{1,2})(?: ?[:.,h ]? ?(\d{2}))? ?(?:([ap])\.? ?(?:m\.?)?|h)?$/;

// Arabic-Indic and Persian digits; the low four bits of each code point are its value.
const EASTERN_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

function normalizeInput(text) {
  return foldQuery(text).replace(EASTERN_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) % 16);
}

/** Returns `{minuteOfDay}` or `{error}`. Without AM or PM the hour is on the 24-hour clock. */
export function parseTimeInput(text) {
  const match = TIME_PATTERN.exec(normalizeInput(text));
  if (!match) return { error: 'Type a time such as 9:30, 21:30 or 9pm.' };

  const [, hourText, minuteText = '0', meridiem] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (minute > 59) return { error: 'Minutes go from 00 to 59.' };
  if (!meridiem) {
    return hour > 23 ? { error: 'Hours go from 0 to 23.' } : { minuteOfDay: hour * 60 + minute };
  }
  if (hour < 1 || hour > 12) return { error: 'With AM or PM, hours go from 1 to 12.' };
  return { minuteOfDay: ((hour % 12) + (meridiem === 'p' ? 12 : 0)) * 60 + minute };
}

/** Returns null unless `text` is an integer in the inclusive range. */
export function parseIntegerInput(text, { min, max }) {
  const digits = normalizeInput(text);
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max ? value : null;
}
