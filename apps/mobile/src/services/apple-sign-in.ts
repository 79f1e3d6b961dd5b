import {
  APP_SCHEME,
  fail,
  ok,
  sessionSchema,
  type AppleRequest,
  type AuthOptions,
  type Result,
  type Session,
} from '@turboprop/domain';
import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { publicApi } from './api-client.ts';

export type AppleOptions = NonNullable<AuthOptions['apple']>;

const APPLE = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };

// In a browser, Apple's window ends up loading this app, which hands the answer to its opener.
maybeCompleteAuthSession();

const refusal = (message: string) => fail({ kind: 'unauthorized', message });

/**
 * Apple posts its answer to the backend, which passes it on to the app in a link. Only this call
 * knows the nonce, so the link is of no use to anyone else. `null` means that the pilot backed out.
 */
export async function signInWithApple({
  clientId,
  redirectUri,
}: AppleOptions): Promise<Result<Session | null>> {
  const web = Platform.OS === 'web';
  const returnUrl = web ? new URL('/app/apple', redirectUri).href : `${APP_SCHEME}://app/apple`;
  const nonce = randomUUID();
  let answer;
  try {
    const request = new AuthRequest({
      clientId,
      redirectUri,
      responseType: 'code id_token',
      scopes: ['email'],
      usePKCE: false,
      state: `${web ? 'web' : 'phone'}.${randomUUID()}`,
      extraParams: {
        response_mode: 'form_post',
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      },
    });
    // `promptAsync` would wait for the backend's address, not for the link that follows it.
    const opened = await openAuthSessionAsync(await request.makeAuthUrlAsync(APPLE), returnUrl);
    if (opened.type !== 'success') return ok(null);
    answer = request.parseReturnUrl(opened.url);
  } catch {
    return refusal('Apple’s sign-in window could not be opened. Allow pop-ups and try again.');
  }

  if (answer.type === 'error' && answer.params.error === 'user_cancelled_authorize')
    return ok(null);
  const identityToken = answer.type === 'success' && answer.params.id_token;
  if (!identityToken) return refusal('Apple did not sign you in. Try again, or use e-mail.');
  return publicApi.call(sessionSchema, 'POST', '/auth/apple', {
    identityToken,
    nonce,
  } satisfies AppleRequest);
}
