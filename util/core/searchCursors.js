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
  return getDirection(occurrence, nowInstant) === direction && isInWindow;
}

function* iterateRuleOccurrences(compiled, direction, context) {
  const { today, fromDay, toDay, viewerRules } = context;
  const lookBackDays = compiled.durationDays + ZONE_MARGIN_DAYS;
  const startDay = today - compiled.durationDays - direction * ZONE_MARGIN_DAYS;
  let day = findRuleDay(compiled, startDay, direction);
  while (day !== null && day >= fromDay - lookBackDays && day <= toDay + ZONE_MARGIN_DAYS) {
    const occurrence = createOccurrence(compiled, createRuleInstance(compiled, day), viewerRules);
    if (isEligible(occurrence, direction, context)) yield occurrence;
    day = findRuleDay(compiled, day + direction, direction);
  }
}

/** Merges `fixed` into `ruleOccurrences`, nearest start first. */
function* mergeOccurrences(fixed, ruleOccurrences, direction) {
  const compareStarts = (a, b) => direction * (a.startInstant - b.startInstant);
  fixed.sort(compareStarts);
  for (const occurrence of ruleOccurrences) {
    while (fixed.length > 0 && compareStarts(fixed[0], occurrence) < 0) yield fixed.shift();
    yield occurrence;
  }
  yield* fixed;
}

/** Returns `{direction, iterator}` for each direction in which `match` may have occurrences. */
export function createCursors({ compiled, fixedInstances, matchesRule }, context) {
  const fixed = fixedInstances.map((instance) =>
    createOccurrence(compiled, instance, context.viewerRules),
  );
  if (!compiled.event.rule) {
    return [{ direction: getDirection(fixed[0], context.nowInstant), iterator: fixed.values() }];
  }
  return [UPCOMING, PAST].map((direction) => {
    const eligible = fixed.filter((occurrence) => isEligible(occurrence, direction, context));
    const ruleOccurrences = matchesRule ? iterateRuleOccurrences(compiled, direction, context) : [];
    return { direction, iterator: mergeOccurrences(eligible, ruleOccurrences, direction) };
  });
}
