import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkStatus } from './network';

function reportConnection(isConnected: boolean | null) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

test('notifies only of a known change', () => {
  const onChange = jest.fn();
  createNetworkStatus().subscribe(onChange);
  [true, null, false, false, null, true].forEach(reportConnection);
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test('reads the connection again on returning from the background', () => {
  const network = createNetworkStatus();
  reportConnection(false);
  jest.mocked(NetInfo.refresh).mockImplementation(async () => reportConnection(true) as never);
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  expect(network.isOnline()).toBe(true);
});
