import { buildEvent, buildRule } from '../../dev/sampleRecords';
import { createDateFormat } from '../../util/core/dateFormat';
import { parseDay } from '../../util/core/days';
import { createDaySource } from '../../util/core/daySource';
import { createNewDraft } from '../../util/core/eventDraft';
import { occurrencesBetween } from '../../util/core/occurrences';

export const BERLIN = 'Europe/Berlin';
export const NOW = Date.parse('2027-01-08T09:20+01:00');
export const DATE_FORMAT = createDateFormat({ uses24HourClock: true, isDayFirst: true });

export function buildWeeklyRule(byWeekday, fields) {
  return buildRule('weekly', { byWeekday, ...fields });
}

/** Mondays 09:00 to 10:00 from 2027-03-01. */
export function buildMondaySeries(ruleFields, eventFields) {
  const rule = buildWeeklyRule([1], ruleFields);
  return buildEvent({ start: '2027-03-01T09:00', end: '2027-03-01T10:00', rule, ...eventFields });
}

/** A draft for 2027-01-08, 10:00 to 11:00. */
export function buildDraft(fields) {
  const draft = createNewDraft({
    day: parseDay('2027-01-08'),
    now: NOW,
    zone: BERLIN,
    colorId: 'c',
  });
  return { ...draft, title: 'Event', ...fields };
}

export function buildHoliday(date, name, fields) {
  return { countryCode: 'DE', date, name, localName: name, global: true, regions: [], ...fields };
}

export function buildDaySource(events, holidays = []) {
  const entries = holidays.map((holiday) => [
    parseDay(holiday.date),
    [{ ...holiday, key: holiday.date }],
  ]);
  return createDaySource({ events, holidaysByDay: new Map(entries), zone: BERLIN });
}

export function listOccurrences(events, range) {
  return occurrencesBetween(events, {
    from: '2027-01-01',
    to: '2027-12-31',
    zone: BERLIN,
    ...range,
  });
}

export function listStarts(events, range) {
  return listOccurrences(events, range).map(({ start }) => start);
}

/** Returns 'MM-DD' of each occurrence's start. */
export function listMonthDays(events, range) {
  return listStarts(events, range).map((start) => start.slice(5, 10));
}

/** Repeats the tests of `defineTests` under several process zones and clocks. */
export function describeEachDevice(defineTests) {
  const zones = ['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Australia/Lord_Howe'];
  const devices = zones.flatMap((zone) => ['2027-01-15', '2027-07-15'].map((date) => [zone, date]));
  describe.each(devices)('device in %s on %s', (zone, date) => {
    beforeAll(() => {
      setProcessZone(zone);
      jest.useFakeTimers({ now: Date.parse(date) });
    });
    afterAll(() => jest.useRealTimers());
    defineTests();
  });
}
