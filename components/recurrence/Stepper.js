import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { createStyleHook } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACE, TYPE } from '../../context/tokens';
import { parseIntegerInput } from '../../util/core/typedInput';
import FieldError from '../ui/FieldError';
import IconButton from '../ui/IconButton';
import Input from '../ui/Input';
import Row from '../ui/Row';

/** A Card row for an integer that can be stepped or typed. `value` is the text as typed. */
function Stepper({ label, value, range, error, onChange }) {
  const styles = useStyles();
  const number = parseIntegerInput(value, { min: 0, max: Infinity }) ?? 0;

  const renderButton = (icon, action, step) => {
    const stepped = Math.min(range.max, Math.max(range.min, number + step));
    return (
      <IconButton
        icon={icon}
        label={`${action} ${label.toLowerCase()}`}
        size={SIZE.icon}
        disabled={stepped === number}
        style={styles.button}
        onPress={() => onChange(String(stepped))}
      />
    );
  };

  const controls = (
    <View style={styles.controls}>
      {renderButton(Minus, 'Decrease', -1)}
      <Input
        label={label}
        placeholder=""
        value={value}
        onChangeText={onChange}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.input}
      />
      {renderButton(Plus, 'Increase', 1)}
    </View>
  );

  return (
    <>
      <Row label={label} trailing={controls} />
      <FieldError message={error} />
    </>
  );
}

export default Stepper;

const useStyles = createStyleHook((palette) => ({
  controls: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.xs },
  // The border is part of the touch target, and has the color of the Card behind it.
  button: {
    borderWidth: SPACE.xs,
    borderColor: palette.panel,
    borderRadius: RADIUS.chip + SPACE.xs,
    backgroundColor: palette.raised,
  },
  input: { width: SIZE.touchTarget, textAlign: 'center', fontWeight: TYPE.strong.fontWeight },
}));
