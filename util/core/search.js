import { addMonths, getDay, MS_PER_MINUTE } from './days';
import { compileEvent } from './expansion';
import { memoize } from './memoize';
import { compareOccurrences } from './occurrences';
import { createCursors, PAST, UPCOMING } from './searchCursors';
import { foldQuery, foldText } from './textFolding';
import { getZoneRules, toWallTime, ZONE_MARGIN_DAYS } from './zones';

export const MAX_RESULT_COUNT = 200;
const SERIES_WINDOW_MONTHS = 5 * 12;

// A folded query contains no line break, so it cannot match across two fields.
const getSearchText = memoize(
  ({ title, location, notes }) => [title, location, notes].filter(Boolean).map(foldText).join('\n'),
  new WeakMap(),
);

function findMatches(events, foldedQuery) {
  const matches = [];
  const matchesQuery = (fields) => getSearchText(fields).includes(foldedQuery);
  for (const event of events) {
    if (!event.rule && !matchesQuery(event)) continue;
    const compiled = compileEvent(event);
    const matchesRule = compiled.schedule !== null && matchesQuery(event);
    const fixedInstances = event.rule
      ? compiled.fixedInstances.filter(({ fields }) => matchesQuery(fields))
      : compiled.fixedInstances;
    if (matchesRule || fixedInstances.length > 0) {
      matches.push({ compiled, fixedInstances, matchesRule });
    }
  }
  return matches;
}

/** Drops, without zone conversion, the one-off events that cannot be among the nearest results. */
function dropDistantMatches(matches, today) {
  const isOneOff = ({ compiled }) => !compiled.event.rule;
  const distances = matches
    .filter(isOneOff)
    .map(({ fixedInstances }) => Math.abs(getDay(fixedInstances[0].start) - today));
  if (distances.length <= MAX_RESULT_COUNT) return matches;

  // Keeps one match over the limit, so that the truncation is still detected.
  const radius = Int32Array.from(distances).sort()[MAX_RESULT_COUNT] + 2 * (ZONE_MARGIN_DAYS + 1);
  const isNear = ({ start, end }) =>
    getDay(start) <= today + radius && getDay(end) >= today - radius;
  return matches.filter((match) => !isOneOff(match) || isNear(match.fixedInstances[0]));
}

function readCandidate(iterator, direction, nowInstant) {
  const { value: occurrence, done } = iterator.next();
  if (done) return null;
  const distance = Math.max(0, direction * (occurrence.startInstant - nowInstant));
  return { occurrence, distance, direction, iterator };
}

function compareCandidates(a, b) {
  return (
    a.distance - b.distance ||
    b.direction - a.direction ||
    compareOccurrences(a.occurrence, b.occurrence)
  );
}

/** Merges the remainders of the iterators behind `candidates`, and returns the nearest `limit`. */
function readNextCandidates(candidates, limit, nowInstant) {
  const readNext = ({ iterator, direction }) => readCandidate(iterator, direction, nowInstant);
  const queue = candidates.map(readNext).filter(Boolean).sort(compareCandidates);
  const merged = [];
  while (queue.length > 0 && merged.length < limit) {
    const nearest = queue.shift();
    merged.push(nearest);
    const next = readNext(nearest);
    if (!next) continue;
    const index = queue.findIndex((queued) => compareCandidates(next, queued) < 0);
    queue.splice(index < 0 ? queue.length : index, 0, next);
  }
  return merged;
}

/** Returns each event's nearest occurrence in both directions first, then the other occurrences. */
function rankCandidates(matches, context) {
  const candidates = [];
  for (const match of matches) {
    for (const { iterator, direction } of createCursors(match, context)) {
      const candidate = readCandidate(iterator, direction, context.nowInstant);
      if (candidate) candidates.push(candidate);
    }
  }
  candidates.sort(compareCandidates);
  const missingCount = MAX_RESULT_COUNT + 1 - candidates.length;
  if (missingCount <= 0) return candidates;
  return candidates.concat(readNextCandidates(candidates, missingCount, context.nowInstant));
}

/**
 * Finds the occurrences whose title, location or notes contain `query`.
 *
 * @param {import('./records').Event[]} events
 * @param {{query: string, now: number, zone: string}} options `now` is epoch milliseconds.
 * @returns {{upcoming: object[], past: object[], truncated: boolean}} Each group nearest first.
 */
export function searchEvents(events, { query, now, zone }) {
  const foldedQuery = foldQuery(query);
  if (foldedQuery === '') return { upcoming: [], past: [], truncated: false };

  const nowInstant = Math.floor(now / MS_PER_MINUTE);
  const today = getDay(toWallTime(nowInstant, zone));
  const fromDay = addMonths(today, -SERIES_WINDOW_MONTHS);
  const toDay = addMonths(today, SERIES_WINDOW_MONTHS);
  const matches = dropDistantMatches(findMatches(events, foldedQuery), today);
  const viewerRules = getZoneRules(zone);
  const ranked = rankCandidates(matches, { nowInstant, today, fromDay, toDay, viewerRules });

  const selected = ranked.slice(0, MAX_RESULT_COUNT).sort(compareCandidates);
  const getGroup = (direction) =>
    selected.filter((item) => item.direction === direction).map((item) => item.occurrence);
  return {
    upcoming: getGroup(UPCOMING),
    past: getGroup(PAST),
    truncated: ranked.length > MAX_RESULT_COUNT,
  };
}
