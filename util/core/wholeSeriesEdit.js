/** Applies the changes made on one occurrence, the source, to every occurrence of its series. */
import {
  createWallTime,
  getMinuteOfDay,
  parseDay,
  parseWallTime,
  shiftIsoText,
  toIsoText,
} from './days';
import { compileEvent } from './expansion';
import {
  applyFieldChanges,
  createDeletedException,
  createModifiedException,
  findException,
  getOccurrenceFields,
  pickContentFields,
} from './overrides';
import { planRuleMove } from './ruleMove';
import { findAlignedStartDay, isScheduleDay } from './schedule';

function countModified(exceptions) {
  return exceptions.filter(({ kind }) => kind === 'modified').length;
}

function getStartMinute(fields) {
  return getMinuteOfDay(parseWallTime(fields.start));
}

function getDuration(fields) {
  return parseWallTime(fields.end) - parseWallTime(fields.start);
}

/** The series takes the source's time of day and duration only where the edit changed them. */
function getSeriesTimes(event, before, after, startDay) {
  const isAllDayToggled = before.allDay !== after.allDay;
  const isTimeChanged = isAllDayToggled || getStartMinute(before) !== getStartMinute(after);
  const isDurationChanged = isAllDayToggled || getDuration(before) !== getDuration(after);
  const allDay = isTimeChanged || isDurationChanged ? after.allDay : event.allDay;
  const isKindChanged = allDay !== event.allDay;

  const startMinute = getStartMinute(isTimeChanged || isKindChanged ? after : event);
  const duration = getDuration(isDurationChanged || isKindChanged ? after : event);
  const start = createWallTime(startDay, startMinute);
  return { allDay, start: toIsoText(start, allDay), end: toIsoText(start + duration, allDay) };
}

function shiftTimes(override, dayShift) {
  if (!override.start) return override;
  return {
    ...override,
    start: shiftIsoText(override.start, dayShift),
    end: shiftIsoText(override.end, dayShift),
  };
}

/** Assigns each of `entries` to the first of its `candidateDays` that is scheduled and free. */
function assignExceptions(series, entries) {
  const { schedule } = compileEvent(series);
  const usedDays = new Set();
  const exceptions = [];
  const dropped = [];
  const isAvailable = (day) =>
    day !== null && schedule !== null && isScheduleDay(schedule, day) && !usedDays.has(day);

  for (const entry of entries) {
    const day = entry.candidateDays.find(isAvailable);
    if (day === undefined) {
      dropped.push(entry);
      continue;
    }
    usedDays.add(day);
    const exception =
      entry.kind === 'deleted'
        ? createDeletedException(series, day)
        : createModifiedException(series, day, shiftTimes(entry.override, day - entry.day));
    if (exception) exceptions.push(exception);
  }
  return { event: { ...series, exceptions }, lostEditCount: countModified(dropped) };
}

/**
 * @returns {{event: import('./records').Event, targetDay: number, lostEditCount: number}}
 *   `targetDay` is the source's new scheduled day. `lostEditCount` counts the modified
 *   occurrences that the resulting series has no day for.
 */
export function editWholeSeries(event, originalStart, changes) {
  const sourceException = findException(event, parseDay(originalStart));
  const otherExceptions = event.exceptions.filter((exception) => exception !== sourceException);
  const before = getOccurrenceFields(event, originalStart);
  const after = applyFieldChanges(before, changes);

  if (!event.rule || changes.rule === null) {
    return {
      event: { ...event, ...after, rule: changes.rule ?? null, exceptions: [] },
      targetDay: parseDay(after.start),
      lostEditCount: countModified(otherExceptions),
    };
  }

  const move = planRuleMove(event, originalStart, parseDay(after.start));
  const { targetDay } = move;
  const rule = changes.rule ?? move.rule;
  const startDay = findAlignedStartDay(rule, targetDay, move.startDay);
  const series = {
    ...event,
    ...pickContentFields(changes),
    ...getSeriesTimes(event, before, after, startDay),
    rule,
    exceptions: [],
  };

  const sourceEntry = {
    kind: sourceException?.kind,
    override: after,
    day: targetDay,
    candidateDays: [targetDay],
  };
  const otherEntries = otherExceptions.map(({ originalStart: start, kind, override = {} }) => {
    const day = parseDay(start);
    // Under a new rule, an exception keeps its date if the series still has that date.
    const candidateDays = changes.rule ? [day, move.mapDay(day)] : [move.mapDay(day)];
    return { kind, override, day, candidateDays };
  });
  return { ...assignExceptions(series, [sourceEntry, ...otherEntries]), targetDay };
}
