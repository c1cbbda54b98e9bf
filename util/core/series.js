/** Edits and deletions in the scopes 'this', 'following' and 'all'. */
import { assignAttachments } from './attachments';
import { parseDay, shiftIsoText, toIsoDate } from './days';
import { compileEvent } from './expansion';
import { findNearestOriginalStart, hasOccurrences } from './occurrences';
import {
  applyFieldChanges,
  createDeletedException,
  createModifiedException,
  getOccurrenceFields,
  replaceException,
} from './overrides';
import { listScheduleDays } from './schedule';
import { editWholeSeries } from './wholeSeriesEdit';

function resolveScope(event, day, scope) {
  if (!event.rule) return 'all';
  const isFirstOccurrence = day === compileEvent(event).schedule.firstDay;
  return scope === 'following' && isFirstOccurrence ? 'all' : scope;
}

function sliceSeriesBefore(event, day) {
  const { count, ...rule } = event.rule;
  return {
    ...event,
    rule: { ...rule, until: toIsoDate(day - 1) },
    exceptions: event.exceptions.filter(({ originalStart }) => parseDay(originalStart) < day),
  };
}

function sliceSeriesFrom(event, day) {
  const { schedule } = compileEvent(event);
  const rule = { ...event.rule };
  if (rule.count) rule.count = listScheduleDays(schedule, day, schedule.lastDay).length;
  const dayShift = day - parseDay(event.start);
  return {
    ...event,
    start: shiftIsoText(event.start, dayShift),
    end: shiftIsoText(event.end, dayShift),
    rule,
    exceptions: event.exceptions.filter(({ originalStart }) => parseDay(originalStart) >= day),
  };
}

function editOccurrence(event, originalStart, changes) {
  if (changes.rule !== undefined) {
    throw new RangeError("changes.rule is not allowed with scope 'this'");
  }
  const day = parseDay(originalStart);
  const fields = applyFieldChanges(getOccurrenceFields(event, originalStart), changes);
  const exception = createModifiedException(event, day, fields);
  return { event: replaceException(event, day, exception), targetDay: day, lostEditCount: 0 };
}

function editFollowing(event, { originalStart, changes, newId, now }) {
  const day = parseDay(originalStart);
  const createdAt = new Date(now).toISOString();
  const tail = { ...sliceSeriesFrom(event, day), id: newId(), createdAt };
  // A count that the edit left unchanged is the total of both halves.
  const keepsCount = event.rule.count && changes.rule?.count === event.rule.count;
  const tailChanges = keepsCount
    ? { ...changes, rule: { ...changes.rule, count: tail.rule.count } }
    : changes;
  return {
    ...editWholeSeries(tail, originalStart, tailChanges),
    head: sliceSeriesBefore(event, day),
  };
}

function editInScope(event, edit) {
  const { originalStart, scope, changes } = edit;
  switch (resolveScope(event, parseDay(originalStart), scope)) {
    case 'this':
      return editOccurrence(event, originalStart, changes);
    case 'following':
      return editFollowing(event, edit);
    case 'all':
      return editWholeSeries(event, originalStart, changes);
    default:
      throw new RangeError(`Unsupported scope: ${scope}`);
  }
}

function finalizeEvents(events, now) {
  const updatedAt = new Date(now).toISOString();
  return events.filter(hasOccurrences).map((event) => ({ ...event, updatedAt }));
}

/**
 * Like editSeries, and also returns `lostEditCount` (modified occurrences that the edit drops)
 * and `target` (the edited occurrence afterwards; null if the edit leaves it no series).
 */
export function planSeriesEdit(event, edit) {
  const { head, event: edited, targetDay, lostEditCount } = editInScope(event, edit);
  const attachments = edit.changes.attachments ?? event.attachments;
  const result = attachments ? assignAttachments(edited, attachments) : edited;
  const originalStart = findNearestOriginalStart(result, targetDay);
  return {
    events: finalizeEvents(head ? [head, result] : [result], edit.now),
    target: originalStart && { eventId: result.id, originalStart },
    lostEditCount,
  };
}

/**
 * Returns the events that replace `event`.
 *
 * @param {import('./records').Event} event
 * @param {object} edit
 * @param {string} edit.originalStart
 * @param {'this'|'following'|'all'} edit.scope
 * @param {object} edit.changes The fields changed on that occurrence, times in the event's zone.
 * @param {() => string} edit.newId
 * @param {number} edit.now Epoch milliseconds.
 */
export function editSeries(event, edit) {
  return planSeriesEdit(event, edit).events;
}

/** Returns the events that replace `event`: none if no occurrence remains. */
export function deleteFromSeries(event, { originalStart, scope, now }) {
  const day = parseDay(originalStart);
  switch (resolveScope(event, day, scope)) {
    case 'this':
      return finalizeEvents(
        [replaceException(event, day, createDeletedException(event, day))],
        now,
      );
    case 'following':
      return finalizeEvents([sliceSeriesBefore(event, day)], now);
    case 'all':
      return [];
    default:
      throw new RangeError(`Unsupported scope: ${scope}`);
  }
}
