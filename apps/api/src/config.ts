import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from '@turboprop/db';
import { feedSettings, missingClientSettings } from './feeds/settings.ts';

const count = (fallback: number, least = 1) => z.coerce.number().int().min(least).default(fallback);
const folder = z.string().transform((path) => resolve(path));
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `Expected an address such as ${example}` });

const configSchema = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: address(/^https?$/, 'https://planner.example.com')
    .pipe(z.string().regex(/^[^/]+\/\/[^/?#]+\/?$/, 'Expected an address without a path'))
    .transform((url) => new URL(url).origin)
    .optional(),
  DATA_DIR: folder.prefault('.data'),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/name').optional(),
  WEB_DIR: folder.optional(),
  /** A file from `turboprop cycle build`, offered to the app when newer than the bundled cycle. */
  CYCLE_FILE: z.string().optional(),
  /** Origins besides this server that the web app may call, separated by spaces. */
  WEB_CONNECT_SRC: z.string().default(''),
  SESSION_SECRET: z.string().min(32, 'Expected at least 32 characters').optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465').optional(),
  MAIL_FROM: z.string().includes('@', { error: 'Expected an e-mail address' }).optional(),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_KEYS_URL: address(/^https?$/, 'https://host/keys').default(
    'https://appleid.apple.com/auth/keys',
  ),
  /** With a team or a certificate, it lets the phone app open its sign-in link at once. */
  APP_ID: z.string().optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'Expected ten capitals and digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((text) => text.toUpperCase().split(/[\s,]+/))
    .pipe(
      z.array(
        z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'Expected 32 pairs such as AB:01:…'),
      ),
    )
    .optional(),
  /** How many proxies stand in front of the server. */
  TRUST_PROXY: count(0, 0),
  /** Per client address, per minute. */
  REQUEST_LIMIT: count(1200),
  /** Per client address, per quarter of an hour. */
  SIGN_IN_LIMIT: count(60),
  /** Per e-mail address, per quarter of an hour. */
  MAGIC_LINK_LIMIT: count(5),
  /** What one account's records may take up. */
  ACCOUNT_LIMIT_MB: count(10_000),
  ...feedSettings,
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
});
export type Config = z.infer<typeof configSchema>;

export const SETTING_NAMES = Object.keys(configSchema.shape);

export type Env = Record<string, string | undefined>;

const NEEDED_IN_PRODUCTION = [
  'SESSION_SECRET',
  'PUBLIC_URL',
  'DATABASE_URL',
  'SMTP_URL',
  'MAIL_FROM',
];

export const isProduction = (config: Config): boolean => config.NODE_ENV === 'production';

/** Reads the settings, naming every one at fault. A blank setting counts as not set. */
export function readConfig(env: Env): Config {
  const given = Object.fromEntries(
    Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const parsed = configSchema.safeParse(given);
  const faults =
    parsed.error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
  faults.push(...missingClientSettings(given));
  if (given.NODE_ENV === 'production') {
    const missing = NEEDED_IN_PRODUCTION.filter((name) => !given[name]);
    faults.push(...missing.map((name) => `${name}: Needed in production`));
  } else if (given.SMTP_URL && !given.MAIL_FROM) {
    faults.push('MAIL_FROM: Needed with SMTP_URL');
  }
  if ((given.APPLE_TEAM_ID || given.ANDROID_CERT_SHA256) && !given.APP_ID) {
    faults.push('APP_ID: Needed with APPLE_TEAM_ID or ANDROID_CERT_SHA256');
  }
  if (parsed.success && faults.length === 0) return parsed.data;
  throw new StartupError(['Check these settings (see .env.example):', ...faults].join('\n  '));
}
