import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('reachability is probed on our own server', () => {
  createConnectivity('https://reinette.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://reinette.example.com/health',
      useNativeReachability: false,
    }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('state %j reports online as %s', (state, expected) => {
  const listener = jest.fn();
  createConnectivity('https://reinette.example.com').subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('a probe in progress does not report that the server is back', () => {
  const listener = jest.fn();
  createConnectivity('https://reinette.example.com').subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: null });

  expect(listener).not.toHaveBeenCalled();
});
