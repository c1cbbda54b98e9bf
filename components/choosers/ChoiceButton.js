import { createStyleHook } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, RADIUS, SIZE } from '../../context/tokens';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** A day, month or year to choose: filled when selected, ringed when it contains today. */
function ChoiceButton({ label, isSelected, isCurrent, tone, style, ...props }) {
  const styles = useStyles();
  const unselectedTone = isCurrent ? 'accent' : tone;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.choice, style, isCurrent && styles.current, isSelected && styles.selected]}
      {...props}
    >
      <Text
        variant={isSelected || isCurrent ? 'action' : 'value'}
        tone={isSelected ? 'onAccent' : unselectedTone}
        maxFontSizeMultiplier={MAX_FONT_SCALE.grid}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export default ChoiceButton;

const useStyles = createStyleHook((palette) => ({
  choice: { alignItems: 'center', borderRadius: RADIUS.round },
  current: { borderWidth: SIZE.ring, borderColor: palette.accent },
  selected: { backgroundColor: palette.accent },
}));
