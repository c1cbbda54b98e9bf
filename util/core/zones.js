/**
 * Conversion between instants and wall times, on cached UTC offsets.
 *
 * Offsets come from Intl.DateTimeFormat, with the options that the dayjs timezone plugin uses.
 * The plugin has no Hermes-safe call for the offset at an instant, and its result for a
 * repeated wall time depends on the current date.
 */
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from './days';
import { memoize } from './memoize';

dayjs.extend(timezone);

/** Upper bound on the difference between the dates of one instant in two zones. */
export const ZONE_MARGIN_DAYS = 2;

// Since 1940 the transitions of every zone are over 6 days apart, so a block has at most one.
const BLOCK_MINUTES = 6 * MINUTES_PER_DAY;

const getFormatter = memoize(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

function readOffset(instant, zone) {
  const parts = {};
  for (const { type, value } of getFormatter(zone).formatToParts(instant * MS_PER_MINUTE)) {
    parts[type] = value;
  }
  // With hour12: false, some engines format midnight as hour 24.
  const wallMs = Date.UTC(parts.year, parts.month - 1, parts.day, parts.hour % 24, parts.minute);
  return wallMs / MS_PER_MINUTE - instant;
}

/** Binary search for the first instant in the block whose offset is not `startOffset`. */
function findTransition(blockStart, startOffset, zone) {
  let low = blockStart;
  let high = blockStart + BLOCK_MINUTES;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (readOffset(middle, zone) === startOffset) low = middle;
    else high = middle;
  }
  return high;
}

const getOffsetLookup = memoize((zone) => {
  const getStartOffset = memoize((blockIndex) => readOffset(blockIndex * BLOCK_MINUTES, zone));
  const getBlock = memoize((blockIndex) => {
    const startOffset = getStartOffset(blockIndex);
    const endOffset = getStartOffset(blockIndex + 1);
    const transition =
      startOffset === endOffset
        ? Infinity
        : findTransition(blockIndex * BLOCK_MINUTES, startOffset, zone);
    return { startOffset, endOffset, transition };
  });
  return (instant) => {
    const block = getBlock(Math.floor(instant / BLOCK_MINUTES));
    return instant < block.transition ? block.startOffset : block.endOffset;
  };
});

export function toWallTime(instant, zone) {
  return instant + getOffsetLookup(zone)(instant);
}

/** A skipped `wallTime` moves forward by the gap; a repeated one resolves to its first pass. */
export function toInstant(wallTime, zone) {
  const getOffset = getOffsetLookup(zone);
  const earlierOffset = getOffset(wallTime - MINUTES_PER_DAY);
  const laterOffset = getOffset(wallTime - earlierOffset);
  const isAfterTransition =
    laterOffset !== earlierOffset && getOffset(wallTime - laterOffset) === laterOffset;
  return wallTime - (isAfterTransition ? laterOffset : earlierOffset);
}

export function getWallTimeAt(epochMs, zone) {
  return toWallTime(Math.floor(epochMs / MS_PER_MINUTE), zone);
}

export const isSupportedZone = memoize((zone) => {
  try {
    return dayjs.tz('2000-01-01', zone).isValid();
  } catch {
    return false;
  }
});
