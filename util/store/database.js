/**
 * The versioned storage format. Each key holds records as JSON Lines, so one damaged line costs
 * one record. Damaged lines are written back unchanged whenever their key is written.
 */
import { memoize } from '../core/memoize';
import {
  isAttachmentPath,
  isColor,
  isCountryList,
  isEvent,
  isHolidayCountry,
  isHolidayYear,
  isSettings,
} from '../core/records';
import { createStorageError, NEWER_FORMAT, VALUE_TOO_LARGE } from '../core/storageErrors';
import { openAtomicStorage } from './atomicStorage';

const FORMAT_VERSION = 1;

// Android cannot read a row over 2 MB, and a UTF-16 code unit takes up to 3 bytes of UTF-8.
const MAX_VALUE_LENGTH = 650_000;

// Keyed by the first path segment of a storage key.
const RECORD_PREDICATES = {
  version: Number.isInteger,
  settings: isSettings,
  colors: isColor,
  events: isEvent,
  orphanCandidates: isAttachmentPath,
  holidayCountries: isHolidayCountry,
  holidays: isHolidayYear,
  countryList: isCountryList,
};

const getTableName = (key) => key.split('/')[0];

export const measureRecord = memoize((record) => JSON.stringify(record).length, new WeakMap());

function parseLine(line, isRecord) {
  try {
    const record = JSON.parse(line);
    return isRecord(record) ? record : null;
  } catch {
    return null;
  }
}

function parseValue(value, isRecord) {
  const records = [];
  const damagedLines = [];
  for (const line of (value ?? '').split('\n').filter(Boolean)) {
    const record = parseLine(line, isRecord);
    if (record === null) damagedLines.push(line);
    else records.push(record);
  }
  return { records, damagedLines };
}

/** Rejects, having written nothing, if reading fails or the data has a newer format. */
export async function openDatabase(storage, reportError) {
  const atomicStorage = await openAtomicStorage(storage, reportError);
  const contents = new Map();
  const damagedTables = new Set();
  for (const [key, value] of atomicStorage.values) {
    const isRecord = RECORD_PREDICATES[getTableName(key)];
    if (!isRecord) continue;
    const content = parseValue(value, isRecord);
    contents.set(key, content);
    if (content.damagedLines.length > 0 || !value) damagedTables.add(getTableName(key));
  }

  const readRecords = (key) => contents.get(key)?.records ?? [];
  const readDamagedLines = (key) => contents.get(key)?.damagedLines ?? [];
  const listKeys = (table) => [...contents.keys()].filter((key) => getTableName(key) === table);

  // The result keeps its identity until the table is written, so other writes re-render nothing.
  const tableCache = new Map();
  const readTable = memoize((table) => [].concat(...listKeys(table).map(readRecords)), tableCache);

  const [storedVersion] = readRecords('version');
  if (storedVersion > FORMAT_VERSION) {
    throw createStorageError(NEWER_FORMAT, `Format ${storedVersion} exceeds ${FORMAT_VERSION}`);
  }

  function serializeEntry([key, records]) {
    const lines = [...readDamagedLines(key), ...records.map((record) => JSON.stringify(record))];
    const value = lines.join('\n');
    if (value.length > MAX_VALUE_LENGTH) {
      throw createStorageError(VALUE_TOO_LARGE, `Length of ${key} exceeds ${MAX_VALUE_LENGTH}`);
    }
    return [key, value];
  }

  /** Atomically replaces the records of each key in `recordsByKey`. Call within runExclusive. */
  async function writeRecords(recordsByKey) {
    const entries = Object.entries(recordsByKey);
    const serializedEntries = entries.map(serializeEntry);
    if (!atomicStorage.values.has('version')) {
      await atomicStorage.write([['version', String(FORMAT_VERSION)]]);
    }
    await atomicStorage.write(serializedEntries);
    for (const [key, records] of entries) {
      contents.set(key, { records, damagedLines: readDamagedLines(key) });
      tableCache.delete(getTableName(key));
    }
  }

  let lastTask = Promise.resolve();

  /** Serializes read-modify-write tasks, so that each sees the result of the previous one. */
  function runExclusive(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(reportError);
    return result;
  }

  return {
    damagedTables: [...damagedTables],
    listKeys,
    readRecords,
    readDamagedLines,
    readTable,
    writeRecords,
    runExclusive,
  };
}
