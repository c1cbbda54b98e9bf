/**
 * Moves a rule so that the occurrence on `sourceDay` falls on `targetDay`.
 *
 * @typedef {object} RuleMove
 * @property {import('./records').Rule} rule
 * @property {number} startDay
 * @property {number} targetDay The new scheduled day of the moved occurrence.
 * @property {(day: number) => ?number} mapDay Old scheduled day to new; null if that date does not exist.
 */
import {
  findDayInMonth,
  floorMod,
  getDayOfMonth,
  getMonth,
  getMonthEndDay,
  getMonthStartDay,
  parseDay,
  toIsoDate,
} from './days';
import { compileEvent } from './expansion';
import { getOccurrenceFields } from './overrides';
import { createSchedule, findAlignedStartDay, listScheduleDays } from './schedule';

function shiftWeekdays({ interval, byWeekday, weekStart }, dayShift) {
  const weekShifts = new Set(
    byWeekday.map((weekday) => Math.floor((floorMod(weekday - weekStart, 7) + dayShift) / 7)),
  );
  // If only some weekdays cross the week boundary, they would land in a week that the interval
  // skips. Shifting the boundary with them preserves the spacing of the occurrences.
  const splitsWeek = interval > 1 && weekShifts.size > 1;
  return {
    byWeekday: byWeekday.map((weekday) => floorMod(weekday + dayShift, 7)).sort((a, b) => a - b),
    weekStart: splitsWeek ? floorMod(weekStart + dayShift, 7) : weekStart,
  };
}

function moveDayRule(rule, schedule, sourceDay, targetDay) {
  const dayShift = targetDay - sourceDay;
  const mapDay = (day) => day + dayShift;
  const movedRule = { ...rule, ...shiftWeekdays(rule, dayShift) };
  if (rule.until) movedRule.until = toIsoDate(mapDay(parseDay(rule.until)));
  return { rule: movedRule, startDay: mapDay(schedule.firstDay), mapDay };
}

function moveMonthRule(rule, schedule, sourceDay, targetDay) {
  const dayOfMonth = getDayOfMonth(targetDay);
  const mapMonth = (day) => getMonth(day) + getMonth(targetDay) - getMonth(sourceDay);
  const mapDay = (day) => findDayInMonth(mapMonth(day), dayOfMonth);
  const movedRule = { ...rule };
  if (rule.freq === 'monthly') movedRule.byMonthDay = dayOfMonth;
  if (rule.until) {
    const { lastDay } = schedule;
    movedRule.until = toIsoDate(mapDay(lastDay) ?? getMonthEndDay(mapMonth(lastDay)));
  }
  const earliestDay = getMonthStartDay(mapMonth(schedule.firstDay));
  const startDay = findAlignedStartDay(movedRule, targetDay, earliestDay);
  if (rule.count) {
    // Months that are no longer skipped use up the count, which must still reach `targetDay`.
    const endlessSchedule = createSchedule({ ...movedRule, count: undefined }, startDay);
    const requiredCount = listScheduleDays(endlessSchedule, startDay, targetDay).length;
    movedRule.count = Math.max(rule.count, requiredCount);
  }
  return { rule: movedRule, startDay, mapDay };
}

function moveRule(rule, schedule, sourceDay, targetDay) {
  if (sourceDay === targetDay) return { rule, startDay: schedule.firstDay, mapDay: (day) => day };
  return rule.freq === 'daily' || rule.freq === 'weekly'
    ? moveDayRule(rule, schedule, sourceDay, targetDay)
    : moveMonthRule(rule, schedule, sourceDay, targetDay);
}

/** @returns {RuleMove} The move that makes the occurrence at `originalStart` start on `newStartDay`. */
export function planRuleMove(event, originalStart, newStartDay) {
  const sourceDay = parseDay(originalStart);
  const dayShift = newStartDay - parseDay(getOccurrenceFields(event, originalStart).start);
  const targetDay = sourceDay + dayShift;
  return { ...moveRule(event.rule, compileEvent(event).schedule, sourceDay, targetDay), targetDay };
}
