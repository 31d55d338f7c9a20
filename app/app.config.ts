import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/** The text is English, and the marks grid's fixed column assumes a left-to-right layout. */
function withLeftToRightLayout(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

/** Adds what differs between deployments to app.json; .env.example describes each variable. */
export default function buildAppConfig({ config }: ConfigContext): ExpoConfig {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return withLeftToRightLayout({
    ...(config as ExpoConfig),
    android: {
      ...config.android,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    },
    extra: Object.fromEntries(settings),
  });
}
