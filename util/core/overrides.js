/** The fields of one occurrence in the event's zone, and the exception that stores them. */
import { isDateOnly, parseDay, parseWallTime, toIsoText } from './days';
import { compileEvent, createRuleInstance } from './expansion';

const CONTENT_FIELDS = ['title', 'colorId', 'location', 'url', 'notes'];

/** Returns the defined fields of `source` that are neither times nor series-wide. */
export function pickContentFields(source) {
  const names = CONTENT_FIELDS.filter((name) => source[name] !== undefined);
  return Object.fromEntries(names.map((name) => [name, source[name]]));
}

export function findException(event, day) {
  return event.exceptions.find(({ originalStart }) => parseDay(originalStart) === day);
}

function getRuleTimes(event, day) {
  const { originalStart, end } = createRuleInstance(compileEvent(event), day);
  return { start: originalStart, end: toIsoText(end, event.allDay) };
}

/** @returns {import('./records').EventFields} */
export function getOccurrenceFields(event, originalStart) {
  const { allDay, start, end } = event;
  const fields = { ...pickContentFields(event), allDay, start, end };
  if (!event.rule) return fields;
  const day = parseDay(originalStart);
  return { ...fields, ...getRuleTimes(event, day), ...findException(event, day)?.override };
}

/** Returns `fields` with `changes` applied, and `start` and `end` in the format of `allDay`. */
export function applyFieldChanges(fields, changes) {
  const allDay = changes.allDay ?? fields.allDay;
  const start = parseWallTime(changes.start ?? fields.start);
  const end = Math.max(start, parseWallTime(changes.end ?? fields.end));
  return {
    ...fields,
    ...pickContentFields(changes),
    allDay,
    start: toIsoText(start, allDay),
    end: toIsoText(end, allDay),
  };
}

export function createDeletedException(event, day) {
  return { originalStart: getRuleTimes(event, day).start, kind: 'deleted' };
}

/** Keeps those of `fields` that differ from the series on `day`. Returns null if none does. */
export function createModifiedException(event, day, fields) {
  const ruleTimes = getRuleTimes(event, day);
  const override = Object.fromEntries(
    Object.entries(pickContentFields(fields)).filter(
      ([name, value]) => value !== (event[name] ?? null),
    ),
  );
  if (fields.start && (fields.start !== ruleTimes.start || fields.end !== ruleTimes.end)) {
    override.start = fields.start;
    override.end = fields.end;
    if (isDateOnly(fields.start) !== event.allDay) override.allDay = !event.allDay;
  }
  if (Object.keys(override).length === 0) return null;
  return { originalStart: ruleTimes.start, kind: 'modified', override };
}

/** Replaces the exception on `day`. A null `exception` removes it. */
export function replaceException(event, day, exception) {
  const replaced = findException(event, day);
  const others = event.exceptions.filter((other) => other !== replaced);
  return { ...event, exceptions: exception ? [...others, exception] : others };
}
