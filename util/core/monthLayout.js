/** Assigns holiday names, event bars and overflow markers to the lanes of a grid week. */
import { getMonthStartDay, getWeekStartDay } from './days';
import { isMultiDay } from './daySource';

export const GRID_WEEK_COUNT = 6;
const MAX_BARS_PER_CELL = 3;

// CJK and full-width characters are about two Latin characters wide.
const WIDE_CHARACTER_PATTERN = /[\u2E80-\uD7AF\uFF01-\uFF60]/g;

export function getGridRange(month, weekStart) {
  const fromDay = getWeekStartDay(getMonthStartDay(month), weekStart);
  return { fromDay, toDay: fromDay + GRID_WEEK_COUNT * 7 - 1 };
}

function createCell({ day, holidays, occurrences }) {
  const holidayLabel = [...new Set(holidays.map(({ localName }) => localName))].join(', ');
  return {
    day,
    occurrences,
    holidayLabel,
    holidayLaneCount: 0,
    usedLanes: new Set(),
    hiddenCount: occurrences.length,
  };
}

function countBars(cell) {
  return cell.occurrences.length - cell.hiddenCount;
}

function addHolidayLane(cell) {
  cell.usedLanes.add(cell.holidayLaneCount);
  cell.holidayLaneCount++;
}

function canWrapHoliday(cell, { laneCount, charactersPerLine }) {
  const labelWidth = cell.holidayLabel.replace(WIDE_CHARACTER_PATTERN, '__').length;
  // The extra lane is for the overflow marker.
  const eventLaneCount = Math.min(cell.occurrences.length, MAX_BARS_PER_CELL + 1);
  return labelWidth > charactersPerLine && eventLaneCount + 2 <= laneCount;
}

/** Reserves the first lane that is free in all of `cells`. Returns null if there is none. */
function reserveLane(cells, laneCount) {
  if (cells.some((cell) => countBars(cell) === MAX_BARS_PER_CELL)) return null;
  for (let lane = 0; lane < laneCount; lane++) {
    if (cells.some((cell) => cell.usedLanes.has(lane))) continue;
    for (const cell of cells) {
      cell.usedLanes.add(lane);
      cell.hiddenCount--;
    }
    return lane;
  }
  return null;
}

function assignLanes(days, capacity, { wrapsHolidays }) {
  const { laneCount } = capacity;
  const cells = days.map(createCell);
  const bars = [];

  function addBar(occurrence, column) {
    const spannedCells = cells.slice(column, occurrence.lastDay - days[0].day + 1);
    const lane = reserveLane(spannedCells, laneCount);
    if (lane === null) return;
    bars.push({
      occurrence,
      column,
      columnCount: spannedCells.length,
      lane,
      continuesBefore: occurrence.firstDay < days[0].day,
      continuesAfter: occurrence.lastDay > days[6].day,
    });
  }

  for (const cell of cells) {
    // In a one-lane cell an event takes priority; the day number's color still marks the holiday.
    const requiredLaneCount = cell.occurrences.length > 0 ? 2 : 1;
    if (cell.holidayLabel && laneCount >= requiredLaneCount) addHolidayLane(cell);
    if (wrapsHolidays && canWrapHoliday(cell, capacity)) addHolidayLane(cell);
  }
  // Multi-day bars go first, because each needs the same lane in several cells.
  cells.forEach((cell, column) => {
    for (const occurrence of cell.occurrences.filter(isMultiDay)) {
      if (column === 0 || occurrence.firstDay === cell.day) addBar(occurrence, column);
    }
  });
  cells.forEach((cell, column) => {
    const singleDay = cell.occurrences.filter((occurrence) => !isMultiDay(occurrence));
    for (const occurrence of singleDay.slice(0, MAX_BARS_PER_CELL)) addBar(occurrence, column);
  });

  return {
    bars,
    cells: cells.map(({ usedLanes, ...cell }) => {
      const nextLane = Math.max(-1, ...usedLanes) + 1;
      return { ...cell, overflowLane: nextLane < laneCount ? nextLane : null };
    }),
  };
}

/**
 * Returns `bars` and `cells`. A cell's `overflowLane` is the lane under its last bar, or null if
 * the cell is full and the overflow marker belongs beside the day number.
 *
 * @param {import('./daySource').DayContent[]} days The seven days of the week.
 * @param {{laneCount: number, charactersPerLine: number}} capacity What fits in one cell.
 */
export function layOutWeek(days, capacity) {
  const unwrapped = assignLanes(days, capacity, { wrapsHolidays: false });
  if (days.every(({ holidays }) => holidays.length === 0)) return unwrapped;
  // Wrapping pushes multi-day bars down in other cells too, where it must not hide an event.
  const wrapped = assignLanes(days, capacity, { wrapsHolidays: true });
  return wrapped.bars.length < unwrapped.bars.length ? unwrapped : wrapped;
}

export function layOutMonth(days, capacity) {
  return Array.from({ length: GRID_WEEK_COUNT }, (_, weekIndex) =>
    layOutWeek(days.slice(weekIndex * 7, weekIndex * 7 + 7), capacity),
  );
}
