import { useEffect, useState } from 'react';
import { tokenInLink } from './link-token.ts';
import type { useSignInLink as native } from './sign-in-link.ts';

export const useSignInLink: typeof native = () => {
  const [token, setToken] = useState(tokenInLink(location.href));
  useEffect(() => {
    const read = (event: HashChangeEvent) => setToken(tokenInLink(event.newURL));
    addEventListener('hashchange', read);
    return () => removeEventListener('hashchange', read);
  }, []);
  const dismiss = () => {
    history.replaceState(null, '', '/app');
    setToken(undefined);
  };
  return [token, dismiss];
};
