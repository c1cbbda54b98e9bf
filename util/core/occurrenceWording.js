import { formatZone } from './dateFormat';
import { getDay, getMinuteOfDay, parseDay, parseWallTime } from './days';
import { isMultiDay } from './daySource';
import { toWallTime } from './zones';

export function formatIsoTime(isoText, dateFormat) {
  return dateFormat.formatTime(getMinuteOfDay(parseWallTime(isoText)));
}

/**
 * Describes the part of `occurrence` that falls on `day`: `times` holds the one or two lines of
 * a row's time column, and `progress` the position within a multi-day event.
 */
export function describeOccurrenceOnDay(occurrence, day, dateFormat) {
  const { allDay, start, end, firstDay, lastDay } = occurrence;
  const progress = isMultiDay(occurrence)
    ? `Day ${day - firstDay + 1} of ${lastDay - firstDay + 1}`
    : null;
  if (allDay || (day > firstDay && day < lastDay)) return { times: ['All day'], progress };

  const startTime = formatIsoTime(start, dateFormat);
  const endTime = formatIsoTime(end, dateFormat);
  if (day > firstDay) return { times: [`until\n${endTime}`], progress };
  return { times: day < lastDay || start === end ? [startTime] : [startTime, endTime], progress };
}

/** Returns the date line and the time line of the event detail. */
export function describeOccurrenceTime(occurrence, dateFormat) {
  const { allDay, start, end, firstDay, lastDay } = occurrence;
  const { formatFullDate, formatFieldDate } = dateFormat;
  if (allDay) {
    return isMultiDay(occurrence)
      ? [
          `${formatFieldDate(firstDay)} – ${formatFieldDate(lastDay)}`,
          `All day · ${lastDay - firstDay + 1} days`,
        ]
      : [formatFullDate(firstDay), 'All day'];
  }

  const startTime = formatIsoTime(start, dateFormat);
  const endTime = formatIsoTime(end, dateFormat);
  if (start === end) return [formatFullDate(firstDay), startTime];
  const endText = isMultiDay(occurrence)
    ? `${formatFieldDate(parseDay(end))}, ${endTime}`
    : endTime;
  return [formatFullDate(firstDay), `${startTime} – ${endText}`];
}

/** Returns the times in the event's own zone, or null if they equal the viewer's. */
export function describeEventZoneTime(occurrence, timeZone, dateFormat) {
  if (occurrence.allDay) return null;
  const start = toWallTime(occurrence.startInstant, timeZone);
  const end = toWallTime(occurrence.endInstant, timeZone);
  if (start === parseWallTime(occurrence.start) && end === parseWallTime(occurrence.end)) {
    return null;
  }

  function formatWallTime(wallTime, impliedDay) {
    const time = dateFormat.formatTime(getMinuteOfDay(wallTime));
    const day = getDay(wallTime);
    return day === impliedDay ? time : `${dateFormat.formatShortDate(day)}, ${time}`;
  }
  const startText = formatWallTime(start, occurrence.firstDay);
  const range = start === end ? startText : `${startText} – ${formatWallTime(end, getDay(start))}`;
  return `${range} ${formatZone(timeZone)}`;
}
