import { FUNCTIONS_REGION } from '@sopan/domain/region';

export interface Settings {
  firebase: { apiKey: string; projectId: string; appId: string };
  functionsRegion: string;
}

/** `extra` is the app config's field of that name, which app.config.ts fills from the environment. */
export function readSettings(extra: Record<string, unknown> = {}): Settings {
  function getSetting(settingName: string, defaultValue?: string): string {
    const value = extra[settingName] || defaultValue;
    if (typeof value === 'string') return value;
    throw new Error(`The setting ${settingName} is missing; see app/.env.example`);
  }

  return {
    firebase: {
      apiKey: getSetting('EXPO_PUBLIC_FIREBASE_API_KEY'),
      projectId: getSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
      appId: getSetting('EXPO_PUBLIC_FIREBASE_APP_ID'),
    },
    functionsRegion: getSetting('EXPO_PUBLIC_FUNCTIONS_REGION', FUNCTIONS_REGION),
  };
}
