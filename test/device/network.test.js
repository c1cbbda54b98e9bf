import NetInfo from '@react-native-community/netinfo';
import { subscribeToNetwork } from '../../util/device/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the reachability request is disabled', () => {
  subscribeToNetwork(() => {});
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s means online: %s', (isConnected, expected) => {
  const listener = jest.fn();
  subscribeToNetwork(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenLastCalledWith(expected);
});
