import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../context/tokens';
import FieldError from './FieldError';
import Icon from './Icon';
import Input from './Input';

/** A Card row with an input and, below it, the input's error. */
function TextField({ icon, error, trailing, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <>
      <View style={styles.row}>
        {icon && (
          <View style={styles.icon}>
            <Icon glyph={icon} tone={isFocused ? 'accent' : 'softInk'} />
          </View>
        )}
        <Input
          style={[styles.input, style]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </>
  );
}

export default TextField;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  icon: { alignSelf: 'flex-start', justifyContent: 'center', height: SIZE.row },
  input: { flex: 1 },
});
