import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearInitialURL, useLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { tokenInLink } from './link-token.ts';

const ANSWERED_KEY = 'answered-links';
const REMEMBERED = 10;

/** Enough of a token to know it again, and too little to sign in with. */
const markOf = (token: string) => token.slice(0, 8);

/**
 * The token of the magic link that opened the app, and a way to be done with it. Answered links are
 * stored, because Android hands the app its first link again each time it recreates the activity.
 */
export function useSignInLink(): [token: string | undefined, dismiss: () => void] {
  const token = tokenInLink(useLinkingURL() ?? '');
  const [answered, setAnswered] = useState<string[]>();
  useEffect(() => {
    AsyncStorage.getItem(ANSWERED_KEY).then(
      (marks) => setAnswered(marks?.split(' ') ?? []),
      () => setAnswered([]),
    );
  }, []);
  if (!token || !answered || answered.includes(markOf(token))) return [undefined, () => {}];

  const dismiss = () => {
    const marks = [markOf(token), ...answered].slice(0, REMEMBERED);
    setAnswered(marks);
    clearInitialURL();
    // Unstored, the link is only offered once more.
    AsyncStorage.setItem(ANSWERED_KEY, marks.join(' ')).catch(() => {});
  };
  return [token, dismiss];
}
