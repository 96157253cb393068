import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each(['https://api.example', 'https://api.example/'])('probes our own server at %s', apiUrl => {
  createConnectivity(apiUrl);

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example/health',
    useNativeReachability: false,
  });
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reads %j as online: %s', (state, online) => {
  const listener = jest.fn();
  createConnectivity('https://api.example').watch(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(online);
});
