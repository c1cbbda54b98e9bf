import { getDay, parseDay, toIsoDate } from './days';
import { compileEvent, createOccurrence, createRuleInstance, findRuleDay } from './expansion';
import { listScheduleDays } from './schedule';
import { compareText } from './textFolding';
import { getZoneRules, ZONE_MARGIN_DAYS } from './zones';

const MAX_OCCURRENCES_PER_EVENT = 1000;

export function compareOccurrences(a, b) {
  return (
    a.startInstant - b.startInstant ||
    b.allDay - a.allDay ||
    compareText(a.title, b.title) ||
    a.endInstant - b.endInstant
  );
}

/** Returns the instances that can cover a day of the range in some zone. */
function listInstances(compiled, fromDay, toDay) {
  const { schedule, fixedInstances, exceptionDays, durationDays } = compiled;
  const minDay = fromDay - ZONE_MARGIN_DAYS;
  const maxDay = toDay + ZONE_MARGIN_DAYS;
  const instances = fixedInstances.filter(
    ({ start, end }) => getDay(start) <= maxDay && getDay(end) >= minDay,
  );
  if (!schedule) return instances;

  // Exception days and days in the zone margin do not count toward the cap.
  const limit = MAX_OCCURRENCES_PER_EVENT + exceptionDays.size + 2 * ZONE_MARGIN_DAYS + 1;
  for (const day of listScheduleDays(schedule, minDay - durationDays, maxDay, limit)) {
    if (!exceptionDays.has(day)) instances.push(createRuleInstance(compiled, day));
  }
  return instances;
}

function expandEvent(event, fromDay, toDay, viewerRules) {
  const compiled = compileEvent(event);
  const occurrences = [];
  for (const instance of listInstances(compiled, fromDay, toDay)) {
    const occurrence = createOccurrence(compiled, instance, viewerRules);
    if (occurrence.firstDay <= toDay && occurrence.lastDay >= fromDay) occurrences.push(occurrence);
  }
  return occurrences.length > MAX_OCCURRENCES_PER_EVENT
    ? occurrences.sort(compareOccurrences).slice(0, MAX_OCCURRENCES_PER_EVENT)
    : occurrences;
}

/**
 * Returns, in time order, the occurrences that cover a day of the inclusive range in `zone`.
 *
 * @param {import('./records').Event[]} events
 * @param {{from: string, to: string, zone: string}} range `from` and `to` are 'YYYY-MM-DD'.
 * @returns {import('./expansion').Occurrence[]}
 */
export function occurrencesBetween(events, { from, to, zone }) {
  const fromDay = parseDay(from);
  const toDay = parseDay(to);
  // ISO text sorts chronologically, so distant one-off events are rejected without parsing.
  const minEnd = toIsoDate(fromDay - ZONE_MARGIN_DAYS);
  const maxStart = toIsoDate(toDay + ZONE_MARGIN_DAYS + 1);
  const viewerRules = getZoneRules(zone);
  const occurrences = [];
  for (const event of events) {
    if (event.rule || (event.end >= minEnd && event.start < maxStart)) {
      occurrences.push(...expandEvent(event, fromDay, toDay, viewerRules));
    }
  }
  return occurrences.sort(compareOccurrences);
}

function findInstance(compiled, originalStart) {
  const fixed = compiled.fixedInstances.find((item) => item.originalStart === originalStart);
  if (fixed) return fixed;
  const day = parseDay(originalStart);
  return findRuleDay(compiled, day, 1) === day ? createRuleInstance(compiled, day) : null;
}

/** Returns null if `event` has no occurrence at `originalStart`. */
export function findOccurrence(event, originalStart, zone) {
  const compiled = compileEvent(event);
  const instance = findInstance(compiled, originalStart);
  return instance && createOccurrence(compiled, instance, getZoneRules(zone));
}

/**
 * Returns the originalStart of the occurrence scheduled on `day`, else of the next, else of the
 * previous. Returns null if `event` has no occurrence at all.
 */
export function findNearestOriginalStart(event, day) {
  const compiled = compileEvent(event);
  const { fixedInstances } = compiled;
  const ruleDay = findRuleDay(compiled, day, 1) ?? findRuleDay(compiled, day, -1);
  const instance =
    fixedInstances.find(({ originalStart }) => parseDay(originalStart) === day) ??
    (ruleDay === null ? fixedInstances[0] : createRuleInstance(compiled, ruleDay));
  return instance?.originalStart ?? null;
}

export function hasOccurrences(event) {
  return findNearestOriginalStart(event, parseDay(event.start)) !== null;
}

/**
 * Returns a lower bound, valid in every zone, on the number of consecutive days without an
 * occurrence from `day` in `direction` (1 or -1). Returns Infinity if no occurrence is left.
 */
export function countEmptyDays(events, day, direction) {
  let emptyDayCount = Infinity;

  function includeSpan(startDay, endDay) {
    const nearDistance = direction > 0 ? startDay - day : day - endDay;
    const farDistance = direction > 0 ? endDay - day : day - startDay;
    if (farDistance < -ZONE_MARGIN_DAYS) return;
    emptyDayCount = Math.min(emptyDayCount, Math.max(0, nearDistance - ZONE_MARGIN_DAYS));
  }

  for (const event of events) {
    const compiled = compileEvent(event);
    for (const { start, end } of compiled.fixedInstances) includeSpan(getDay(start), getDay(end));
    if (!compiled.schedule) continue;
    const searchDay =
      direction > 0 ? day - ZONE_MARGIN_DAYS - compiled.durationDays : day + ZONE_MARGIN_DAYS;
    const ruleDay = findRuleDay(compiled, searchDay, direction);
    if (ruleDay !== null) includeSpan(ruleDay, ruleDay + compiled.durationDays);
  }
  return emptyDayCount;
}
