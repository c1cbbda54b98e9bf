/**
 * The shapes of stored records, and the predicates that check them after JSON parsing.
 * Records are immutable: every change creates a new object.
 *
 * @typedef {object} EventFields The fields that one occurrence can override.
 * @property {string} title
 * @property {boolean} allDay
 * @property {string} start 'YYYY-MM-DD' if allDay, otherwise wall-clock 'YYYY-MM-DDTHH:mm'.
 * @property {string} end Inclusive if allDay, otherwise exclusive.
 * @property {string} colorId
 * @property {?string} location
 * @property {?string} url
 * @property {?string} notes
 *
 * @typedef {object} SeriesFields
 * @property {string} id
 * @property {string} timeZone IANA zone of `start` and `end`.
 * @property {?Rule} rule
 * @property {Exception[]} exceptions
 * @property {Attachment[]} attachments
 * @property {string} createdAt ISO instant.
 * @property {string} updatedAt ISO instant.
 *
 * @typedef {EventFields & SeriesFields} Event
 *
 * @typedef {object} Rule
 * @property {'daily'|'weekly'|'monthly'|'yearly'} freq
 * @property {number} interval
 * @property {number[]} byWeekday 0 is Sunday. Empty unless weekly.
 * @property {number} [byMonthDay] Monthly only.
 * @property {number} weekStart The weekday (0 to 6) at which `interval` counts a new week.
 * @property {string} [until] Inclusive date. Excludes `count`.
 * @property {number} [count]
 *
 * @typedef {object} Exception
 * @property {string} originalStart The start that the rule gives the occurrence.
 * @property {'deleted'|'modified'} kind
 * @property {Partial<EventFields>} [override] Differing fields only; `start` and `end` together.
 *
 * @typedef {object} Attachment
 * @property {string} id Identifies the file, which several events may share.
 * @property {string} eventId
 * @property {string} fileName
 * @property {string} mimeType
 * @property {number} sizeBytes
 * @property {string} localPath Relative to app storage.
 * @property {'image'|'file'} kind
 *
 * @typedef {{id: string, name: string, hex: string, sortOrder: number}} Color
 *
 * @typedef {{defaultView: 'grid'|'list', weekStart: 0|1, theme: 'system'|'light'|'dark'}} Settings
 *
 * @typedef {{countryCode: string, name: string}} Country
 *
 * @typedef {Country & {visible: boolean, region: ?string}} HolidayCountry
 *
 * @typedef {{countries: Country[], lastFetched: string}} CountryList
 *
 * @typedef {object} Holiday
 * @property {string} countryCode
 * @property {string} date
 * @property {string} localName
 * @property {string} name
 * @property {boolean} global
 * @property {string[]} regions ISO 3166-2 codes.
 *
 * @typedef {{countryCode: string, year: number, holidays: Holiday[], lastFetched: string}} HolidayYear
 */
import { isSupportedZone } from './zoneOffsets';

const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const DATE_TIME_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d$/;
const ATTACHMENT_PATH_PATTERN = /^attachments\/[\w-]+(\.\w+)?$/;

const isString = (value) => typeof value === 'string';
const isBoolean = (value) => typeof value === 'boolean';
const isAbsent = (value) => value === null || value === undefined;
const isOptionalString = (value) => isAbsent(value) || isString(value);
const matchesPattern = (value, pattern) => isString(value) && pattern.test(value);
const isTimestamp = (value) => isString(value) && !Number.isNaN(Date.parse(value));
const isIntegerIn = (value, min, max) => Number.isInteger(value) && value >= min && value <= max;
const isWeekday = (value) => isIntegerIn(value, 0, 6);
const isArrayOf = (value, isItem) => Array.isArray(value) && value.every(isItem);

function hasEventFields({ title, allDay, start, end, colorId, location, url, notes }) {
  const timePattern = allDay ? DATE_PATTERN : DATE_TIME_PATTERN;
  return (
    isString(title) &&
    isBoolean(allDay) &&
    matchesPattern(start, timePattern) &&
    matchesPattern(end, timePattern) &&
    isString(colorId) &&
    isOptionalString(location) &&
    isOptionalString(url) &&
    isOptionalString(notes)
  );
}

function isRule({ freq, interval, byWeekday, byMonthDay, weekStart, until, count }) {
  return (
    ['daily', 'weekly', 'monthly', 'yearly'].includes(freq) &&
    isIntegerIn(interval, 1, 52) &&
    isArrayOf(byWeekday, isWeekday) &&
    (freq !== 'weekly' || byWeekday.length > 0) &&
    isWeekday(weekStart) &&
    (isAbsent(byMonthDay) || isIntegerIn(byMonthDay, 1, 31)) &&
    (isAbsent(until) || matchesPattern(until, DATE_PATTERN)) &&
    (isAbsent(count) || isIntegerIn(count, 1, Infinity))
  );
}

function isException(value, event) {
  return (
    matchesPattern(value?.originalStart, event.allDay ? DATE_PATTERN : DATE_TIME_PATTERN) &&
    (value.kind === 'deleted' ||
      (value.kind === 'modified' &&
        Boolean(value.override) &&
        hasEventFields({ ...event, ...value.override })))
  );
}

export function isAttachmentPath(value) {
  return matchesPattern(value, ATTACHMENT_PATH_PATTERN);
}

function isAttachment(value) {
  return (
    isString(value?.id) &&
    isString(value.fileName) &&
    isString(value.mimeType) &&
    Number.isInteger(value.sizeBytes) &&
    isAttachmentPath(value.localPath)
  );
}

export function isEvent(value) {
  return (
    isString(value?.id) &&
    hasEventFields(value) &&
    isString(value.timeZone) &&
    isSupportedZone(value.timeZone) &&
    (isAbsent(value.rule) || isRule(value.rule)) &&
    isArrayOf(value.exceptions, (exception) => isException(exception, value)) &&
    isArrayOf(value.attachments, isAttachment)
  );
}

export function isColor(value) {
  return (
    isString(value?.id) &&
    isString(value.name) &&
    matchesPattern(value.hex, /^#[0-9a-f]{6}$/i) &&
    Number.isInteger(value.sortOrder)
  );
}

export function isSettings(value) {
  return (
    ['grid', 'list'].includes(value?.defaultView) &&
    [0, 1].includes(value.weekStart) &&
    ['system', 'light', 'dark'].includes(value.theme)
  );
}

export function isCountry(value) {
  return matchesPattern(value?.countryCode, /^[A-Z]{2}$/) && isString(value.name);
}

export function isHolidayCountry(value) {
  return isCountry(value) && isBoolean(value.visible) && isOptionalString(value.region);
}

export function isCountryList(value) {
  return isArrayOf(value?.countries, isCountry) && isTimestamp(value.lastFetched);
}

export function isHoliday(value) {
  return (
    isCountry(value) &&
    matchesPattern(value.date, DATE_PATTERN) &&
    isString(value.localName) &&
    isBoolean(value.global) &&
    isArrayOf(value.regions, isString)
  );
}

export function isHolidayYear(value) {
  return (
    isString(value?.countryCode) &&
    Number.isInteger(value.year) &&
    isArrayOf(value.holidays, isHoliday) &&
    isTimestamp(value.lastFetched)
  );
}
