import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { z } from 'zod';

const address = z.url({ protocol: /^https?$/, error: 'Expected an http or https address' });

/** Described in docs/phone-build.md. They end up in the app, so none may be a secret. */
const settingsSchema = z.object({
  EXPO_PUBLIC_API_URL: address.optional(),
  EXPO_PUBLIC_MAPBOX_TOKEN: z
    .string()
    .startsWith('pk.', 'Expected a public token, which starts with pk.')
    .optional(),
  EXPO_PUBLIC_SENTRY_DSN: address.optional(),
  APP_ID: z.string().default('com.example.turbopropplanner'),
});

const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
const { data: settings, error } = settingsSchema.safeParse(given);
if (!settings) throw new Error(z.prettifyError(error));

/** The system opens a sign-in link in the app only for an https server on its usual port. */
const server = settings.EXPO_PUBLIC_API_URL ? new URL(settings.EXPO_PUBLIC_API_URL) : undefined;
const linkHost = server?.protocol === 'https:' && !server.port ? server.hostname : undefined;

const GROUND = { light: '#f1f3f9', dark: '#14172b' };

/** Android's default is 6 MB. This is only a ceiling: no space is set aside. */
const ASYNC_STORAGE_MB = 2048;

/** Expo's template and the libraries ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

const config: ExpoConfig = {
  name: 'Turboprop Planner',
  slug: 'turboprop-planner',
  description: 'Performance and flight planning for a twin turboprop. For education only.',
  version: '2.0.0',
  scheme: 'turboprop',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: settings.APP_ID,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    infoPlist: {
      // The App Store refuses an app that links location calls, as Mapbox does, without this.
      NSLocationWhenInUseUsageDescription:
        'The map library can show your position. Turboprop Planner does not ask for it.',
    },
  },
  android: {
    package: settings.APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: GROUND.dark,
    },
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, path: '/open/sign-in' },
          },
        ]
      : [],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', lang: 'en', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: GROUND.light,
        dark: { image: './assets/splash.png', backgroundColor: GROUND.dark },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    // iOS 27 stops an app at launch unless it has the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    '@rnmapbox/maps',
    // It uploads source maps during a release build, and fails the build when it has no account.
    ...(settings.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: {
    apiUrl: settings.EXPO_PUBLIC_API_URL,
    mapboxToken: settings.EXPO_PUBLIC_MAPBOX_TOKEN,
    sentryDsn: settings.EXPO_PUBLIC_SENTRY_DSN,
  },
};

export default withGradleProperties(config, (gradle) => {
  const key = 'AsyncStorage_db_size_in_MB';
  gradle.modResults = [
    ...gradle.modResults.filter((line) => line.type !== 'property' || line.key !== key),
    { type: 'property', key, value: String(ASYNC_STORAGE_MB) },
  ];
  return gradle;
});
