import { buildEvent, buildRule } from '../../dev/sampleRecords';
import {
  buildWeeklyRule,
  describeEachDevice,
  listOccurrences,
  listStarts,
} from '../support/calendar';

const NEW_YORK = 'America/New_York';

function listCoveredMarchDays(event, zone = 'Europe/Berlin') {
  return Array.from({ length: 31 }, (_, index) => index + 1).filter((dayOfMonth) => {
    const date = `2027-03-${String(dayOfMonth).padStart(2, '0')}`;
    return listOccurrences([event], { from: date, to: date, zone }).length > 0;
  });
}

describeEachDevice(() => {
  test('a series keeps its wall-clock time across a clock change', () => {
    const event = buildEvent({ start: '2027-03-27T09:00', rule: buildRule('daily', { count: 3 }) });
    expect(listStarts([event])).toEqual([
      '2027-03-27T09:00',
      '2027-03-28T09:00',
      '2027-03-29T09:00',
    ]);
  });

  test('a skipped time moves forward by the gap', () => {
    const event = buildEvent({ start: '2027-03-27T02:30', rule: buildRule('daily', { count: 3 }) });
    expect(listStarts([event])).toEqual([
      '2027-03-27T02:30',
      '2027-03-28T03:30',
      '2027-03-29T02:30',
    ]);
  });

  test('a repeated time means its first pass', () => {
    const event = buildEvent({ start: '2027-10-31T02:30' });
    expect(listStarts([event], { zone: 'UTC' })).toEqual(['2027-10-31T00:30']);
  });

  test('an end that a gap puts before the start becomes the start', () => {
    const event = buildEvent({ start: '2027-03-28T02:30', end: '2027-03-28T03:00' });
    expect(listOccurrences([event])).toMatchObject([
      { start: '2027-03-28T03:30', end: '2027-03-28T03:30' },
    ]);
  });

  test('a New York series shifts in Berlin between the two clock changes', () => {
    const rule = buildWeeklyRule([2], { count: 4 });
    expect(
      listStarts([buildEvent({ start: '2027-03-09T10:00', timeZone: NEW_YORK, rule })]),
    ).toEqual(['2027-03-09T16:00', '2027-03-16T15:00', '2027-03-23T15:00', '2027-03-30T16:00']);
  });

  test('Monday evenings in New York are Tuesday mornings in Tokyo', () => {
    const rule = buildWeeklyRule([1], { count: 2 });
    const event = buildEvent({ start: '2027-02-01T20:00', timeZone: NEW_YORK, rule });
    expect(listStarts([event], { zone: 'Asia/Tokyo' })).toEqual([
      '2027-02-02T10:00',
      '2027-02-09T10:00',
    ]);
  });

  test.each(['America/Los_Angeles', 'Asia/Tokyo'])(
    'an all-day event keeps its date in %s',
    (zone) => {
      expect(listCoveredMarchDays(buildEvent({ start: '2027-03-10' }), zone)).toEqual([10]);
    },
  );

  test.each([
    ['2027-03-06T00:00', [5]],
    ['2027-03-06T00:01', [5, 6]],
  ])('the end %s is exclusive', (end, expected) => {
    expect(listCoveredMarchDays(buildEvent({ start: '2027-03-05T16:00', end }))).toEqual(expected);
  });

  test('an end at a skipped midnight does not cover the next day', () => {
    const zone = 'America/Havana';
    const event = buildEvent({
      start: '2027-03-13T22:00',
      end: '2027-03-14T00:00',
      timeZone: zone,
    });
    expect(listCoveredMarchDays(event, zone)).toEqual([13]);
  });

  test('a zero-length event at midnight covers its start day', () => {
    expect(listCoveredMarchDays(buildEvent({ start: '2027-03-05T00:00' }))).toEqual([5]);
  });

  test('three night shifts cover four days', () => {
    const rule = buildRule('daily', { count: 3 });
    const event = buildEvent({ start: '2027-03-08T22:00', end: '2027-03-09T06:00', rule });
    expect(listCoveredMarchDays(event)).toEqual([8, 9, 10, 11]);
  });

  test('an occurrence that starts before the range is included', () => {
    const event = buildEvent({
      start: '2027-02-26',
      end: '2027-03-01',
      rule: buildWeeklyRule([5]),
    });
    expect(listStarts([event], { from: '2027-03-01', to: '2027-03-02' })).toEqual(['2027-02-26']);
  });
});
