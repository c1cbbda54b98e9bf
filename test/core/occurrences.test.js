import * as fc from 'fast-check';
import { buildEvent, buildRule } from '../../dev/sampleRecords';
import { toIsoDate } from '../../util/core/days';
import { countEmptyDays } from '../../util/core/occurrences';
import {
  dayArbitrary,
  eventArbitrary,
  PROPERTY_OPTIONS,
  zoneArbitrary,
} from '../support/arbitraries';
import {
  buildWeeklyRule,
  describeEachDevice,
  listMonthDays,
  listOccurrences,
  listStarts,
} from '../support/calendar';

function listOriginalStarts(event, fromDay, toDay, zone) {
  const range = { from: toIsoDate(fromDay), to: toIsoDate(toDay), zone };
  return listOccurrences([event], range).map(({ originalStart }) => originalStart);
}

describeEachDevice(() => {
  test.each([
    [1, ['03-06', '03-07', '03-20', '03-21']],
    [0, ['03-06', '03-14', '03-20', '03-28']],
  ])('alternate weeks are grouped by rule.weekStart %i', (weekStart, expected) => {
    const rule = buildWeeklyRule([0, 6], { interval: 2, weekStart, count: 4 });
    expect(listMonthDays([buildEvent({ start: '2027-03-06', rule })])).toEqual(expected);
  });

  test('the interval counts from the week of the start', () => {
    const rule = buildWeeklyRule([2], { interval: 2, count: 3 });
    expect(listMonthDays([buildEvent({ start: '2027-01-07', rule })])).toEqual([
      '01-19',
      '02-02',
      '02-16',
    ]);
  });

  test('until is inclusive', () => {
    const event = buildEvent({
      start: '2027-03-04T18:00',
      rule: buildWeeklyRule([4], { until: '2027-03-25' }),
    });
    expect(listMonthDays([event])).toEqual(['03-04', '03-11', '03-18', '03-25']);
  });

  test.each([
    [31, ['01-31', '03-31', '05-31', '07-31']],
    [30, ['01-30', '03-30', '04-30', '05-30']],
  ])('monthly day %i skips short months without counting them', (byMonthDay, expected) => {
    const rule = buildRule('monthly', { byMonthDay, count: 4 });
    expect(listMonthDays([buildEvent({ start: '2027-01-01', rule })])).toEqual(expected);
  });

  test('yearly on 29 February skips common years', () => {
    const event = buildEvent({ start: '2096-02-29', rule: buildRule('yearly', { count: 2 }) });
    expect(listStarts([event], { to: '2120-01-01' })).toEqual(['2096-02-29', '2104-02-29']);
  });
});

test('count includes deleted occurrences', () => {
  const event = buildEvent({
    start: '2027-03-01',
    rule: buildRule('daily', { count: 3 }),
    exceptions: [{ originalStart: '2027-03-02', kind: 'deleted' }],
  });
  expect(listMonthDays([event])).toEqual(['03-01', '03-03']);
});

test('the cap of 1,000 occurrences counts from the range', () => {
  const event = buildEvent({ start: '1990-01-01T09:00', rule: buildRule('daily') });
  const starts = listStarts([event], { to: '2035-01-01' });
  expect([starts.length, starts[0], starts.at(-1)]).toEqual([
    1000,
    '2027-01-01T09:00',
    '2029-09-26T09:00',
  ]);
});

test('equal starts are ordered by title, ignoring case and accents', () => {
  const events = ['Zoo', 'école', 'Art'].map((title) =>
    buildEvent({ title, start: '2027-03-01T09:00' }),
  );
  expect(listOccurrences(events).map(({ title }) => title)).toEqual(['Art', 'école', 'Zoo']);
});

test('two adjoining ranges give what their union gives', () => {
  const property = fc.property(eventArbitrary, dayArbitrary, zoneArbitrary, (event, day, zone) => {
    const before = listOriginalStarts(event, day - 40, day, zone);
    const after = listOriginalStarts(event, day + 1, day + 40, zone);
    expect([...new Set([...before, ...after])]).toEqual(
      listOriginalStarts(event, day - 40, day + 40, zone),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([1, -1])('countEmptyDays in direction %i skips no occurrence', (direction) => {
  const property = fc.property(eventArbitrary, dayArbitrary, zoneArbitrary, (event, day, zone) => {
    const emptyDayCount = Math.min(countEmptyDays([event], day, direction), 2000);
    fc.pre(emptyDayCount > 0);
    const farDay = day + direction * (emptyDayCount - 1);
    expect(listOriginalStarts(event, Math.min(day, farDay), Math.max(day, farDay), zone)).toEqual(
      [],
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
