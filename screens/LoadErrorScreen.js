import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Button from '../components/ui/Button';
import MessageScreen from '../components/ui/MessageScreen';
import { NEWER_FORMAT } from '../util/core/storageErrors';

function LoadErrorScreen({ error, onRetry }) {
  if (error?.code === NEWER_FORMAT) {
    return (
      <MessageScreen
        icon={CircleArrowUp}
        title="Update Dayribbon"
        message="Your calendar was saved by a newer version. It is untouched, and opens after the update."
      />
    );
  }
  return (
    <MessageScreen
      icon={CircleAlert}
      title="Couldn’t open your calendar"
      message="The phone’s storage couldn’t be read. Nothing was changed."
    >
      <Button variant="primary" label="Retry" onPress={onRetry} />
    </MessageScreen>
  );
}

export default LoadErrorScreen;
