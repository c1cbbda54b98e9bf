import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACE } from '../../context/tokens';
import Notice from './Notice';

/** A Notice below a screen's header, visible at any scroll position. */
function Banner({ message, isError, onDismiss }) {
  if (!message) return null;
  return (
    <View style={styles.container}>
      <Notice message={message} isError={isError} actionLabel="OK" onAction={onDismiss} />
    </View>
  );
}

export default Banner;

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
});
