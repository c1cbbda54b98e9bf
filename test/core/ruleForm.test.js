import { parseDay } from '../../util/core/days';
import { createRuleForm, parseRuleForm } from '../../util/core/ruleForm';
import { describeNextDates } from '../../util/core/ruleWording';
import { buildWeeklyRule, DATE_FORMAT } from '../support/calendar';

const TUESDAY = parseDay('2027-05-11');
const SUNDAY_START = 0;

function parseFields(fields, rule = null) {
  const context = { rule, anchorDay: TUESDAY, earliestDay: TUESDAY };
  return parseRuleForm({ ...createRuleForm(context), ...fields }, context, SUNDAY_START);
}

test.each([
  ['weekly', { byWeekday: [2], weekStart: SUNDAY_START }],
  ['monthly', { byMonthDay: 11 }],
])('%s defaults follow the start date', (kind, expected) => {
  expect(parseFields({ kind }).rule).toMatchObject(expected);
});

test.each([
  [{ kind: 'weekly', weekdays: [] }, 'Choose at least one weekday.'],
  [{ kind: 'everyNWeeks', weekInterval: '53' }, 'Enter a number from 2 to 52.'],
  [{ kind: 'everyNWeeks', weekInterval: '2.5' }, 'Enter a number from 2 to 52.'],
  [{ kind: 'monthly', monthDay: '' }, 'Enter a number from 1 to 31.'],
  [{ kind: 'daily', ending: 'count', count: '1000' }, 'Enter a number from 1 to 999.'],
  [{ kind: 'daily', ending: 'until', untilDay: TUESDAY - 1 }, expect.stringMatching(/ends before/)],
])('rejects %j', (fields, expected) => {
  expect(Object.values(parseFields(fields).errors)).toEqual([expected]);
});

test('a new ending keeps the weekStart of the rule', () => {
  const rule = buildWeeklyRule([0, 6], { interval: 2, weekStart: 1 });
  expect(parseFields({ ending: 'count' }, rule).rule.weekStart).toBe(1);
});

test('the preview lists the next dates and the last', () => {
  const parsed = parseFields({ kind: 'everyNWeeks', ending: 'count' });
  expect(describeNextDates(parsed, TUESDAY, DATE_FORMAT)).toBe(
    '11 May, 25 May, 8 Jun … last on 14 Sep 2027',
  );
});
