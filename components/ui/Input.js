import { TextInput } from 'react-native';
import { createStyleHook, usePalette } from '../../context/ThemeContext';
import { SIZE, TYPE } from '../../context/tokens';

/** A borderless themed TextInput. `label` is its accessible name and default placeholder. */
function Input({ label, style, ...props }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={palette.softInk}
      cursorColor={palette.accent}
      disableFullscreenUI
      style={[styles.input, style]}
      {...props}
    />
  );
}

export default Input;

const useStyles = createStyleHook((palette) => ({
  input: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.row,
    paddingHorizontal: 0,
    fontSize: TYPE.body.fontSize,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
