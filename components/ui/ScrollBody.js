import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SIZE, SPACE } from '../../context/tokens';

/** The scrolling column of a screen. It keeps the focused input above the keyboard. */
function ScrollBody({ ref, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView ref={ref} bottomOffset={SIZE.row} keyboardShouldPersistTaps="handled">
      <View style={[styles.column, { paddingBottom: bottom + SPACE.lg }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

export default ScrollBody;

const styles = StyleSheet.create({
  column: {
    ...CONTENT_COLUMN,
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
  },
});
