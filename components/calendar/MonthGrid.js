import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSettingsStore } from '../../context/AppContext';
import { SIZE, SPACE } from '../../context/tokens';
import WeekdayLabels from '../choosers/WeekdayLabels';
import { useLayoutSize } from '../ui/useLayoutSize';
import MonthPager from './MonthPager';

// In a lower window the floating button would cover a whole cell, so it gets its own margin.
const SHORT_WINDOW_HEIGHT = 500;

function MonthGrid(cellHandlers) {
  const weekStart = useSettingsStore((state) => state.weekStart);
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { bottom } = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();

  return (
    <View style={[styles.fill, isShortWindow && styles.buttonMargin, { marginBottom: bottom }]}>
      <WeekdayLabels />
      <View testID="month-grid" style={styles.fill} onLayout={handleLayout}>
        {size && <MonthPager size={size} weekStart={weekStart} {...cellHandlers} />}
      </View>
    </View>
  );
}

export default memo(MonthGrid);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttonMargin: { marginRight: SIZE.floatingButton + SPACE.lg },
});
