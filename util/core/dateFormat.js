import { getDay, getMonthStartDay, getYear, toDayjs } from './days';
import { memoize } from './memoize';
import { joinParts } from './phrases';
import { getWallTimeAt } from './zones';

// Day 3, 1970-01-04, is a Sunday.
const SUNDAY = 3;

export const formatWeekday = memoize((weekday) => toDayjs(SUNDAY + weekday).format('dddd'));

export function formatShortWeekday(weekday) {
  return formatWeekday(weekday).slice(0, 3);
}

export function formatMonth(month) {
  return toDayjs(getMonthStartDay(month)).format('MMMM YYYY');
}

export function formatShortMonthName(month) {
  return toDayjs(getMonthStartDay(month)).format('MMM');
}

/** Returns 'Yesterday', 'Today' or 'Tomorrow', or undefined for any other day. */
export function getRelativeDayName(day, today) {
  return ['Yesterday', 'Today', 'Tomorrow'][day - today + 1];
}

/** Example: 'America/New_York' gives 'New York time'. */
export function formatZone(zone) {
  return `${zone.split('/').pop().replace(/_/g, ' ')} time`;
}

/** Example: '1 h 30 min'. Returns '' unless `minutes` is positive. */
export function formatDuration(minutes) {
  const hours = Math.floor(minutes / 60);
  return joinParts([hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`], ' ');
}

/** Returns formatters for the device's clock and date order. */
export function createDateFormat({ uses24HourClock, isDayFirst }) {
  const createFormatter = (dayFirstPattern, monthFirstPattern) =>
    memoize((day) => toDayjs(day).format(isDayFirst ? dayFirstPattern : monthFirstPattern));
  const formatShortDate = createFormatter('D MMM', 'MMM D');
  const formatShortDateWithYear = createFormatter('D MMM YYYY', 'MMM D, YYYY');
  const formatLongDate = createFormatter('dddd, D MMMM', 'dddd, MMMM D');
  const formatFullDate = createFormatter('dddd, D MMMM YYYY', 'dddd, MMMM D, YYYY');

  return {
    uses24HourClock,
    formatShortDate,
    formatShortDateWithYear,
    formatFullDate,
    formatDayAndMonth: createFormatter('D MMMM', 'MMMM D'),
    formatFieldDate: createFormatter('ddd, D MMM YYYY', 'ddd, MMM D, YYYY'),
    /** Includes the year only if it differs from that of `referenceDay`. */
    formatShortDateNear: (day, referenceDay) =>
      getYear(day) === getYear(referenceDay) ? formatShortDate(day) : formatShortDateWithYear(day),
    /** Includes the year only if it differs from that of `referenceDay`. */
    formatLongDateNear: (day, referenceDay) =>
      getYear(day) === getYear(referenceDay) ? formatLongDate(day) : formatFullDate(day),
    formatTime: memoize((minuteOfDay) =>
      toDayjs(0)
        .add(minuteOfDay, 'minute')
        .format(uses24HourClock ? 'HH:mm' : 'h:mm A'),
    ),
  };
}

/** Examples: 'today', '3 days ago', '2 Apr'. */
export function formatElapsedDays(epochMs, { today, zone, dateFormat }) {
  const day = getDay(getWallTimeAt(epochMs, zone));
  const relativeName = getRelativeDayName(day, today);
  if (relativeName) return relativeName.toLowerCase();
  const isWithinWeek = day < today && today - day < 7;
  return isWithinWeek ? `${today - day} days ago` : dateFormat.formatShortDateNear(day, today);
}
