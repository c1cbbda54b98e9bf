import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/tokens';

/** The scrolling content of a Sheet. */
function SheetBody({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
      {/* Claims touches between controls, which the sheet's swipe responder would block. */}
      <View style={styles.content} onStartShouldSetResponder={() => true}>
        {children}
      </View>
    </ScrollView>
  );
}

export default SheetBody;

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: SPACE.gutter },
});
