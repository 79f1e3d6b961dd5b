import { afterAll, expect, it } from 'vitest';
import { readConfig } from '../config.ts';
import { startTestApi } from '../testing.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');
const api = await startTestApi({
  APP_ID: 'org.example.planner',
  APPLE_TEAM_ID: 'A1B2C3D4E5',
  ANDROID_CERT_SHA256: `${FINGERPRINT.toLowerCase()} ${FINGERPRINT.replace('AB', '01')}`,
});
afterAll(() => api.close());

async function read(path) {
  const reply = await fetch(api.url + path, { redirect: 'manual' });
  expect([reply.status, reply.headers.get('content-type')]).toEqual([
    200,
    'application/json; charset=utf-8',
  ]);
  return reply.json();
}

it('lets the iOS app take the phone’s sign-in link, and no other', async () => {
  expect((await read('/.well-known/apple-app-site-association')).applinks.details).toEqual([
    { appIDs: ['A1B2C3D4E5.org.example.planner'], components: [{ '/': '/open/sign-in' }] },
  ]);
});

it('names each certificate of the Android app, in capitals', async () => {
  const [{ target }] = await read('/.well-known/assetlinks.json');
  expect(target).toEqual({
    namespace: 'android_app',
    package_name: 'org.example.planner',
    sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT.replace('AB', '01')],
  });
});

it('refuses a SHA-1 fingerprint, and a team without its app', () => {
  expect(() => readConfig({ APP_ID: 'a.b', ANDROID_CERT_SHA256: FINGERPRINT.slice(36) })).toThrow(
    /ANDROID_CERT_SHA256.*32 pairs/,
  );
  expect(() => readConfig({ APPLE_TEAM_ID: 'A1B2C3D4E5' })).toThrow('APP_ID: Needed');
});
