import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP_SCHEME, OPEN_IN_APP_PATH } from '@turboprop/domain';
import { Platform } from 'react-native';
import { dependencies } from '../../package.json';
import { darkTheme, lightTheme } from '../theme/theme.ts';

const APP = join(__dirname, '../..');
const read = (...path) => readFileSync(join(APP, ...path), 'utf8');

const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://planner.example.com',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.test',
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.com/1',
};

const run = (cwd, command, settings) =>
  spawnSync(command[0], command.slice(1), {
    cwd,
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...settings,
    },
  });
const EXPO = [process.execPath, 'node_modules/expo/bin/cli'];

/** Runs every config plugin, without writing the native projects. */
const introspect = (settings) =>
  run(APP, [...EXPO, 'config', '--type', 'introspect', '--json'], settings);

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

  test('the Xcode project has a scene life cycle, its links, a location purpose and Sentry’s CLI', () => {
    const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
    const built = (path) => readFileSync(join(copy, 'ios/TurbopropPlanner', path), 'utf8');
    try {
      for (const name of ['app.config.ts', 'package.json', 'assets'])
        cpSync(join(APP, name), join(copy, name), { recursive: true });
      symlinkSync(join(APP, 'node_modules'), join(copy, 'node_modules'));
      const prebuild = run(copy, [...EXPO, 'prebuild', '--no-install', '-p', 'ios'], SETTINGS);
      expect(prebuild).toMatchObject({ status: 0 });

      expect(built('Info.plist')).toContain('<string>EXExpoAppSceneDelegate</string>');
      expect(built('Info.plist')).toContain('NSLocationWhenInUseUsageDescription');
      expect(built('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
      expect(built('AppDelegate.swift')).not.toContain('UIWindow(frame');
      expect(built('TurbopropPlanner.entitlements')).toContain('applinks:planner.example.com');

      const script = '../node_modules/@sentry/react-native/scripts/sentry-xcode-debug-files.sh';
      const phase = run(join(copy, 'ios'), ['bash', script], {
        CONFIGURATION: 'Debug',
        WITH_ENVIRONMENT: 'none',
      });
      expect(phase).toMatchObject({ status: 0, stderr: expect.stringContaining('bin/sentry-cli') });
    } finally {
      rmSync(copy, { recursive: true });
    }
  });

  test('the splash screen and the web page are in the theme’s colours', () => {
    for (const file of ['app.config.ts', 'public/index.html'])
      for (const { palette } of [lightTheme, darkTheme])
        expect(read(file)).toContain(palette.ground);
  });
} else {
  test('the native projects ask only for the network, open links, and have room for records', () => {
    const { extra, _internal } = JSON.parse(introspect(SETTINGS).stdout);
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
    ).toEqual(['NSLocationWhenInUseUsageDescription']);
    expect(Object.keys(ios.entitlements)).toEqual(['com.apple.developer.associated-domains']);
    const [activity] = manifest.application[0].activity;
    const verified = activity['intent-filter'].find(({ $ }) => $?.['android:autoVerify']);
    expect(verified.data.map(({ $ }) => $)).toEqual([
      {
        'android:scheme': 'https',
        'android:host': 'planner.example.com',
        'android:path': OPEN_IN_APP_PATH,
      },
    ]);
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(APP_SCHEME);
    expect(JSON.stringify(manifest)).toContain(`"android:scheme":"${APP_SCHEME}"`);
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '2048',
    });
    expect(Object.values(extra)).toEqual(Object.values(SETTINGS));
    expect(Object.keys(_internal.pluginHistory)).toEqual(
      expect.arrayContaining(['@rnmapbox/maps', '@sentry/react-native']),
    );
  });
}
