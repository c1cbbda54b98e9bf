import { View } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, RADIUS, SHADOW, SIZE, SPACE } from '../../context/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A single choice among `options`, each `{value, label, icon?}`. */
function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'ink' : 'softInk';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon glyph={option.icon} tone={tone} size={SIZE.smallIcon} />}
              <Text variant="control" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export default SegmentedControl;

const TRACK_INSET = (SIZE.touchTarget - SIZE.chip) / 2;

const useStyles = createStyleHook((palette) => ({
  group: { flexDirection: 'row', paddingHorizontal: TRACK_INSET },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: RADIUS.card,
    backgroundColor: palette.panel,
  },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.inline,
    height: SIZE.chip - 2 * TRACK_INSET,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.chip,
  },
  selected: { backgroundColor: palette.raised, boxShadow: SHADOW.raised },
}));
