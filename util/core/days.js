/**
 * Zone-free date arithmetic. The core uses these units:
 *
 * - day: days since 1970-01-01
 * - month: months since 1970-01
 * - wall time: minutes since 1970-01-01T00:00 on a wall clock, with no zone
 * - instant: minutes since 1970-01-01T00:00 UTC
 */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { memoize } from './memoize';

dayjs.extend(utc);

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;
export const MS_PER_DAY = MS_PER_MINUTE * MINUTES_PER_DAY;

const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;

/** Returns a remainder in [0, divisor), also for a negative `dividend`. */
export function floorMod(dividend, divisor) {
  return ((dividend % divisor) + divisor) % divisor;
}

export function isDateOnly(isoText) {
  return isoText.length === ISO_DATE_LENGTH;
}

/** Parses 'YYYY-MM-DD' or 'YYYY-MM-DDTHH:mm'. */
export function parseWallTime(isoText) {
  return Date.parse(isDateOnly(isoText) ? isoText : `${isoText}Z`) / MS_PER_MINUTE;
}

export function parseDay(isoText) {
  return getDay(parseWallTime(isoText));
}

export function getDay(wallTime) {
  return Math.floor(wallTime / MINUTES_PER_DAY);
}

export function getMinuteOfDay(wallTime) {
  return floorMod(wallTime, MINUTES_PER_DAY);
}

export function createWallTime(day, minuteOfDay) {
  return day * MINUTES_PER_DAY + minuteOfDay;
}

export function toDayjs(day) {
  return dayjs.utc(day * MS_PER_DAY);
}

export const toIsoDate = memoize((day) => new Date(day * MS_PER_DAY).toISOString().slice(0, 10));

const toIsoTimeSuffix = memoize((minuteOfDay) =>
  new Date(minuteOfDay * MS_PER_MINUTE).toISOString().slice(10, 16),
);

/** Returns 'YYYY-MM-DD' if `allDay`, otherwise 'YYYY-MM-DDTHH:mm'. */
export function toIsoText(wallTime, allDay) {
  const day = getDay(wallTime);
  return allDay
    ? toIsoDate(day)
    : toIsoDate(day) + toIsoTimeSuffix(wallTime - day * MINUTES_PER_DAY);
}

export function shiftIsoText(isoText, dayShift) {
  return toIsoDate(parseDay(isoText) + dayShift) + isoText.slice(ISO_DATE_LENGTH);
}

/** Returns 0 for Sunday through 6 for Saturday. Day 0 is a Thursday. */
export function getWeekday(day) {
  return floorMod(day + 4, 7);
}

export function getWeekStartDay(day, weekStart) {
  return day - floorMod(getWeekday(day) - weekStart, 7);
}

export function listWeekdays(weekStart) {
  return Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7);
}

export function createMonth(year, monthOfYear) {
  return (year - 1970) * 12 + monthOfYear;
}

export const getMonth = memoize((day) => {
  const date = new Date(day * MS_PER_DAY);
  return createMonth(date.getUTCFullYear(), date.getUTCMonth());
});

export function getMonthStartDay(month) {
  return Date.UTC(1970, month) / MS_PER_DAY;
}

export function getMonthEndDay(month) {
  return getMonthStartDay(month + 1) - 1;
}

export function getDayOfMonth(day) {
  return day - getMonthStartDay(getMonth(day)) + 1;
}

/** Returns null if `month` has fewer than `dayOfMonth` days. */
export function findDayInMonth(month, dayOfMonth) {
  const day = getMonthStartDay(month) + dayOfMonth - 1;
  return day <= getMonthEndDay(month) ? day : null;
}

export function getYear(day) {
  return 1970 + Math.floor(getMonth(day) / 12);
}

export function addMonths(day, monthCount) {
  return toDayjs(day).add(monthCount, 'month').valueOf() / MS_PER_DAY;
}
