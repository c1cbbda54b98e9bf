import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useViewStore } from '../../context/AppContext';
import { floorMod } from '../../util/core/days';
import { getGridRange, GRID_WEEK_COUNT } from '../../util/core/monthLayout';
import { getGridMetrics } from './gridMetrics';
import PagerPage from './PagerPage';
import { useDaySource } from './useDaySource';
import { useMonthSwipe } from './useMonthSwipe';
import { usePressGuard } from './usePressGuard';

const LONG_PRESS_MS = 400;

/** Returns each slot's offset from the current page. The slot that leaves on one side is reused. */
function listSlotOffsets(pageIndex) {
  return [0, 1, 2].map((slot) => floorMod(slot - pageIndex + 1, 3) - 1);
}

function MonthPager({ size, weekStart, onOpenDay, onAddEvent }) {
  const { fontScale } = useWindowDimensions();
  const daySource = useDaySource();
  const month = useViewStore((state) => state.visibleMonth);
  const stepMonth = useViewStore((state) => state.stepMonth);
  const { setGestureActive, handlePress } = usePressGuard(onOpenDay);
  const { panGesture, pageIndex, position } = useMonthSwipe({
    pageWidth: size.width,
    onStep: stepMonth,
    onActiveChange: setGestureActive,
  });

  const longPressGesture = Gesture.LongPress()
    .withTestId('day-long-press')
    .minDuration(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const column = Math.floor((x / size.width) * 7);
      const weekIndex = Math.floor((y / size.height) * GRID_WEEK_COUNT);
      setGestureActive(true);
      onAddEvent(getGridRange(month, weekStart).fromDay + weekIndex * 7 + column);
    })
    .onEnd(() => setGestureActive(false));

  const pageProps = useMemo(
    () => ({
      daySource,
      weekStart,
      metrics: getGridMetrics(size, fontScale),
      onOpenDay: handlePress,
      onAddEvent,
    }),
    [daySource, fontScale, handlePress, onAddEvent, size, weekStart],
  );

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, longPressGesture)}>
      <View collapsable={false} style={styles.viewport}>
        {listSlotOffsets(pageIndex).map((offset, slot) => (
          <PagerPage
            key={slot}
            pageIndex={pageIndex + offset}
            month={month + offset}
            isCurrent={offset === 0}
            position={position}
            pageWidth={size.width}
            pageProps={pageProps}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

export default MonthPager;

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
