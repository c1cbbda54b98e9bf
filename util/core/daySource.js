/**
 * The content of calendar days, as the grid, the list and the Day sheet read it.
 *
 * @typedef {object} DayContent
 * @property {number} day
 * @property {object[]} holidays
 * @property {import('./expansion').Occurrence[]} occurrences All-day and multi-day ones first.
 */
import { toIsoDate } from './days';
import { countEmptyDays, occurrencesBetween } from './occurrences';

export function isMultiDay({ firstDay, lastDay }) {
  return lastDay > firstDay;
}

export function isAllDayOrMultiDay(occurrence) {
  return occurrence.allDay || isMultiDay(occurrence);
}

export function getOccurrenceKey({ eventId, originalStart }) {
  return `${eventId}/${originalStart}`;
}

export function createDaySource({ events, holidaysByDay, zone }) {
  return {
    /** @returns {DayContent[]} One entry for each day of the inclusive range. */
    listDays(fromDay, toDay) {
      const days = Array.from({ length: toDay - fromDay + 1 }, (_, index) => ({
        day: fromDay + index,
        holidays: holidaysByDay.get(fromDay + index) ?? [],
        occurrences: [],
      }));
      function addOccurrence(occurrence) {
        const lastDay = Math.min(occurrence.lastDay, toDay);
        for (let day = Math.max(occurrence.firstDay, fromDay); day <= lastDay; day++) {
          days[day - fromDay].occurrences.push(occurrence);
        }
      }

      const range = { from: toIsoDate(fromDay), to: toIsoDate(toDay), zone };
      const occurrences = occurrencesBetween(events, range);
      occurrences.filter(isAllDayOrMultiDay).forEach(addOccurrence);
      occurrences.filter((occurrence) => !isAllDayOrMultiDay(occurrence)).forEach(addOccurrence);
      return days;
    },

    /** Like countEmptyDays in occurrences.js, with holidays counted as content. */
    countEmptyDays(day, direction) {
      const holidayDistances = [...holidaysByDay.keys()]
        .map((holidayDay) => direction * (holidayDay - day))
        .filter((distance) => distance >= 0);
      return Math.min(countEmptyDays(events, day, direction), ...holidayDistances);
    },
  };
}
