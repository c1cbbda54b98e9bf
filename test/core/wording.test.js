import { buildEvent, buildRule } from '../../dev/sampleRecords';
import { createDateFormat } from '../../util/core/dateFormat';
import { parseDay } from '../../util/core/days';
import { describeEventZoneTime, describeOccurrenceOnDay } from '../../util/core/occurrenceWording';
import { describeRule, describeSkippedDates } from '../../util/core/ruleWording';
import { buildWeeklyRule, DATE_FORMAT, listOccurrences } from '../support/calendar';

const MAY_11 = parseDay('2027-05-11');

test.each([
  ['Daily, once', buildRule('daily', { count: 1 })],
  ['Every 2 weeks on Tuesday', buildWeeklyRule([2], { interval: 2 })],
  ['Weekly on Monday, Wednesday and Friday', buildWeeklyRule([1, 3, 5])],
  ['Weekly on Saturday and Sunday, 10 times', buildWeeklyRule([0, 6], { count: 10 })],
  ['Monthly on day 31', buildRule('monthly', { byMonthDay: 31 })],
  ['Yearly on 11 May, until 1 Jan 2030', buildRule('yearly', { until: '2030-01-01' })],
])('describeRule gives %j', (expected, rule) => {
  expect(describeRule(rule, MAY_11, DATE_FORMAT)).toBe(expected);
});

test.each([
  [null, buildRule('monthly', { byMonthDay: 28 })],
  ['Months without a day 29 are skipped.', buildRule('monthly', { byMonthDay: 29 })],
  ['Years without 29 February are skipped.', buildRule('yearly')],
])('describeSkippedDates gives %j', (expected, rule) => {
  expect(describeSkippedDates(rule, parseDay('2028-02-29'), DATE_FORMAT)).toBe(expected);
});

test.each([
  [0, { times: ['22:00'], progress: 'Day 1 of 3' }],
  [1, { times: ['All day'], progress: 'Day 2 of 3' }],
  [2, { times: ['until\n06:00'], progress: 'Day 3 of 3' }],
])('day offset %i of a long event reads %j', (dayOffset, expected) => {
  const [occurrence] = listOccurrences([
    buildEvent({ start: '2027-05-11T22:00', end: '2027-05-13T06:00' }),
  ]);
  expect(describeOccurrenceOnDay(occurrence, MAY_11 + dayOffset, DATE_FORMAT)).toEqual(expected);
});

test.each([
  ['America/New_York', '11 May, 20:00 – 21:00 New York time'],
  ['Europe/Paris', null],
])('an event in %s has the zone line %j in Berlin', (timeZone, expected) => {
  const [occurrence] = listOccurrences([
    buildEvent({ start: '2027-05-11T20:00', end: '2027-05-11T21:00', timeZone }),
  ]);
  expect(describeEventZoneTime(occurrence, timeZone, DATE_FORMAT)).toBe(expected);
});

test('formats follow a month-first, 12-hour device', () => {
  const { formatFullDate, formatTime } = createDateFormat({
    uses24HourClock: false,
    isDayFirst: false,
  });
  expect([formatFullDate(MAY_11), formatTime(30)]).toEqual(['Tuesday, May 11, 2027', '12:30 AM']);
});
