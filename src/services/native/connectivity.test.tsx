import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

import { nativeConnectivity } from './connectivity';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

function subscribeOnIsolatedWifi() {
  const state = { type: NetworkStateType.WIFI, isConnected: true, isInternetReachable: false };
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  const listener = jest.fn();
  nativeConnectivity.subscribe(listener);
  return listener;
}

test('Wi-Fi without internet counts as connected, since the server may be on it', async () => {
  const listener = subscribeOnIsolatedWifi();

  await Promise.resolve();

  expect(listener.mock.calls).toEqual([[{ isConnected: true, isUnmetered: true }]]);
});

test('a late initial state does not replace a newer event', async () => {
  const listener = subscribeOnIsolatedWifi();

  jest
    .mocked(addNetworkStateListener)
    .mock.lastCall![0]({ type: NetworkStateType.NONE, isConnected: false });
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([[{ isConnected: false, isUnmetered: false }]]);
});
