import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/ThemeContext';
import { SIZE, SPACE } from '../../context/tokens';
import Text from './Text';

function Progress({ label }) {
  const palette = usePalette();
  return (
    <View role="status" style={styles.row}>
      <ActivityIndicator aria-hidden color={palette.accent} />
      <Text variant="control" tone="softInk">
        {label}
      </Text>
    </View>
  );
}

export default Progress;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.row,
  },
});
