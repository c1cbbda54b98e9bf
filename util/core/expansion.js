/**
 * Compiles an event to numbers once, and builds its occurrences for a viewer's zone.
 *
 * @typedef {object} Instance One occurrence in the event's own zone.
 * @property {import('./records').EventFields} fields Its text fields and `allDay`.
 * @property {string} originalStart
 * @property {number} start Wall time.
 * @property {number} end Wall time.
 *
 * @typedef {object} Occurrence
 * @property {string} eventId
 * @property {string} originalStart
 * @property {string} title
 * @property {string} start In the viewer's zone.
 * @property {string} end In the viewer's zone.
 * @property {boolean} allDay
 * @property {string} colorId
 * @property {?string} location
 * @property {?string} url
 * @property {?string} notes
 * @property {boolean} isRecurring
 * @property {number} firstDay First covered day in the viewer's zone.
 * @property {number} lastDay Last covered day in the viewer's zone.
 * @property {number} startInstant
 * @property {number} endInstant Exclusive.
 */
import {
  createWallTime,
  getDay,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  parseDay,
  parseWallTime,
  toIsoText,
} from './days';
import { memoize } from './memoize';
import { createSchedule, findScheduleDay, isScheduleDay } from './schedule';
import { getZoneRules } from './zones';

function createFixedInstance(fields, originalStart) {
  return {
    fields,
    originalStart,
    start: parseWallTime(fields.start),
    end: parseWallTime(fields.end),
  };
}

function compileOneOff(event) {
  const fixedInstances = [createFixedInstance(event, event.start)];
  return { event, zoneRules: getZoneRules(event.timeZone), schedule: null, fixedInstances };
}

function compileSeries(event) {
  const start = parseWallTime(event.start);
  const end = parseWallTime(event.end);
  const schedule = createSchedule(event.rule, getDay(start));
  const compiled = {
    event,
    zoneRules: getZoneRules(event.timeZone),
    schedule,
    fixedInstances: [],
    exceptionDays: new Set(),
    startMinute: getMinuteOfDay(start),
    durationMinutes: end - start,
    durationDays: getDay(end) - getDay(start),
  };
  for (const { originalStart, kind, override } of event.exceptions) {
    const day = parseDay(originalStart);
    compiled.exceptionDays.add(day);
    if (kind === 'deleted' || !schedule || !isScheduleDay(schedule, day)) continue;
    const fields = { ...event, ...override };
    compiled.fixedInstances.push(
      override.start
        ? createFixedInstance(fields, originalStart)
        : { ...createRuleInstance(compiled, day), fields },
    );
  }
  return compiled;
}

/**
 * `fixedInstances` holds what no rule computes: a one-off event, or the modified occurrences of a
 * series. `schedule` is null for a one-off event.
 */
export const compileEvent = memoize(
  (event) => (event.rule ? compileSeries(event) : compileOneOff(event)),
  new WeakMap(),
);

/** Returns the unmodified instance of a compiled series on the scheduled `day`. */
export function createRuleInstance({ event, startMinute, durationMinutes }, day) {
  const start = createWallTime(day, startMinute);
  return {
    fields: event,
    originalStart: toIsoText(start, event.allDay),
    start,
    end: start + durationMinutes,
  };
}

/** Returns the nearest scheduled day without an exception from `day` in `direction`, or null. */
export function findRuleDay({ schedule, exceptionDays }, day, direction) {
  let ruleDay = schedule && findScheduleDay(schedule, day, direction);
  while (ruleDay !== null && exceptionDays.has(ruleDay)) {
    ruleDay = findScheduleDay(schedule, ruleDay + direction, direction);
  }
  return ruleDay;
}

/**
 * @param {object} viewerRules The result of getZoneRules for the viewer's zone.
 * @returns {Occurrence}
 */
export function createOccurrence({ event, zoneRules }, instance, viewerRules) {
  const { title, allDay, colorId, location, url, notes } = instance.fields;
  let { start, end } = instance;
  let lastWallTime = end;
  let startInstant, endInstant;
  if (allDay) {
    startInstant = viewerRules.toInstant(start);
    endInstant = viewerRules.toInstant(end + MINUTES_PER_DAY);
  } else {
    startInstant = zoneRules.toInstant(start);
    endInstant = Math.max(startInstant, zoneRules.toInstant(end));
    start = startInstant + viewerRules.getOffset(startInstant);
    end = endInstant + viewerRules.getOffset(endInstant);
    lastWallTime = Math.max(start, endInstant - 1 + viewerRules.getOffset(endInstant - 1));
  }
  return {
    eventId: event.id,
    originalStart: instance.originalStart,
    title,
    start: toIsoText(start, allDay),
    end: toIsoText(end, allDay),
    allDay,
    colorId,
    location,
    url,
    notes,
    isRecurring: Boolean(event.rule),
    firstDay: getDay(start),
    lastDay: getDay(lastWallTime),
    startInstant,
    endInstant,
  };
}
