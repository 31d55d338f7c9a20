import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import type {
  DatePickerProps,
  DeviceServices,
  FilePickResult,
  KeyValueStorage,
  PushData,
  PushPermission,
  Unsubscribe,
} from '@sopan/app/src/services/deviceServices';
import type { FileLink } from '@sopan/domain/files/types';
import { useEffect } from 'react';

/** The state of one phone, which a test reads and changes. It outlasts a restart of the app. */
export class FakeDevice {
  readonly id = randomUUID();
  readonly pushToken = `token-${this.id}`;
  readonly storedItems = new Map<string, string>();
  readonly sharedFiles: FileLink[] = [];
  /** The pickers take from this queue, and are cancelled when it is empty. */
  readonly filePickResults: FilePickResult[] = [];
  readonly events = new EventEmitter().setMaxListeners(0);
  isOnline = true;
  initialUrl: string | null = null;
  initialPushTap: PushData | null = null;
  pushPermission: PushPermission = 'undetermined';
  /** What the user answers when the app asks for the permission. */
  pushPermissionAnswer: PushPermission = 'granted';
  openDatePicker: DatePickerProps | null = null;
}

function createStorage(items: Map<string, string>): KeyValueStorage {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

function createDatePicker(device: FakeDevice): DeviceServices['DatePicker'] {
  return function FakeDatePicker(props) {
    useEffect(() => {
      device.openDatePicker = props;
      return () => {
        device.openDatePicker = null;
      };
    });
    return null;
  };
}

export function createFakeServices(device: FakeDevice): Omit<DeviceServices, 'firebase'> {
  const subscribeTo =
    (eventName: string) =>
    <Value>(listener: (value: Value) => void): Unsubscribe => {
      device.events.on(eventName, listener);
      return () => device.events.off(eventName, listener);
    };
  const pickFile = async (): Promise<FilePickResult> =>
    device.filePickResults.shift() ?? { status: 'cancelled' };

  return {
    storage: createStorage(device.storedItems),
    network: { isOnline: () => device.isOnline, subscribe: subscribeTo('network') },
    files: {
      pickSpreadsheet: pickFile,
      pickLogo: pickFile,
      shareFile: async (link) => void device.sharedFiles.push(link),
    },
    DatePicker: createDatePicker(device),
    push: {
      getPermission: async () => device.pushPermission,
      requestPermission: async () => (device.pushPermission = device.pushPermissionAnswer),
      openSettings: async () => {},
      getDeviceToken: async () => ({ platform: 'android', token: device.pushToken }),
      takeInitialTap: async () => {
        const tap = device.initialPushTap;
        device.initialPushTap = null;
        return tap;
      },
      subscribeToTaps: subscribeTo('pushTap'),
    },
    links: { getInitialUrl: async () => device.initialUrl, subscribe: subscribeTo('url') },
    playHaptic: () => {},
    createUuid: randomUUID,
  };
}
