import { View } from 'react-native';
import { useSettingsStore } from '../../context/AppContext';
import { createStyleHook } from '../../context/ThemeContext';
import { SIZE, SPACE } from '../../context/tokens';
import { formatWeekday } from '../../util/core/dateFormat';
import { listWeekdays } from '../../util/core/days';
import ChoiceButton from '../choosers/ChoiceButton';
import FieldError from '../ui/FieldError';

function WeekdayChips({ weekdays, error, onChange }) {
  const styles = useStyles();
  const weekStart = useSettingsStore((state) => state.weekStart);

  function toggleWeekday(weekday) {
    const others = weekdays.filter((other) => other !== weekday);
    onChange(weekdays.includes(weekday) ? others : [...others, weekday]);
  }

  return (
    <>
      <View style={styles.row}>
        {listWeekdays(weekStart).map((weekday) => (
          <ChoiceButton
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday)}
            label={formatWeekday(weekday)[0]}
            isSelected={weekdays.includes(weekday)}
            hitSlop={SPACE.xs}
            style={styles.chip}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
      <FieldError message={error} />
    </>
  );
}

export default WeekdayChips;

const useStyles = createStyleHook((palette) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.xxs,
    marginHorizontal: -SPACE.xs,
    paddingVertical: SPACE.md,
  },
  // Seven full-size targets exceed a 320-point screen; there they narrow and hitSlop compensates.
  chip: { flexShrink: 1, width: SIZE.touchTarget, minWidth: 0, backgroundColor: palette.raised },
}));
