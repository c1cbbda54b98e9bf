import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE } from '../../context/tokens';

function ColorDot({ hex }) {
  return <View style={[styles.dot, { backgroundColor: hex }]} />;
}

export default ColorDot;

const styles = StyleSheet.create({
  dot: { width: SIZE.dot, height: SIZE.dot, borderRadius: RADIUS.round },
});
