import { StyleSheet } from 'react-native';
import { SPACE } from '../../context/tokens';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" tone="danger" style={styles.message}>
      {message}
    </Text>
  );
}

export default FieldError;

const styles = StyleSheet.create({
  message: { paddingBottom: SPACE.md },
});
