import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import Button from './Button';
import MessageScreen from './MessageScreen';

class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.crashReporter.record(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <MessageScreen
        icon={CircleAlert}
        title="Something went wrong"
        message="Everything you saved is still on this phone."
      >
        <Button
          variant="primary"
          label="Back to calendar"
          onPress={() => this.setState({ hasCrashed: false })}
        />
      </MessageScreen>
    );
  }
}

export default CrashBoundary;
