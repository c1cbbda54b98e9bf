import { StyleSheet, View } from 'react-native';
import { useSettingsStore } from '../../context/AppContext';
import { MAX_FONT_SCALE, SPACE } from '../../context/tokens';
import { formatShortWeekday } from '../../util/core/dateFormat';
import { listWeekdays } from '../../util/core/days';
import Text from '../ui/Text';

/** Hidden from screen readers: the name of each day includes its weekday. */
function WeekdayLabels() {
  const weekStart = useSettingsStore((state) => state.weekStart);
  return (
    <View aria-hidden style={styles.row}>
      {listWeekdays(weekStart).map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          tone="softInk"
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          style={styles.label}
        >
          {formatShortWeekday(weekday)}
        </Text>
      ))}
    </View>
  );
}

export default WeekdayLabels;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACE.xs },
  label: { flex: 1, textAlign: 'center' },
});
