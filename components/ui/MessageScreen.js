import { ScrollView, StyleSheet } from 'react-native';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** A screen that consists of one EmptyState. */
function MessageScreen(props) {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}

export default MessageScreen;

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
