import * as fc from 'fast-check';
import { buildEvent } from '../../dev/sampleRecords';
import { createMonth, parseDay, toIsoDate } from '../../util/core/days';
import { getGridRange, layOutWeek } from '../../util/core/monthLayout';
import { PROPERTY_OPTIONS } from '../support/arbitraries';
import { buildDaySource, buildHoliday } from '../support/calendar';

const MONDAY = parseDay('2027-03-01');
const HOLIDAYS = [buildHoliday('2027-03-01', 'Long holiday name')];

function layOutEvents(events, { holidays, laneCount = 5 } = {}) {
  const days = buildDaySource(events, holidays).listDays(MONDAY, MONDAY + 6);
  return layOutWeek(days, { laneCount, charactersPerLine: 9 });
}

const buildMondayEvents = (count) =>
  Array.from({ length: count }, () => buildEvent({ start: '2027-03-01T09:00' }));

test.each([
  [1, '2027-04-26', '2027-06-06'],
  [0, '2027-04-25', '2027-06-05'],
])('the May grid with weekStart %i spans %s to %s', (weekStart, from, to) => {
  expect(getGridRange(createMonth(2027, 4), weekStart)).toEqual({
    fromDay: parseDay(from),
    toDay: parseDay(to),
  });
});

test.each([
  [5, { hiddenCount: 2, overflowLane: 3 }],
  [2, { hiddenCount: 3, overflowLane: null }],
])('five events in %i lanes give %j', (laneCount, expected) => {
  expect(layOutEvents(buildMondayEvents(5), { laneCount }).cells[0]).toMatchObject(expected);
});

test('a holiday takes none of the three bars', () => {
  const { bars } = layOutEvents(buildMondayEvents(4), { holidays: HOLIDAYS });
  expect(bars.map(({ lane }) => lane)).toEqual([1, 2, 3]);
});

test('a holiday name wraps where there is room', () => {
  expect(layOutEvents(buildMondayEvents(3), { holidays: HOLIDAYS }).cells[0].holidayLaneCount).toBe(
    2,
  );
});

test('a holiday name wraps above a multi-day bar', () => {
  const events = [buildEvent({ start: '2027-03-01', end: '2027-03-03' })];
  expect(layOutEvents(events, { holidays: HOLIDAYS }).bars[0].lane).toBe(2);
});

test('a multi-day event is one bar, clipped to the week', () => {
  expect(layOutEvents([buildEvent({ start: '2027-02-26', end: '2027-03-03' })]).bars).toMatchObject(
    [{ column: 0, columnCount: 3, lane: 0, continuesBefore: true, continuesAfter: false }],
  );
});

describe('for arbitrary spans', () => {
  const spanArbitrary = fc
    .tuple(fc.integer({ min: -3, max: 6 }), fc.constantFrom(0, 0, 1, 2, 9))
    .map(([offset, length]) =>
      buildEvent({ start: toIsoDate(MONDAY + offset), end: toIsoDate(MONDAY + offset + length) }),
    );

  function assertEachCell(assertCell) {
    const property = fc.property(
      fc.array(spanArbitrary, { maxLength: 20, size: 'max' }),
      fc.nat(6),
      (events, laneCount) => {
        const { bars, cells } = layOutEvents(events, { holidays: HOLIDAYS, laneCount });
        cells.forEach((cell, column) => {
          assertCell(
            cell,
            bars.filter((bar) => column >= bar.column && column < bar.column + bar.columnCount),
          );
        });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  }

  test('hiddenCount is exactly the events without a bar', () => {
    assertEachCell((cell, bars) =>
      expect(cell.hiddenCount).toBe(cell.occurrences.length - bars.length),
    );
  });

  test('a cell has at most three bars', () => {
    assertEachCell((cell, bars) => expect(bars.length).toBeLessThanOrEqual(3));
  });

  test('no bar overlaps another or the holiday name', () => {
    assertEachCell((cell, bars) => {
      const lanes = bars.map(({ lane }) => lane).filter((lane) => lane >= cell.holidayLaneCount);
      expect(new Set(lanes).size).toBe(bars.length);
    });
  });
});
