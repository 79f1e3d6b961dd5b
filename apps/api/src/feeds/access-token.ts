import { OAuth2Client } from '@badgateway/oauth2-client';
import { LRUCache } from 'lru-cache';
import { FeedError } from './feed-error.ts';
import type { FeedName, FeedSettings } from './settings.ts';

/** A token is renewed when this share of its life has passed. */
const RENEW_AT = 0.9;
const KEY = 'token';

export interface AccessToken {
  get(): Promise<string>;
  /** Drops a token that the feed has refused, unless it has been replaced already. */
  discard(token: string): void;
}

/** A feed's token from OAuth 2 client credentials, if it has those. Callers share one. */
export function createAccessToken(settings: FeedSettings, name: FeedName): AccessToken | undefined {
  const tokenEndpoint = settings[`${name}_FEED_TOKEN_URL`];
  if (!tokenEndpoint) return undefined;
  const client = new OAuth2Client({
    tokenEndpoint,
    clientId: settings[`${name}_FEED_CLIENT_ID`]!,
    clientSecret: settings[`${name}_FEED_CLIENT_SECRET`],
    fetch: (address, init) =>
      fetch(address, {
        ...init,
        // The secret goes to the address that the operator set, and no other.
        redirect: 'error',
        signal: AbortSignal.timeout(Math.round(settings.FEED_TIMEOUT_SECONDS * 1000)),
      }),
  });
  const held = new LRUCache<string, string>({
    max: 1,
    async fetchMethod(_key, _stale, { options }) {
      const scope = settings[`${name}_FEED_SCOPE`]?.split(/\s+/);
      const { accessToken, expiresAt } = await client.clientCredentials({ scope }).catch(() => {
        throw new FeedError('The server could not sign in to the feed');
      });
      // A token of unknown life is kept until it is refused.
      options.ttl = expiresAt ? Math.max(1, Math.round((expiresAt - Date.now()) * RENEW_AT)) : 0;
      return accessToken;
    },
  });
  return {
    get: () => held.forceFetch(KEY),
    discard: (token) => void (held.peek(KEY) === token && held.delete(KEY)),
  };
}
