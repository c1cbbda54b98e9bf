import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createStyleHook, usePalette } from '../../context/ThemeContext';
import { DURATION_MS, RADIUS, SHADOW } from '../../context/tokens';
import Touchable from './Touchable';

const THUMB_SIZE = 22;
const THUMB_INSET = 3;
const THUMB_TRAVEL = 18;

function Toggle({ label, value, onChange }) {
  const styles = useStyles();
  const palette = usePalette();
  const transitionDuration = useReducedMotion() ? 0 : DURATION_MS.toggle;
  const trackStyle = {
    backgroundColor: value ? palette.accent : palette.track,
    transitionProperty: 'backgroundColor',
    transitionDuration,
  };
  const thumbStyle = {
    transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform',
    transitionDuration,
  };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </Touchable>
  );
}

export default Toggle;

const useStyles = createStyleHook((palette) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: RADIUS.round,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: palette.thumb,
    boxShadow: SHADOW.raised,
  },
}));
