import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../context/tokens';

const MIN_BUTTON_WIDTH = 160;

/** Equal-width buttons side by side, stacked when they do not fit. */
function ButtonRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.item, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

export default ButtonRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  item: { flexGrow: 1, flexShrink: 1 },
});
