import { Text as NativeText } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { TYPE } from '../../context/tokens';

/** `variant` is a key of TYPE; `tone` is a text role of the palette. */
function Text({ variant = 'body', tone = 'ink', style, ...props }) {
  const styles = useStyles();
  return <NativeText style={[styles.text, styles[variant], styles[tone], style]} {...props} />;
}

export default Text;

const useStyles = createStyleHook((palette) => ({
  text: { fontVariant: ['tabular-nums'], textAlign: 'left' },
  ...TYPE,
  ink: { color: palette.ink },
  softInk: { color: palette.softInk },
  accent: { color: palette.accent },
  onAccent: { color: palette.onAccent },
  holiday: { color: palette.holiday },
  danger: { color: palette.danger },
}));
