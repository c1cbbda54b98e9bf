/** Conversion between instants and wall times, on cached UTC offsets. */
import { MINUTES_PER_DAY, MS_PER_MINUTE } from './days';
import { memoize } from './memoize';
import { readOffset } from './zoneOffsets';

/** Upper bound on the difference between the dates of one instant in two zones. */
export const ZONE_MARGIN_DAYS = 2;

// Since 1940 the transitions of every zone are over 6 days apart, so a block has at most one.
const BLOCK_MINUTES = 6 * MINUTES_PER_DAY;

/**
 * Returns the blocks of `zone` by index. In a block, `startOffset` is known to apply up to the
 * instant `low` and `endOffset` from the instant `high`; a transition lies between the two.
 */
function createBlockReader(zone) {
  const getStartOffset = memoize((blockIndex) => readOffset(blockIndex * BLOCK_MINUTES, zone));
  return memoize((blockIndex) => {
    const start = blockIndex * BLOCK_MINUTES;
    const end = start + BLOCK_MINUTES;
    const startOffset = getStartOffset(blockIndex);
    const endOffset = getStartOffset(blockIndex + 1);
    return {
      start,
      end,
      startOffset,
      endOffset,
      low: startOffset === endOffset ? end : start,
      high: end,
    };
  });
}

/** One step of the binary search for the transition in `block`. */
function bisectBlock(block, zone) {
  const middle = Math.floor((block.low + block.high) / 2);
  if (readOffset(middle, zone) === block.startOffset) block.low = middle;
  else block.high = middle;
}

/** Returns `getOffset(instant)` and `toInstant(wallTime)` for `zone`. */
export const getZoneRules = memoize((zone) => {
  const readBlock = createBlockReader(zone);
  // Consecutive calls mostly fall in the same block.
  let block = { start: 0, end: 0 };

  function getOffset(instant) {
    if (instant < block.start || instant >= block.end) {
      block = readBlock(Math.floor(instant / BLOCK_MINUTES));
    }
    while (instant > block.low && instant < block.high) bisectBlock(block, zone);
    return instant <= block.low ? block.startOffset : block.endOffset;
  }

  /** A skipped `wallTime` moves forward by the gap; a repeated one resolves to its first pass. */
  function toInstant(wallTime) {
    const earlierOffset = getOffset(wallTime - MINUTES_PER_DAY);
    const laterOffset = getOffset(wallTime - earlierOffset);
    const isAfterTransition =
      laterOffset !== earlierOffset && getOffset(wallTime - laterOffset) === laterOffset;
    return wallTime - (isAfterTransition ? laterOffset : earlierOffset);
  }

  return { getOffset, toInstant };
});

export function toWallTime(instant, zone) {
  return instant + getZoneRules(zone).getOffset(instant);
}

export function getWallTimeAt(epochMs, zone) {
  return toWallTime(Math.floor(epochMs / MS_PER_MINUTE), zone);
}
