/** Storage error codes, and the messages that users see for storage faults. */
import { formatList } from './phrases';

export const NEWER_FORMAT = 'NEWER_FORMAT';
export const VALUE_TOO_LARGE = 'VALUE_TOO_LARGE';

const TABLE_LABELS = {
  events: 'events',
  colors: 'colors',
  settings: 'settings',
  holidayCountries: 'holiday calendars',
  holidays: 'holiday calendars',
  countryList: 'holiday calendars',
};

export function createStorageError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** Returns null if there is no `error`. */
export function describeWriteError(error) {
  if (!error) return null;
  return error.code === VALUE_TOO_LARGE
    ? 'This series holds too much text to save. Shorten the notes, or save with “This and following”.'
    : 'Couldn’t save the change. Your phone’s storage may be full. Free some space and try again.';
}

export function describeDamage(damagedTables) {
  const labels = new Set(damagedTables.map((table) => TABLE_LABELS[table] ?? 'data'));
  return `Some saved ${formatList([...labels])} couldn’t be read. Nothing was erased, and everything else is here.`;
}
