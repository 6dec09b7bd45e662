import NetInfo from '@react-native-community/netinfo';
import {network} from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

it('disables the reachability requests', () => {
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %p as %p', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation(handleState =>
    handleState({isConnected, isInternetReachable: false}),
  );
  const listener = jest.fn();

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('rereads the native state on refresh', () => {
  network.refresh();

  expect(NetInfo.refresh).toHaveBeenCalled();
});
