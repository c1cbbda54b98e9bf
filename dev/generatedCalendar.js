/** Seeded calendars over ten years: a tenth of the events recurring, a fifth in another zone. */
import { createWallTime, toIsoDate, toIsoText } from '../util/core/days';
import { findNearestOriginalStart } from '../util/core/occurrences';
import { deleteFromSeries, editSeries } from '../util/core/series';
import { buildEvent, buildRule, SAMPLE_COLORS, SAMPLE_ID_PREFIX } from './sampleRecords';

const SPAN_DAYS = 5 * 365;
const OTHER_ZONES = ['America/New_York', 'America/Los_Angeles', 'Asia/Tokyo', 'Australia/Sydney'];
// prettier-ignore
const TITLES = [
  'Team sync', 'Dentist', 'Lunch', 'Swim', 'Choir', 'Budget review', 'Interview', 'Yoga', 'Haircut',
  'Parents’ evening', 'Book club', 'Car service', 'Planning', 'Piano lesson', 'Market', 'Concert',
  'Train to Łódź', 'Workshop', 'Football', 'Tax return', 'Coffee', 'Release', 'Vet', 'Museum',
];
const LOCATIONS = [null, null, 'Room 4', 'Canal Café', 'Lindenstraße 12', 'Town hall', 'City pool'];
const NOTES = [
  null,
  null,
  null,
  'Bring the signed form and a photo.',
  'Agree on the agenda beforehand, book the room, and send the summary to everyone afterwards.',
];

/** A linear congruential generator with the Numerical Recipes constants. */
function createRandom(seed) {
  let state = seed;
  function nextInteger(min, max) {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  }
  return { nextInteger, pickItem: (items) => items[nextInteger(0, items.length - 1)] };
}

function generateRule({ nextInteger, pickItem }, startDay) {
  const byWeekday = [...new Set([nextInteger(0, 6), nextInteger(0, 6)])].sort();
  const pattern = pickItem([
    buildRule('daily'),
    buildRule('weekly', { byWeekday }),
    buildRule('weekly', { byWeekday, interval: nextInteger(2, 6) }),
    buildRule('monthly', { byMonthDay: nextInteger(1, 31) }),
    buildRule('yearly'),
  ]);
  const until = toIsoDate(startDay + nextInteger(70, 1500));
  return { ...pattern, ...pickItem([{}, { until }, { count: nextInteger(3, 200) }]) };
}

function addExceptions(event, { nextInteger }, startDay) {
  const selectOccurrence = (series) => ({
    originalStart: findNearestOriginalStart(series, startDay + nextInteger(0, 700)),
    scope: 'this',
    now: 0,
  });
  const [edited] = editSeries(event, {
    ...selectOccurrence(event),
    changes: { location: 'Annex' },
  });
  return deleteFromSeries(edited, selectOccurrence(edited))[0] ?? edited;
}

export function generateCalendar({ eventCount, seed, today, zone }) {
  const random = createRandom(seed);
  const { nextInteger, pickItem } = random;

  return Array.from({ length: eventCount }, (_, index) => {
    const isRecurring = index % 10 === 0;
    const allDay = nextInteger(1, 8) === 1;
    const day = today + nextInteger(-SPAN_DAYS, SPAN_DAYS);
    const start = createWallTime(day, nextInteger(24, 84) * 15);
    const end = allDay
      ? createWallTime(day + (isRecurring ? 0 : pickItem([0, 0, 1, 4])), 0)
      : start + pickItem([30, 60, 60, 90, 180]);
    const event = buildEvent({
      id: SAMPLE_ID_PREFIX + index,
      title: pickItem(TITLES),
      start: toIsoText(start, allDay),
      end: toIsoText(end, allDay),
      timeZone: nextInteger(1, 5) === 1 ? pickItem(OTHER_ZONES) : zone,
      colorId: pickItem(SAMPLE_COLORS).id,
      location: pickItem(LOCATIONS),
      notes: pickItem(NOTES),
      rule: isRecurring ? generateRule(random, day) : null,
    });
    return isRecurring && nextInteger(1, 3) === 1 ? addExceptions(event, random, day) : event;
  });
}
