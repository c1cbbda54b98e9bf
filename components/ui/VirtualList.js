import { LegendList } from '@legendapp/list/react-native';
import { Platform, StyleSheet } from 'react-native';

/** A recycling list. Rows must read the theme themselves, as a parent's render does not reach them. */
function VirtualList({ testID, scrollsToTop, ...props }) {
  // LegendList's web build would pass these ScrollView props to a DOM element.
  const nativeProps = Platform.select({
    native: {
      testID,
      scrollsToTop,
      keyboardDismissMode: 'on-drag',
      keyboardShouldPersistTaps: 'handled',
    },
  });
  return <LegendList recycleItems style={styles.list} {...nativeProps} {...props} />;
}

export default VirtualList;

const styles = StyleSheet.create({
  list: { flex: 1 },
});
