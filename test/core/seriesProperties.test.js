import * as fc from 'fast-check';
import { shiftIsoText } from '../../util/core/days';
import { getOccurrenceKey } from '../../util/core/daySource';
import { getOccurrenceFields } from '../../util/core/overrides';
import { isEvent } from '../../util/core/records';
import { deleteFromSeries, editSeries, planSeriesEdit } from '../../util/core/series';
import { finiteSeriesArbitrary, PROPERTY_OPTIONS } from '../support/arbitraries';
import { listOccurrences, NOW } from '../support/calendar';

const scopeArbitrary = fc.constantFrom('this', 'following', 'all');
const dayShiftArbitrary = fc.integer({ min: -40, max: 40 });
// In a monthly or yearly series a move can change which months have the day.
const dayBasedSeriesArbitrary = finiteSeriesArbitrary.filter(({ rule }) =>
  ['daily', 'weekly'].includes(rule.freq),
);

let idCount = 0;

const listAll = (events) =>
  listOccurrences(events, { from: '2020-01-01', to: '2080-01-01', zone: events[0]?.timeZone });
const listTimes = (events) => listAll(events).map(({ start, end }) => `${start}/${end}`);
const listDays = (events) => listAll(events).map(({ firstDay }) => firstDay);

function selectOccurrence(events, index) {
  const occurrences = listAll(events);
  return occurrences[index % occurrences.length];
}

function buildEdit({ originalStart }, scope, changes) {
  return { originalStart, scope, changes, newId: () => `tail-${idCount++}`, now: NOW };
}

function buildMove(event, { originalStart }, dayShift) {
  const { start, end } = getOccurrenceFields(event, originalStart);
  return { start: shiftIsoText(start, dayShift), end: shiftIsoText(end, dayShift) };
}

test('a split without changes moves no occurrence', () => {
  const property = fc.property(finiteSeriesArbitrary, fc.nat(), (series, index) => {
    const events = editSeries(
      series,
      buildEdit(selectOccurrence([series], index), 'following', {}),
    );
    expect(listTimes(events)).toEqual(listTimes([series]));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('scope this changes exactly one occurrence', () => {
  const property = fc.property(finiteSeriesArbitrary, fc.nat(), (series, index) => {
    const source = selectOccurrence([series], index);
    const expected = listAll([series]).map((occurrence) =>
      occurrence.originalStart === source.originalStart
        ? { ...occurrence, title: 'New' }
        : occurrence,
    );
    expect(listAll(editSeries(series, buildEdit(source, 'this', { title: 'New' })))).toEqual(
      expected,
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a move in scope all shifts every occurrence equally', () => {
  const property = fc.property(
    dayBasedSeriesArbitrary,
    fc.nat(),
    dayShiftArbitrary,
    (series, index, dayShift) => {
      const source = selectOccurrence([series], index);
      const events = editSeries(
        series,
        buildEdit(source, 'all', buildMove(series, source, dayShift)),
      );
      expect(listDays(events)).toEqual(listDays([series]).map((day) => day + dayShift));
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('after each of a run of moves, the moved occurrence has the requested times', () => {
  const movesArbitrary = fc.array(fc.tuple(fc.nat(), scopeArbitrary, dayShiftArbitrary), {
    minLength: 1,
  });
  const property = fc.property(finiteSeriesArbitrary, movesArbitrary, (initialSeries, moves) => {
    let series = initialSeries;
    for (const [index, scope, dayShift] of moves) {
      const source = selectOccurrence([series], index);
      const changes = buildMove(series, source, dayShift);
      const { events, target } = planSeriesEdit(series, buildEdit(source, scope, changes));
      series = events.find(({ id }) => id === target.eventId);
      expect(getOccurrenceFields(series, target.originalStart)).toMatchObject(changes);
      expect(listAll(events).map(getOccurrenceKey)).toContain(getOccurrenceKey(target));
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

describe('a run of deletions and edits that keep the date', () => {
  const CHANGE_BUILDERS = {
    rename: () => ({ title: 'New' }),
    setTime: (date) => ({ allDay: false, start: `${date}T13:15`, end: `${date}T14:00` }),
    setAllDay: (date) => ({ allDay: true, start: date, end: date }),
  };
  const stepsArbitrary = fc.array(
    fc.record({
      index: fc.nat(),
      scope: scopeArbitrary,
      action: fc.constantFrom('delete', ...Object.keys(CHANGE_BUILDERS)),
    }),
  );

  /** Returns the resulting events, and the days that a plain list model expects. */
  function applySteps(series, steps) {
    let events = [series];
    let expectedDays = listDays(events);
    for (const { index, scope, action } of steps) {
      if (events.length === 0) break;
      const source = selectOccurrence(events, index);
      const event = events.find(({ id }) => id === source.eventId);
      events = events.filter((other) => other !== event);
      if (action === 'delete') {
        events.push(...deleteFromSeries(event, buildEdit(source, 'this')));
        expectedDays = expectedDays.filter((day) => day !== source.firstDay);
      } else {
        const changes = CHANGE_BUILDERS[action](source.start.slice(0, 10));
        events.push(...editSeries(event, buildEdit(source, scope, changes)));
      }
    }
    return { events, expectedDays };
  }

  test('neither restores a deleted date nor shows a date twice', () => {
    const property = fc.property(finiteSeriesArbitrary, stepsArbitrary, (series, steps) => {
      const { events, expectedDays } = applySteps(series, steps);
      expect(listDays(events)).toEqual(expectedDays);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('produces records that storage can read back', () => {
    const property = fc.property(finiteSeriesArbitrary, stepsArbitrary, (series, steps) => {
      const storedEvents = JSON.parse(JSON.stringify(applySteps(series, steps).events));
      expect(storedEvents.filter((event) => !isEvent(event))).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
