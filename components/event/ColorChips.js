import { View } from 'react-native';
import { useCalendarStore } from '../../context/AppContext';
import { createStyleHook } from '../../context/ThemeContext';
import { RADIUS, SIZE, SPACE } from '../../context/tokens';
import { findColor } from '../../util/core/colors';
import ColorDot from '../ui/ColorDot';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

function ColorChips({ colorId, onChange }) {
  const styles = useStyles();
  const colors = useCalendarStore((state) => state.colors);
  const selectedColor = findColor(colors, colorId);
  return (
    <View role="radiogroup" aria-label="Color" style={styles.group}>
      {colors.map((color) => (
        <Touchable
          key={color.id}
          role="radio"
          aria-checked={color === selectedColor}
          style={[styles.chip, color === selectedColor && { borderColor: color.hex }]}
          onPress={() => onChange(color.id)}
        >
          <ColorDot hex={color.hex} />
          <Text variant="value" style={styles.name}>
            {color.name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export default ColorChips;

const useStyles = createStyleHook((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.inline },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.inline,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    borderWidth: SIZE.ring,
    borderColor: palette.panel,
    borderRadius: RADIUS.chip,
    backgroundColor: palette.panel,
  },
  name: { flexShrink: 1 },
}));
