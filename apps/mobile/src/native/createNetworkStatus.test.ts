import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createEmitter } from '../../test/fakes/createEmitter';
import { createNetworkStatus } from './createNetworkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

it('turns off the reachability probe before any listener exists', () => {
  createNetworkStatus(createEmitter());

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as online %s, whatever the reachability', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkStatus(createEmitter()).subscribe(listener);
  const [notifyListener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  notifyListener({ isConnected, isInternetReachable: false } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('reads the status again on returning to the foreground', () => {
  const lifecycle = createEmitter<boolean>();
  createNetworkStatus(lifecycle).subscribe(jest.fn());

  lifecycle.emit(false);
  lifecycle.emit(true);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
