import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../context/tokens';
import Text from './Text';

/** A control beside its label, or below it when both do not fit. */
function LabelledRow({ label, labelVariant, children }) {
  return (
    <View style={styles.row}>
      <Text variant={labelVariant} style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

export default LabelledRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingVertical: (SIZE.row - SIZE.touchTarget) / 2,
  },
  label: { paddingVertical: SPACE.xs },
});
