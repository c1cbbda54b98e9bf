import Check from 'lucide-react-native/icons/check';
import { useToday } from '../../context/AppContext';
import { createStyleHook } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACE } from '../../context/tokens';
import { formatDuration } from '../../util/core/dateFormat';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

function TimeStep({ minuteOfDay, duration = 0, isSelected, onSelect }) {
  const styles = useStyles();
  const { dateFormat } = useToday();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.step, isSelected && styles.selected]}
      onPress={() => onSelect(minuteOfDay)}
    >
      <Text
        variant={isSelected ? 'strong' : 'body'}
        tone={isSelected ? 'accent' : 'ink'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.grid}
      >
        {dateFormat.formatTime(minuteOfDay)}
      </Text>
      <Text
        variant="secondary"
        tone="softInk"
        maxFontSizeMultiplier={MAX_FONT_SCALE.grid}
        style={styles.duration}
      >
        {formatDuration(duration)}
      </Text>
      {isSelected && <Icon glyph={Check} tone="accent" />}
    </Touchable>
  );
}

export default TimeStep;

const useStyles = createStyleHook((palette) => ({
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
