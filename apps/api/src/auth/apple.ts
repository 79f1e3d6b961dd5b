import { createHash } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { emailSchema, type AppleRequest, type User } from '@turboprop/domain';
import { HttpError } from '../http.ts';
import type { Services } from '../services.ts';

const ISSUER = 'https://appleid.apple.com';
/** Apple's tokens can last a day. Only a fresh one signs in, and only once. */
const MAX_AGE_S = 600;
const CLOCK_TOLERANCE_S = 60;

const refused = () => new HttpError(401, 'Apple sign-in could not be verified. Try again.');

/** Checks an identity token and gives its account, which is made on first use. */
export function createAppleVerifier({
  config,
  db,
  log,
  now,
}: Services): (request: AppleRequest) => Promise<User> {
  const keySet = createRemoteJWKSet(new URL(config.APPLE_KEYS_URL));
  const findKey: JWTVerifyGetKey = (header, token) =>
    keySet(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      if (error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      log.error({ err: error }, "Could not fetch Apple's keys");
      throw new HttpError(503, 'Apple cannot be reached. Try again, or sign in by e-mail.');
    });

  return async ({ identityToken, nonce }) => {
    const { payload } = await jwtVerify(identityToken, findKey, {
      algorithms: ['RS256'],
      issuer: ISSUER,
      audience: config.APPLE_CLIENT_ID,
      requiredClaims: ['sub', 'exp'],
      maxTokenAge: MAX_AGE_S,
      clockTolerance: CLOCK_TOLERANCE_S,
      currentDate: now(),
    }).catch((error: unknown) => {
      throw error instanceof HttpError ? error : refused();
    });
    const nonceHash = createHash('sha256').update(nonce).digest('hex');
    if (payload.nonce !== nonceHash) throw refused();
    const usableMs = (MAX_AGE_S + 2 * CLOCK_TOLERANCE_S) * 1000;
    if ((await db.counters.hit(`nonce:${nonceHash}`, now(), usableMs)).hits > 1) throw refused();

    const known = await db.users.findByApple(payload.sub!);
    if (known) return known;
    const email = emailSchema.safeParse(payload.email);
    // Apple sends this claim as a boolean or as a string.
    if (!email.success || String(payload.email_verified) !== 'true') {
      throw new HttpError(401, 'Apple gave no verified address. Sign in by e-mail instead.');
    }
    const user = await db.users.ensure(email.data);
    await db.users.linkApple(user.id, payload.sub!);
    return user;
  };
}
