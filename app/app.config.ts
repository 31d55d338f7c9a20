import type { ConfigContext } from 'expo/config';

/** Adds what differs between deployments to app.json; .env.example describes each variable. */
export default function buildAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return {
    ...config,
    android: {
      ...config.android,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    },
    extra: Object.fromEntries(settings),
  };
}
