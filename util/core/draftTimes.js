/** The dates and times of an event draft. Each setter returns a new draft. */
import {
  createWallTime,
  getDay,
  getDayOfMonth,
  getMinuteOfDay,
  getWeekday,
  MINUTES_PER_DAY,
} from './days';
import { getZoneRules } from './zones';

/** The end date that the editor displays. For an all-day draft it is the last covered day. */
export function getEndDay({ allDay, start, end }) {
  return getDay(allDay && end !== start ? end - 1 : end);
}

/** True if the draft's times mean other instants in `zone` than in the draft's own zone. */
export function isClockDifferent({ allDay, start, end, timeZone }, zone) {
  const isDifferent = (time) =>
    getZoneRules(timeZone).toInstant(time) !== getZoneRules(zone).toInstant(time);
  return !allDay && [start, end].some(isDifferent);
}

function alignRule(rule, day) {
  if (rule?.freq === 'weekly') return { ...rule, byWeekday: [getWeekday(day)] };
  if (rule?.freq === 'monthly') return { ...rule, byMonthDay: getDayOfMonth(day) };
  return rule;
}

function moveStart(draft, start) {
  return { ...draft, start, end: draft.end + start - draft.start };
}

export function setStartDay(draft, day) {
  const moved = moveStart(draft, createWallTime(day, getMinuteOfDay(draft.start)));
  return draft.ruleFollowsStart ? { ...moved, rule: alignRule(draft.rule, day) } : moved;
}

export function setStartMinute(draft, minuteOfDay) {
  return moveStart(draft, createWallTime(getDay(draft.start), minuteOfDay));
}

export function setEndDay(draft, day) {
  const endMinute = getMinuteOfDay(draft.end);
  const isExclusiveMidnight = draft.allDay && endMinute === 0;
  const end = createWallTime(isExclusiveMidnight ? day + 1 : day, endMinute);
  return { ...draft, end, isEndDayExplicit: true };
}

/** Unless the user chose a later end date, the end is the first such time from the start on. */
export function setEndMinute(draft, minuteOfDay) {
  const { start, end, isEndDayExplicit } = draft;
  const keepsEndDay =
    getDay(end) !== getDay(start) && (isEndDayExplicit || end - start >= MINUTES_PER_DAY);
  if (keepsEndDay) return { ...draft, end: createWallTime(getDay(end), minuteOfDay) };

  const endDay = getDay(start) + (minuteOfDay < getMinuteOfDay(start) ? 1 : 0);
  return { ...draft, end: createWallTime(endDay, minuteOfDay), isEndDayExplicit: false };
}
