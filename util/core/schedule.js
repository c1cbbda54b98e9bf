/**
 * The days that a recurrence rule selects.
 *
 * A cycle is the unbounded sequence of a rule's days. `getDay(index)` returns a day, or null for
 * a skipped month; `findIndex(day)` returns the lowest index that is not before `day`. Both take
 * constant time, so the age of a series does not affect a query.
 *
 * A schedule is a cycle bounded by `firstDay` and `lastDay`.
 */
import {
  findDayInMonth,
  floorMod,
  getDayOfMonth,
  getMonth,
  getWeekStartDay,
  parseDay,
} from './days';

// Keeps every occurrence within the four-digit years of the stored format.
const MAX_DAY = parseDay('9000-01-01');

// A cycle that skips this many consecutive entries skips all: leap years repeat every 400 years.
const MAX_SKIPPED_ENTRIES = 400;

function createDayCycle(anchorDay, periodDays, dayOffsets) {
  const size = dayOffsets.length;
  return {
    canSkip: false,
    getDay(index) {
      const period = Math.floor(index / size);
      return anchorDay + period * periodDays + dayOffsets[index - period * size];
    },
    findIndex(day) {
      const period = Math.floor((day - anchorDay) / periodDays);
      const dayOffset = day - anchorDay - period * periodDays;
      let position = 0;
      while (position < size && dayOffsets[position] < dayOffset) position++;
      return period * size + position;
    },
  };
}

function createMonthCycle(anchorMonth, periodMonths, dayOfMonth) {
  return {
    canSkip: dayOfMonth > 28,
    getDay: (index) => findDayInMonth(anchorMonth + index * periodMonths, dayOfMonth),
    findIndex(day) {
      const earliestMonth = getMonth(day) + (getDayOfMonth(day) > dayOfMonth ? 1 : 0);
      return Math.ceil((earliestMonth - anchorMonth) / periodMonths);
    },
  };
}

function createCycle({ freq, interval, byWeekday, byMonthDay, weekStart }, anchorDay) {
  switch (freq) {
    case 'daily':
      return createDayCycle(anchorDay, interval, [0]);
    case 'weekly': {
      const dayOffsets = byWeekday.map((weekday) => floorMod(weekday - weekStart, 7));
      dayOffsets.sort((a, b) => a - b);
      return createDayCycle(getWeekStartDay(anchorDay, weekStart), interval * 7, dayOffsets);
    }
    case 'monthly':
      return createMonthCycle(
        getMonth(anchorDay),
        interval,
        byMonthDay ?? getDayOfMonth(anchorDay),
      );
    case 'yearly':
      return createMonthCycle(getMonth(anchorDay), interval * 12, getDayOfMonth(anchorDay));
    default:
      throw new RangeError(`Unsupported rule.freq: ${freq}`);
  }
}

/** Returns the cycle's nearest day from `day` (inclusive) in `direction` (1 or -1), or null. */
function findCycleDay(cycle, day, direction) {
  const startIndex = direction > 0 ? cycle.findIndex(day) : cycle.findIndex(day + 1) - 1;
  for (let step = 0; step < MAX_SKIPPED_ENTRIES; step++) {
    const cycleDay = cycle.getDay(startIndex + step * direction);
    if (cycleDay !== null) return cycleDay;
  }
  return null;
}

function findLastDay(cycle, firstDay, { until, count }) {
  if (until) return findCycleDay(cycle, parseDay(until), -1);
  if (!count) return MAX_DAY;
  if (!cycle.canSkip) return cycle.getDay(cycle.findIndex(firstDay) + count - 1);
  const days = listScheduleDays({ cycle, firstDay, lastDay: MAX_DAY }, firstDay, MAX_DAY, count);
  return days[days.length - 1];
}

/** Returns null if `rule` selects no day on or after `startDay`. */
export function createSchedule(rule, startDay) {
  if (rule.freq === 'weekly' && rule.byWeekday.length === 0) return null;
  const cycle = createCycle(rule, startDay);
  const firstDay = findCycleDay(cycle, startDay, 1);
  if (firstDay === null) return null;
  const lastDay = findLastDay(cycle, firstDay, rule);
  return lastDay >= firstDay ? { cycle, firstDay, lastDay } : null;
}

/** Returns the first start day from `earliestDay` that keeps `rule` in phase with `anchorDay`. */
export function findAlignedStartDay(rule, anchorDay, earliestDay) {
  return findCycleDay(createCycle(rule, anchorDay), earliestDay, 1) ?? anchorDay;
}

/** Returns the nearest scheduled day from `day` (inclusive) in `direction` (1 or -1), or null. */
export function findScheduleDay({ cycle, firstDay, lastDay }, day, direction) {
  const clampedDay = direction > 0 ? Math.max(day, firstDay) : Math.min(day, lastDay);
  const cycleDay = findCycleDay(cycle, clampedDay, direction);
  return cycleDay >= firstDay && cycleDay <= lastDay ? cycleDay : null;
}

export function isScheduleDay(schedule, day) {
  return findScheduleDay(schedule, day, 1) === day;
}

/** Returns the first `limit` scheduled days in the inclusive range. */
export function listScheduleDays({ cycle, firstDay, lastDay }, fromDay, toDay, limit = Infinity) {
  const days = [];
  const startDay = Math.max(fromDay, firstDay);
  const endDay = Math.min(toDay, lastDay);
  if (startDay > endDay) return days;
  const endIndex = cycle.findIndex(endDay + 1);
  for (let index = cycle.findIndex(startDay); index < endIndex && days.length < limit; index++) {
    const day = cycle.getDay(index);
    if (day !== null) days.push(day);
  }
  return days;
}
