/**
 * The rows of the endless list: a sliding window over 60-day pages that skips empty pages.
 * Page 0 starts at `anchorDay`, the day at which the list opens.
 *
 * @typedef {object} AgendaRow
 * @property {string} key
 * @property {'start'|'month'|'holiday'|'event'|'emptyDay'|'emptyMonth'} type
 * @property {number} day
 * @property {boolean} [isFirstOfDay]
 * @property {boolean} [isLastOfDay]
 * @property {object} [holiday]
 * @property {import('./expansion').Occurrence} [occurrence]
 */
import { getMonth, getMonthEndDay, getMonthStartDay } from './days';
import { getOccurrenceKey } from './daySource';

export const PAGE_DAYS = 60;

// Rows loaded beyond the days that can be at the top of the screen; more than a tablet displays.
const MIN_BUFFER_ROW_COUNT = 40;

/** @returns {AgendaRow[]} The holidays of a day, then its occurrences. */
export function createDayRows({ day, holidays, occurrences }) {
  const holidayRows = holidays.map((holiday) => ({
    key: holiday.key,
    type: 'holiday',
    day,
    holiday,
  }));
  const eventRows = occurrences.map((occurrence) => ({
    key: `${day}/${getOccurrenceKey(occurrence)}`,
    type: 'event',
    day,
    occurrence,
  }));
  return holidayRows.concat(eventRows);
}

function createSection(content, today) {
  const rows = createDayRows(content);
  if (rows.length === 0) {
    if (content.day !== today) return rows;
    rows.push({ key: `${today}/empty`, type: 'emptyDay', day: today });
  }
  rows[0].isFirstOfDay = true;
  rows[rows.length - 1].isLastOfDay = true;
  return rows;
}

/** The key changes when earlier rows arrive, so the list does not anchor its position to this row. */
function createStartRow(day) {
  return { key: `start/${day}`, type: 'start', day };
}

function insertMonthLabels(rows) {
  const labelledRows = [];
  let monthEndDay = -Infinity;
  for (const row of rows) {
    if (row.day > monthEndDay) {
      const month = getMonth(row.day);
      monthEndDay = getMonthEndDay(month);
      labelledRows.push({ key: `month/${month}`, type: 'month', day: getMonthStartDay(month) });
    }
    labelledRows.push(row);
  }
  return labelledRows;
}

/** Returns the page whose first day is nearest to `day`. */
export function getCenterPage(anchorDay, day) {
  return Math.round((day - anchorDay) / PAGE_DAYS);
}

/** Returns the first row from `anchorDay` on, or the last row of its month if none follows there. */
export function findAnchorIndex(rows, anchorDay) {
  const monthEndDay = getMonthEndDay(getMonth(anchorDay));
  const index = rows.findIndex(
    ({ type, day }) => type !== 'start' && day >= anchorDay && day <= monthEndDay,
  );
  return index >= 0 ? index : rows.findLastIndex(({ day }) => day < anchorDay);
}

export function createAgenda(daySource, { anchorDay, today }) {
  const getPageStartDay = (page) => anchorDay + page * PAGE_DAYS;
  let cachedPages = new Map();

  function createRows(fromDay, toDay) {
    return daySource.listDays(fromDay, toDay).flatMap((content) => createSection(content, today));
  }

  function isAnchorMonthEmpty(rowsFromAnchor) {
    const month = getMonth(anchorDay);
    const hasLaterRow = rowsFromAnchor[0]?.day <= getMonthEndDay(month);
    return !hasLaterRow && createRows(getMonthStartDay(month), anchorDay).length === 0;
  }

  function createPageRows(page) {
    const rows = createRows(getPageStartDay(page), getPageStartDay(page + 1) - 1);
    // A list that opens on an empty month needs a row in that month to stay there.
    if (page === 0 && isAnchorMonthEmpty(rows)) {
      rows.unshift({ key: 'emptyMonth', type: 'emptyMonth', day: anchorDay });
    }
    return rows;
  }

  /** Returns the nearest page beyond `page` that may have rows, or null if none has. */
  function findNextPage(page, direction) {
    const day = direction > 0 ? getPageStartDay(page + 1) : getPageStartDay(page) - 1;
    const todayDistance = direction * (today - day);
    const distance = Math.min(
      daySource.countEmptyDays(day, direction),
      todayDistance >= 0 ? todayDistance : Infinity,
    );
    if (distance === Infinity) return null;
    return Math.floor((day + direction * distance - anchorDay) / PAGE_DAYS);
  }

  function loadPages(centerPage, direction) {
    const centerDay = getPageStartDay(centerPage);
    const isBufferRow = ({ day }) => direction * (day - centerDay) > PAGE_DAYS / 2;
    const entries = [];
    let bufferRowCount = 0;
    let page = direction > 0 ? centerPage : centerPage - 1;
    while (page !== null && bufferRowCount < MIN_BUFFER_ROW_COUNT) {
      const rows = cachedPages.get(page) ?? createPageRows(page);
      entries.push([page, rows]);
      bufferRowCount += rows.filter(isBufferRow).length;
      page = rows.length > 0 ? page + direction : findNextPage(page, direction);
    }
    return { entries, isExhausted: page === null };
  }

  return {
    /** Returns the rows around `centerPage`, and whether they include the last row. */
    getWindow(centerPage) {
      const earlier = loadPages(centerPage, -1);
      const later = loadPages(centerPage, 1);
      cachedPages = new Map([...earlier.entries.reverse(), ...later.entries]);
      const rows = insertMonthLabels([].concat(...cachedPages.values()));
      if (earlier.isExhausted) rows.unshift(createStartRow(rows[0].day));
      return { rows, hasEnd: later.isExhausted };
    },
  };
}
