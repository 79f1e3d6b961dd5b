import { useLinkingURL } from 'expo-linking';
import { useState } from 'react';
import { tokenInLink } from './link-token.ts';

/** The token of the magic link that opened the app, and a way to be done with it. */
export function useSignInLink(): [token: string | undefined, dismiss: () => void] {
  const token = tokenInLink(useLinkingURL() ?? '');
  const [dismissed, setDismissed] = useState<string>();
  return [token === dismissed ? undefined : token, () => setDismissed(token)];
}
