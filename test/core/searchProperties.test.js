import * as fc from 'fast-check';
import { generateCalendar } from '../../dev/generatedCalendar';
import {
  addMonths,
  getDay,
  MS_PER_DAY,
  MS_PER_MINUTE,
  parseDay,
  toIsoDate,
} from '../../util/core/days';
import { getOccurrenceKey } from '../../util/core/daySource';
import { compareOccurrences, occurrencesBetween } from '../../util/core/occurrences';
import { searchEvents } from '../../util/core/search';
import { foldText } from '../../util/core/textFolding';
import { getWallTimeAt } from '../../util/core/zones';
import {
  dayArbitrary,
  eventArbitrary,
  PROPERTY_OPTIONS,
  zoneArbitrary,
} from '../support/arbitraries';
import { BERLIN, NOW } from '../support/calendar';

/** Expands series one year at a time, to stay under the cap of one query. */
function expandAll(events, now, zone) {
  const today = getDay(getWallTimeAt(now, zone));
  const oneOffEvents = events.filter(({ rule }) => !rule);
  const series = events.filter(({ rule }) => rule);
  const occurrences = occurrencesBetween(oneOffEvents, {
    from: '1900-01-01',
    to: '2200-01-01',
    zone,
  });
  for (let year = -5; year < 5; year++) {
    const [from, to] = [year, year + 1].map((offset) => toIsoDate(addMonths(today, offset * 12)));
    occurrences.push(...occurrencesBetween(series, { from, to, zone }));
  }
  return [...new Map(occurrences.map((item) => [getOccurrenceKey(item), item])).values()];
}

function searchByFullExpansion(events, { query, now, zone }) {
  const nowInstant = now / MS_PER_MINUTE;
  const isUpcoming = (item) => item.endInstant > nowInstant || item.startInstant >= nowInstant;
  const getDistance = (item) =>
    isUpcoming(item) ? Math.max(0, item.startInstant - nowInstant) : nowInstant - item.startInstant;
  const matches = expandAll(events, now, zone)
    .filter(({ title, location, notes }) =>
      [title, location, notes].some((text) => foldText(text ?? '').includes(query)),
    )
    .sort(
      (a, b) =>
        getDistance(a) - getDistance(b) ||
        isUpcoming(b) - isUpcoming(a) ||
        compareOccurrences(a, b),
    );

  const nearestByGroup = new Map();
  for (const match of matches) {
    const group = `${match.eventId}/${isUpcoming(match)}`;
    if (!nearestByGroup.has(group)) nearestByGroup.set(group, match);
  }
  const ranked = [...new Set([...nearestByGroup.values(), ...matches])];
  const selected = new Set(ranked.slice(0, 200));
  return {
    upcoming: matches.filter((match) => selected.has(match) && isUpcoming(match)),
    past: matches.filter((match) => selected.has(match) && !isUpcoming(match)),
    truncated: matches.length > 200,
  };
}

/** Distinct titles make the order of simultaneous occurrences unique. */
function numberEvents(events) {
  return events.map((event, index) => ({
    ...event,
    id: `id-${index}`,
    title: `${event.title} ${index}`,
  }));
}

test('equals a full expansion on arbitrary events', () => {
  const property = fc.property(
    fc.array(eventArbitrary, { maxLength: 6 }),
    dayArbitrary,
    zoneArbitrary,
    (generated, day, zone) => {
      const events = numberEvents(generated);
      const options = { query: 'event', now: day * MS_PER_DAY, zone };
      expect(searchEvents(events, options)).toEqual(searchByFullExpansion(events, options));
    },
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
});

test.each(['e', 'dent', 'annex', 'cafe', 'lodz'])(
  'equals a full expansion of ten years for %j',
  (query) => {
    const events = numberEvents(
      generateCalendar({ eventCount: 500, seed: 7, today: parseDay('2027-01-08'), zone: BERLIN }),
    );
    const options = { query, now: NOW, zone: BERLIN };
    expect(searchEvents(events, options)).toEqual(searchByFullExpansion(events, options));
  },
);
