import { MAX_FONT_SCALE, SIZE, SPACE, TYPE } from '../../context/tokens';
import { GRID_WEEK_COUNT } from '../../util/core/monthLayout';

const DAY_NUMBER_SIZE = { regular: 27, compact: 21 };
const COMPACT_WEEK_HEIGHT = 80;
const WIDE_COLUMN_WIDTH = 90;
// Mean advance of a Latin character, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.54;

/** Computes the sizes within a month page of `width` by `height` points. */
export function getGridMetrics({ width, height }, fontScale) {
  const columnWidth = width / 7;
  const weekHeight = height / GRID_WEEK_COUNT - SIZE.hairline;
  const isCompact = weekHeight < COMPACT_WEEK_HEIGHT;
  const barVariant = columnWidth > WIDE_COLUMN_WIDTH && !isCompact ? 'wideBar' : 'bar';
  const barScale = Math.min(fontScale, MAX_FONT_SCALE.grid);
  const numberScale = Math.min(fontScale, MAX_FONT_SCALE.compact);

  const numberSize = Math.ceil(DAY_NUMBER_SIZE[isCompact ? 'compact' : 'regular'] * numberScale);
  const headerHeight = numberSize + (isCompact ? SPACE.xxs : SPACE.xs);
  const laneHeight = Math.ceil(TYPE[barVariant].lineHeight * barScale) + SPACE.xxs;
  const characterWidth = TYPE[barVariant].fontSize * barScale * CHARACTER_WIDTH_RATIO;
  return {
    columnWidth,
    numberSize,
    numberVariant: isCompact ? 'caption' : 'control',
    headerHeight,
    barVariant,
    laneHeight,
    laneCount: Math.max(0, Math.floor((weekHeight - headerHeight) / laneHeight)),
    charactersPerLine: Math.floor((columnWidth - SPACE.xs) / characterWidth),
  };
}

export function getLaneTop({ headerHeight, laneHeight }, lane) {
  return headerHeight + lane * laneHeight;
}
