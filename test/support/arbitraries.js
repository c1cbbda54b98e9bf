import * as fc from 'fast-check';
import { buildEvent, buildRule } from '../../dev/sampleRecords';
import { createWallTime, parseDay, toIsoDate, toIsoText } from '../../util/core/days';
import { hasOccurrences } from '../../util/core/occurrences';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };

export const zoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

export const dayArbitrary = fc.integer({
  min: parseDay('2027-01-01'),
  max: parseDay('2027-12-31'),
});

const patternArbitrary = fc.oneof(
  fc.constant(buildRule('daily')),
  fc.constant(buildRule('yearly')),
  fc.integer({ min: 1, max: 31 }).map((byMonthDay) => buildRule('monthly', { byMonthDay })),
  fc
    .record({
      byWeekday: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      interval: fc.integer({ min: 1, max: 4 }),
      weekStart: fc.constantFrom(0, 1),
    })
    .map((fields) => buildRule('weekly', fields)),
);

const finiteEndingArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 12 }).map((count) => ({ count })),
  dayArbitrary.map((day) => ({ until: toIsoDate(day + 60) })),
);

function createRuleArbitrary(endingArbitrary) {
  return fc
    .tuple(patternArbitrary, endingArbitrary)
    .map(([pattern, ending]) => ({ ...pattern, ...ending }));
}

function createEventArbitrary(ruleArbitrary) {
  return fc
    .record({
      day: dayArbitrary,
      halfHour: fc.integer({ min: 0, max: 47 }),
      durationMinutes: fc.constantFrom(0, 30, 60, 480, 1440, 6000),
      allDay: fc.boolean(),
      timeZone: zoneArbitrary,
      rule: ruleArbitrary,
    })
    .map(({ day, halfHour, durationMinutes, allDay, timeZone, rule }) => {
      const wallTime = createWallTime(day, halfHour * 30);
      const start = toIsoText(wallTime, allDay);
      const end = toIsoText(wallTime + durationMinutes, allDay);
      return buildEvent({ start, end, timeZone, rule });
    })
    .filter(hasOccurrences);
}

export const finiteSeriesArbitrary = createEventArbitrary(
  createRuleArbitrary(finiteEndingArbitrary),
);

export const eventArbitrary = createEventArbitrary(
  fc.option(createRuleArbitrary(fc.oneof(fc.constant({}), finiteEndingArbitrary))),
);
