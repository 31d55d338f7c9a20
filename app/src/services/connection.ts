import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { DeviceServices, Unsubscribe } from './deviceServices';

/** Tells Firestore of network changes, so that it reconnects at once instead of backing off. */
export function followNetworkStatus({ firebase, network }: DeviceServices): Unsubscribe {
  const applyStatus = (isOnline: boolean): void => {
    void (isOnline ? enableNetwork : disableNetwork)(firebase.firestore);
  };
  if (!network.isOnline()) applyStatus(false);
  return network.subscribe(applyStatus);
}
