/**
 * The state of the recurrence picker, and its conversion to and from a rule.
 *
 * @typedef {object} RuleContext
 * @property {?import('./records').Rule} rule
 * @property {number} anchorDay The scheduled day of the edited occurrence; it sets the phase.
 * @property {number} earliestDay The day from which the series runs.
 * @property {boolean} followsStart True until the user sets the weekdays or the day of the month.
 */
import { addMonths, getDayOfMonth, getWeekday, parseDay, toIsoDate } from './days';
import { createSchedule, findAlignedStartDay } from './schedule';
import { parseIntegerInput } from './typedInput';

export const RULE_RANGES = {
  weekInterval: { min: 2, max: 52 },
  monthDay: { min: 1, max: 31 },
  count: { min: 1, max: 999 },
};

export const EMPTY_RULE_MESSAGE = 'The repeat ends before its first date. Choose a later end.';

function getKind(rule) {
  if (!rule) return 'none';
  return rule.freq === 'weekly' && rule.interval > 1 ? 'everyNWeeks' : rule.freq;
}

function isSamePattern(a, b) {
  return (
    a.freq === b.freq &&
    a.interval === b.interval &&
    a.byMonthDay === b.byMonthDay &&
    a.byWeekday.join() === b.byWeekday.join()
  );
}

export function isSameRule(a, b) {
  if (!a || !b) return !a && !b;
  return isSamePattern(a, b) && a.until === b.until && a.count === b.count;
}

/** Returns null if `rule` has no occurrence in that context. */
export function createContextSchedule(rule, { anchorDay, earliestDay }) {
  return createSchedule(rule, findAlignedStartDay(rule, anchorDay, earliestDay));
}

/** @param {RuleContext} context */
export function createRuleForm({ rule, anchorDay, followsStart }) {
  const kind = getKind(rule);
  let ending = 'never';
  if (rule?.until) ending = 'until';
  if (rule?.count) ending = 'count';
  return {
    kind,
    ending,
    followsStart,
    weekdays: rule?.freq === 'weekly' ? rule.byWeekday : [getWeekday(anchorDay)],
    weekInterval: String(kind === 'everyNWeeks' ? rule.interval : 2),
    monthDay: String(rule?.byMonthDay ?? getDayOfMonth(anchorDay)),
    untilDay: rule?.until ? parseDay(rule.until) : addMonths(anchorDay, 3),
    count: String(rule?.count ?? 10),
  };
}

/** Returns `{rule, schedule, errors}`. `errors` maps form fields to messages, or is null. */
export function parseRuleForm(form, context, weekStart) {
  if (form.kind === 'none') return { rule: null, errors: null };

  const errors = {};
  function readInteger(field) {
    const range = RULE_RANGES[field];
    const value = parseIntegerInput(form[field], range);
    if (value === null) errors[field] = `Enter a number from ${range.min} to ${range.max}.`;
    return value;
  }

  const freq = form.kind === 'everyNWeeks' ? 'weekly' : form.kind;
  const rule = { freq, interval: 1, byWeekday: [], weekStart };
  if (form.kind === 'everyNWeeks') rule.interval = readInteger('weekInterval');
  if (freq === 'monthly') rule.byMonthDay = readInteger('monthDay');
  if (freq === 'weekly') {
    rule.byWeekday = [...form.weekdays].sort((a, b) => a - b);
    if (form.weekdays.length === 0) errors.weekdays = 'Choose at least one weekday.';
  }
  if (form.ending === 'until') rule.until = toIsoDate(form.untilDay);
  if (form.ending === 'count') rule.count = readInteger('count');
  if (Object.keys(errors).length > 0) return { errors };

  // A change of the ending alone must not regroup the weeks and move occurrences.
  if (context.rule && isSamePattern(rule, context.rule)) rule.weekStart = context.rule.weekStart;
  const schedule = createContextSchedule(rule, context);
  return schedule ? { rule, schedule, errors: null } : { errors: { untilDay: EMPTY_RULE_MESSAGE } };
}
