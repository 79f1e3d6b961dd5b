import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_SCHEME } from '@turboprop/domain';
import { Platform } from 'react-native';
import { dependencies } from '../../package.json';
import { darkTheme, lightTheme } from '../theme/theme.ts';

const APP = join(__dirname, '../..');
const read = (...path) => readFileSync(join(APP, ...path), 'utf8');

/** Runs every config plugin, without writing the native projects. */
const introspect = (settings) =>
  spawnSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      cwd: APP,
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...settings,
      },
    },
  );

/** What the libraries' own manifests add when Gradle merges them. */
const libraryPermissions = () =>
  Object.keys(dependencies).flatMap((name) => {
    try {
      const manifest = read('node_modules', name, 'android/src/main/AndroidManifest.xml');
      return manifest.match(/android\.permission\.\w+/g) ?? [];
    } catch {
      return [];
    }
  });

// The configuration is the same for both presets, so they share these between them.
if (Platform.OS === 'ios') {
  test('a secret Mapbox token is refused before it can be built into the app', () => {
    const { status, stderr } = introspect({ EXPO_PUBLIC_MAPBOX_TOKEN: 'sk.secret' });
    expect(status).toBe(1);
    expect(stderr).toContain('Expected a public token');
  });

  test('the splash screen and the web page are in the theme’s colours', () => {
    for (const file of ['app.config.ts', 'public/index.html'])
      for (const { palette } of [lightTheme, darkTheme])
        expect(read(file)).toContain(palette.ground);
  });
} else {
  test('the native projects ask only for the network, open links, and have room for records', () => {
    const settings = {
      EXPO_PUBLIC_API_URL: 'https://planner.example.com',
      EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.test',
      EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.com/1',
    };
    const { extra, _internal } = JSON.parse(introspect(settings).stdout);
    const { android, ios } = _internal.modResults;
    const { manifest } = android.manifest;
    const listed = manifest['uses-permission'].map(({ $ }) => $);
    const removed = listed
      .filter((item) => item['tools:node'] === 'remove')
      .map((item) => item['android:name']);
    const asked = new Set([...listed.map((item) => item['android:name']), ...libraryPermissions()]);

    expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
    ]);
    expect(
      Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key)),
    ).toEqual([]);
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(APP_SCHEME);
    expect(JSON.stringify(manifest)).toContain(`"android:scheme":"${APP_SCHEME}"`);
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '2048',
    });
    expect(Object.values(extra)).toEqual(Object.values(settings));
    expect(Object.keys(_internal.pluginHistory)).toEqual(
      expect.arrayContaining(['@rnmapbox/maps', '@sentry/react-native']),
    );
  });
}
