import { View } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACE } from '../../context/tokens';
import Text from './Text';
import Touchable from './Touchable';

/** A compact button: 'raised' displays a value on a Card, 'outline' is an action on the page. */
function Chip({ label, variant = 'raised', tone, ...props }) {
  const styles = useStyles();
  const isOutline = variant === 'outline';
  return (
    <Touchable {...props}>
      <View style={[styles.chip, styles[variant]]}>
        <Text
          variant={isOutline ? 'action' : 'value'}
          tone={isOutline ? 'accent' : tone}
          maxFontSizeMultiplier={isOutline ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.list}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export default Chip;

const useStyles = createStyleHook((palette) => ({
  chip: { minHeight: SIZE.chip, alignItems: 'center', justifyContent: 'center' },
  raised: {
    paddingHorizontal: SPACE.sm + SPACE.xxs,
    borderRadius: RADIUS.chip,
    backgroundColor: palette.raised,
  },
  outline: {
    paddingHorizontal: SPACE.card,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.hairline,
    borderColor: palette.line,
  },
}));
