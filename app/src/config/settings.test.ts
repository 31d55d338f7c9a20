import { readSettings } from './settings';

const FIREBASE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

test.each(Object.keys(FIREBASE_SETTINGS))('names %s when it is empty', (settingName) => {
  expect(() => readSettings({ ...FIREBASE_SETTINGS, [settingName]: '' })).toThrow(settingName);
});

test('defaults the functions region to asia-south1', () => {
  expect(readSettings(FIREBASE_SETTINGS).functionsRegion).toBe('asia-south1');
});
