/** Lazy iteration over the matching occurrences of one event, outward from now. */
import { createOccurrence, createRuleInstance, findRuleDay } from './expansion';
import { ZONE_MARGIN_DAYS } from './zones';

export const UPCOMING = 1;
export const PAST = -1;

function getDirection({ startInstant, endInstant }, nowInstant) {
  return endInstant > nowInstant || startInstant >= nowInstant ? UPCOMING : PAST;
}

function isEligible(occurrence, direction, { nowInstant, fromDay, toDay }) {
  const isInWindow = occurrence.firstDay <= toDay && occurrence.lastDay >= fromDay;
  return (
    getDirection(occurrence, nowInstant) === direction && (isInWindow || !occurrence.isRecurring)
  );
}

function* iterateRuleOccurrences(compiled, direction, context) {
  const { today, fromDay, toDay, zone } = context;
  const lookBackDays = compiled.durationDays + ZONE_MARGIN_DAYS;
  const startDay = today - compiled.durationDays - direction * ZONE_MARGIN_DAYS;
  let day = findRuleDay(compiled, startDay, direction);
  while (day !== null && day >= fromDay - lookBackDays && day <= toDay + ZONE_MARGIN_DAYS) {
    const occurrence = createOccurrence(compiled.event, createRuleInstance(compiled, day), zone);
    if (isEligible(occurrence, direction, context)) yield occurrence;
    day = findRuleDay(compiled, day + direction, direction);
  }
}

/** Yields the occurrences of `match` that lie in `direction`, nearest start first. */
export function* iterateOccurrences(match, direction, context) {
  const { compiled, fixedInstances, matchesRule } = match;
  const compareStarts = (a, b) => direction * (a.startInstant - b.startInstant);
  const fixed = fixedInstances
    .map((instance) => createOccurrence(compiled.event, instance, context.zone))
    .filter((occurrence) => isEligible(occurrence, direction, context))
    .sort(compareStarts);

  if (matchesRule) {
    for (const occurrence of iterateRuleOccurrences(compiled, direction, context)) {
      while (fixed.length > 0 && compareStarts(fixed[0], occurrence) < 0) yield fixed.shift();
      yield occurrence;
    }
  }
  yield* fixed;
}
