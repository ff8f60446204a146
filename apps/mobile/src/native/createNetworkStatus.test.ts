import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkStatus } from './createNetworkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it('turns off the reachability probe before any listener exists', () => {
  createNetworkStatus();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as online %s, whatever the reachability', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);
  const [notifyListener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  notifyListener({ isConnected, isInternetReachable: false } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
