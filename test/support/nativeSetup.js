import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';
import { NOW } from './calendar';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never calls onDismiss. This one does so on iOS only, like the native view.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { Component } = require('react');
  const { Platform, View } = require('react-native');
  class Modal extends Component {
    componentDidUpdate({ visible: wasVisible }) {
      if (Platform.OS === 'ios' && wasVisible && !this.props.visible) this.props.onDismiss?.();
    }

    render() {
      const { visible = true, onRequestClose, children } = this.props;
      if (!visible) return null;
      return (
        <View testID="modal" onRequestClose={onRequestClose}>
          {children}
        </View>
      );
    }
  }
  return { __esModule: true, default: Modal };
});

setUpTests();

beforeEach(() => jest.useFakeTimers({ now: NOW }));
