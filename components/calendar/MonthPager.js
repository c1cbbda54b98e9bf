import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useViewStore } from '../../context/AppContext';
import { getGridRange, GRID_WEEK_COUNT } from '../../util/core/monthLayout';
import { getGridMetrics } from './gridMetrics';
import PagerPage from './PagerPage';
import { useDaySource } from './useDaySource';
import { useMonthSwipe } from './useMonthSwipe';
import { usePressGuard } from './usePressGuard';

const LONG_PRESS_MS = 400;

function MonthPager({ size, weekStart, onOpenDay, onAddEvent }) {
  const { fontScale } = useWindowDimensions();
  const daySource = useDaySource();
  const month = useViewStore((state) => state.visibleMonth);
  const setVisibleMonth = useViewStore((state) => state.setVisibleMonth);
  const { setGestureActive, handlePress } = usePressGuard(onOpenDay);
  const { panGesture, position } = useMonthSwipe({
    month,
    pageWidth: size.width,
    onMonthChange: setVisibleMonth,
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
        {[month - 1, month, month + 1].map((pageMonth) => (
          <PagerPage
            key={pageMonth}
            month={pageMonth}
            isCurrent={pageMonth === month}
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
