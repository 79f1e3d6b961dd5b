// What `npm start`, `npm run dev` and `npm test` share. It runs before anything is installed, so it uses only Node.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const env = {
  ...process.env,
  PATH: join(ROOT, 'node_modules', '.bin') + delimiter + process.env.PATH,
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TELEMETRY: '1',
  TURBO_TELEMETRY_DISABLED: '1',
  TURBO_NO_UPDATE_NOTIFIER: '1',
};

/**
 * Runs one command in the repository's root, and stops everything if it fails.
 * @param {string} title
 * @param {string} command
 * @param {Record<string, string>} [settings]
 */
export function step(title, command, settings) {
  console.log(`\n▸ ${title}`);
  const { status } = spawnSync(command, {
    cwd: ROOT,
    env: { ...env, ...settings },
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** @param {string} path */
const read = (path) => (existsSync(join(ROOT, path)) ? readFileSync(join(ROOT, path), 'utf8') : '');

export function install() {
  // pnpm keeps a copy of the lockfile that it last installed.
  if (read('node_modules/.pnpm/lock.yaml') !== read('pnpm-lock.yaml')) {
    const { packageManager } = JSON.parse(read('package.json'));
    step(
      'Installing packages',
      `npx --yes ${packageManager} install --frozen-lockfile --config.confirmModulesPurge=false`,
    );
  }
}

export function installAndBuild() {
  install();
  step('Building the app and the server', 'turbo run build --output-logs=new-only');
}
