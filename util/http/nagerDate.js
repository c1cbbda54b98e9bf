/** The holidayService on Nager.Date. Each call tries API v3, then v4, within one timeout. */
import { isCountry, isHoliday } from '../core/records';

const TIMEOUT_MS = 10_000;

const HTTP_NO_CONTENT = 204;
const HTTP_BAD_REQUEST = 400;
const HTTP_TOO_MANY_REQUESTS = 429;

function toCountry({ countryCode, name }) {
  return { countryCode, name };
}

/** Accepts a row of either API version. */
function toHoliday(row, countryCode) {
  return {
    countryCode,
    date: row.date,
    name: row.name,
    localName: row.localName || row.name,
    global: row.global ?? row.nationalHoliday,
    regions: row.counties ?? row.subdivisionCodes ?? [],
  };
}

/** Resolves to `{status, records}` or `{status, error}`. A network failure has no status. */
async function requestRecords(url, { signal, toRecord, isRecord }) {
  let status;
  try {
    const response = await fetch(url, { signal, headers: { Accept: 'application/json' } });
    status = response.status;
    if (!response.ok) throw new Error(`GET ${url} returned status ${status}`);
    const rows = status === HTTP_NO_CONTENT ? [] : await response.json();
    const records = rows.map(toRecord);
    if (!records.every(isRecord)) throw new TypeError(`GET ${url} returned a malformed record`);
    return { status, records };
  } catch (error) {
    return { status, error };
  }
}

/** Requests `urls` in order until one returns records. Resolves to the result of each attempt. */
async function requestInOrder(urls, parser) {
  const controller = new AbortController();
  let timeoutId;
  // An abort is not sufficient: on Android, expo/fetch never settles an aborted body read.
  const timeout = new Promise((_, reject) => {
    timeoutId = setTimeout(() => {
      reject(new Error(`The holiday request exceeded ${TIMEOUT_MS} ms`));
      controller.abort();
    }, TIMEOUT_MS);
  });

  const attempts = [];
  for (const url of urls) {
    const request = requestRecords(url, { ...parser, signal: controller.signal });
    const attempt = await Promise.race([request, timeout]);
    attempts.push(attempt);
    if (attempt.records) break;
  }
  clearTimeout(timeoutId);
  return attempts;
}

function unwrapRecords(attempts) {
  const { records, error } = attempts[attempts.length - 1];
  if (error) throw error;
  return records;
}

/** The versions cover different years, so a 400 is final only if the other had no outage. */
function isYearOutOfRange(attempts) {
  const isOutage = ({ status }) => !status || status === HTTP_TOO_MANY_REQUESTS || status >= 500;
  return attempts.some(({ status }) => status === HTTP_BAD_REQUEST) && !attempts.some(isOutage);
}

/** A failed call rejects. getHolidays resolves to [] for an uncovered year or country. */
export function createNagerDateService({ baseUrl = 'https://date.nager.at' } = {}) {
  return {
    async listCountries() {
      const attempts = await requestInOrder(
        [`${baseUrl}/api/v3/AvailableCountries`, `${baseUrl}/api/v4/Countries/Available`],
        { toRecord: toCountry, isRecord: isCountry },
      );
      const countries = unwrapRecords(attempts);
      if (countries.length === 0) throw new Error('The country list response is empty');
      return countries;
    },

    async getHolidays(countryCode, year) {
      const code = encodeURIComponent(countryCode);
      const attempts = await requestInOrder(
        [
          `${baseUrl}/api/v3/PublicHolidays/${year}/${code}`,
          `${baseUrl}/api/v4/Holidays/${code}/${year}`,
        ],
        { toRecord: (row) => toHoliday(row, countryCode), isRecord: isHoliday },
      );
      const hasFailed = attempts.every(({ error }) => error);
      return hasFailed && isYearOutOfRange(attempts) ? [] : unwrapRecords(attempts);
    },
  };
}
