import { LegendList } from '@legendapp/list/react-native';
import Check from 'lucide-react-native/icons/check';
import { useToday } from '../../context/AppContext';
import { createStyleHook } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACE } from '../../context/tokens';
import { formatDuration } from '../../util/core/dateFormat';
import { getMinuteOfDay, MINUTES_PER_DAY } from '../../util/core/days';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const STEP_MINUTES = 15;
const VISIBLE_STEP_COUNT = 6.5;
const STEPS = Array.from(
  { length: MINUTES_PER_DAY / STEP_MINUTES },
  (_, index) => index * STEP_MINUTES,
);

/** The times of one day from `firstMinute`. `getDuration`, if given, labels each with a length. */
function TimeSteps({ minuteOfDay, firstMinute = 0, getDuration, onSelect }) {
  const styles = useStyles();
  const { dateFormat } = useToday();
  const steps = [...new Set([...STEPS, minuteOfDay])].sort(
    (a, b) => getMinuteOfDay(a - firstMinute) - getMinuteOfDay(b - firstMinute),
  );

  function renderStep({ item: step }) {
    const isSelected = step === minuteOfDay;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        style={[styles.step, isSelected && styles.selected]}
        onPress={() => onSelect(step)}
      >
        <Text
          variant={isSelected ? 'strong' : 'body'}
          tone={isSelected ? 'accent' : 'ink'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.grid}
        >
          {dateFormat.formatTime(step)}
        </Text>
        <Text
          variant="secondary"
          tone="softInk"
          maxFontSizeMultiplier={MAX_FONT_SCALE.grid}
          style={styles.duration}
        >
          {getDuration && formatDuration(getDuration(step))}
        </Text>
        {isSelected && <Icon glyph={Check} tone="accent" />}
      </Touchable>
    );
  }

  return (
    <LegendList
      data={steps}
      extraData={minuteOfDay}
      keyExtractor={String}
      renderItem={renderStep}
      getFixedItemSize={() => SIZE.touchTarget}
      estimatedItemSize={SIZE.touchTarget}
      initialScrollIndex={Math.max(0, steps.indexOf(minuteOfDay) - 2)}
      keyboardShouldPersistTaps="handled"
      recycleItems
      style={styles.list}
    />
  );
}

export default TimeSteps;

const useStyles = createStyleHook((palette) => ({
  list: { height: VISIBLE_STEP_COUNT * SIZE.touchTarget, flexGrow: 0, flexShrink: 1 },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    height: SIZE.touchTarget,
    marginHorizontal: SPACE.gutter,
    paddingHorizontal: SPACE.card,
    borderRadius: RADIUS.card,
  },
  selected: { backgroundColor: palette.panel },
  duration: { flex: 1 },
}));
