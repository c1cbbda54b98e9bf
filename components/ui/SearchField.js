import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SIZE, SPACE } from '../../context/tokens';
import Card from './Card';
import IconButton from './IconButton';
import TextField from './TextField';

function SearchField({ value, onChangeText, ...inputProps }) {
  const inputRef = useRef(null);

  function clearQuery() {
    onChangeText('');
    inputRef.current.focus();
  }

  const clearButton = (
    <IconButton
      icon={X}
      label="Clear"
      tone="softInk"
      size={SIZE.icon}
      style={styles.clearButton}
      onPress={clearQuery}
    />
  );

  return (
    <View style={styles.column}>
      <Card>
        <TextField
          ref={inputRef}
          icon={Search}
          value={value}
          onChangeText={onChangeText}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={value !== '' && clearButton}
          {...inputProps}
        />
      </Card>
    </View>
  );
}

export default SearchField;

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.xs },
  clearButton: { marginRight: -SPACE.md },
});
