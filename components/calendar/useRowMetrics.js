import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useToday } from '../../context/AppContext';
import { MAX_FONT_SCALE } from '../../context/tokens';

const ROW_HEIGHT = 52;
const LABEL_HEIGHT = 32;
const DAY_RING_SIZE = 34;
const TIME_COLUMN_WIDTH = { hour24: 50, hour12: 62 };

/** The sizes of list rows. Fixed sizes let a list open at an exact row without measuring. */
export function useRowMetrics() {
  const { fontScale } = useWindowDimensions();
  const { uses24HourClock } = useToday().dateFormat;
  return useMemo(() => {
    const scaleSize = (size, maxScale) =>
      Math.ceil(size * Math.min(Math.max(fontScale, 1), maxScale));
    const timeColumnWidth = TIME_COLUMN_WIDTH[uses24HourClock ? 'hour24' : 'hour12'];
    return {
      rowHeight: scaleSize(ROW_HEIGHT, MAX_FONT_SCALE.list),
      labelHeight: scaleSize(LABEL_HEIGHT, MAX_FONT_SCALE.compact),
      ringSize: scaleSize(DAY_RING_SIZE, MAX_FONT_SCALE.compact),
      timeColumnWidth: scaleSize(timeColumnWidth, MAX_FONT_SCALE.compact),
    };
  }, [fontScale, uses24HourClock]);
}
