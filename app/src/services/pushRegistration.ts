import { type Device, deviceCollection } from '@sopan/domain/notifications/types';
import { deleteDoc, doc, type DocumentReference, setDoc } from 'firebase/firestore';

import type { DevicePushToken, DeviceServices } from './deviceServices';

/** The last token that any user registered. It outlasts a sign-out, whose removal may have failed. */
const TOKEN_KEY = 'sopan.pushToken.v1';

async function loadToken({ storage }: DeviceServices): Promise<DevicePushToken | null> {
  return JSON.parse((await storage.getItem(TOKEN_KEY)) ?? 'null');
}

function getDeviceReference(
  { firebase }: DeviceServices,
  userId: string,
  { token }: DevicePushToken,
): DocumentReference {
  return doc(firebase.firestore, deviceCollection.getDocumentPath(userId, token));
}

/** Not awaited: offline, Firestore holds the write until it reconnects. */
function queueWrite(write: Promise<void>): void {
  write.catch((error: unknown) => console.warn('The push token could not be saved', error));
}

/**
 * Makes `userId` the only user whom this phone's token serves. Rejects when the phone cannot
 * supply a token.
 */
export async function registerDevice(
  services: DeviceServices,
  userId: string,
  isEnabled: boolean,
): Promise<void> {
  const saveDevice = (pushToken: DevicePushToken): void => {
    const { platform, token } = pushToken;
    const device: Device = { userId, platform, token, isEnabled, registeredAt: Date.now() };
    queueWrite(setDoc(getDeviceReference(services, userId, pushToken), device));
  };
  const storedToken = await loadToken(services);
  if (storedToken) saveDevice(storedToken);
  if (!isEnabled) return;

  const currentToken = await services.push.getDeviceToken();
  if (currentToken.token === storedToken?.token) return;
  await services.storage.setItem(TOKEN_KEY, JSON.stringify(currentToken));
  saveDevice(currentToken);
  if (storedToken) queueWrite(deleteDoc(getDeviceReference(services, userId, storedToken)));
}

export async function unregisterDevice(services: DeviceServices, userId: string): Promise<void> {
  const storedToken = await loadToken(services);
  if (storedToken) await deleteDoc(getDeviceReference(services, userId, storedToken));
}
