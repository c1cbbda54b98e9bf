import { createStyleHook } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACE } from '../../context/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const DEFAULT_TONES = { primary: 'onAccent', panel: 'ink', plain: 'accent' };

function Button({
  label,
  icon,
  variant = 'panel',
  tone = DEFAULT_TONES[variant],
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...props}>
      {icon && <Icon glyph={icon} tone={tone} />}
      <Text
        variant="strong"
        tone={tone}
        maxFontSizeMultiplier={variant === 'plain' ? MAX_FONT_SCALE.compact : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export default Button;

const useStyles = createStyleHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
  },
  primary: { minHeight: SIZE.row, paddingHorizontal: SPACE.lg, backgroundColor: palette.accent },
  panel: { minHeight: SIZE.row, backgroundColor: palette.panel },
  label: { flexShrink: 1, textAlign: 'center' },
}));
