import { createHmac, randomBytes } from 'node:crypto';
import type { Config } from '../config.ts';

export const newToken = (): string => randomBytes(32).toString('base64url');

/**
 * What the database holds in a token's place. Tokens are too random to guess from a hash; the
 * secret also stops someone who can write to the database from making their own.
 */
export const tokenDigest = (config: Config, token: string): string =>
  createHmac('sha256', config.SESSION_SECRET ?? '')
    .update(token)
    .digest('base64url');
