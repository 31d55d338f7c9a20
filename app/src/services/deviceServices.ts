import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { CalendarDate } from '@sopan/domain/dates';
import type { FileLink, UploadedFile } from '@sopan/domain/files/types';
import type { ComponentType } from 'react';

import type { FirebaseClient } from './firebaseClient';

export type Unsubscribe = () => void;

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'
>;

export interface NetworkStatus {
  isOnline: () => boolean;
  subscribe: (onChange: (isOnline: boolean) => void) => Unsubscribe;
}

export type FilePickResult =
  { status: 'picked'; file: UploadedFile } | { status: 'cancelled' } | { status: 'tooLarge' };

export interface FileService {
  /** Opens the system picker for a CSV or XLSX file. */
  pickSpreadsheet: () => Promise<FilePickResult>;
  /** Opens the photo picker and returns a PNG of at most 512 × 512 pixels. */
  pickLogo: () => Promise<FilePickResult>;
  /** Downloads the file and opens the share sheet. Rejects when the download fails. */
  shareFile: (link: FileLink) => Promise<void>;
}

export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface DevicePushToken {
  platform: 'android' | 'ios';
  token: string;
}

/** The `data` payload of a push message. */
export type PushData = Record<string, unknown>;

export interface PushService {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Opens the app's page in the phone's settings, the only way to change an answered permission. */
  openSettings: () => Promise<void>;
  /** Rejects where the build has no push credentials, as in Expo Go. */
  getDeviceToken: () => Promise<DevicePushToken>;
  /** Returns the tapped notification that started the app, once. */
  takeInitialTap: () => Promise<PushData | null>;
  subscribeToTaps: (onTap: (data: PushData) => void) => Unsubscribe;
}

export interface LinkService {
  getInitialUrl: () => Promise<string | null>;
  subscribe: (onUrl: (url: string) => void) => Unsubscribe;
}

export type HapticKind = 'selection' | 'success' | 'error';

/** Everything that `App` needs from the phone. An entry point supplies it. */
export interface DeviceServices {
  firebase: FirebaseClient;
  storage: KeyValueStorage;
  network: NetworkStatus;
  files: FileService;
  /** Shows the picker for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  push: PushService;
  links: LinkService;
  playHaptic: (kind: HapticKind) => void;
  createUuid: () => string;
}
