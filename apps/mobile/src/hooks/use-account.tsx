import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { openAccount, type Account } from '../store/account.ts';
import { watchSession } from '../services/device.ts';
import { endOldTokens } from '../services/old-tokens.ts';
import { adoptSession } from '../store/session-actions.ts';
import { useAppSelector, useAppStore } from '../store/store.ts';

const AccountContext = createContext<Account | null>(null);

const RETRY_MS = 60_000;

/** Ends the tokens of earlier sessions whenever the server may be in reach, signed in or not. */
function useEndOfOldTokens(): void {
  const online = useOnline();
  const token = useAppSelector((state) => state.session.token);
  useEffect(() => {
    if (!online) return;
    void endOldTokens(true);
    const timer = setInterval(() => void endOldTokens(false), RETRY_MS);
    return () => clearInterval(timer);
  }, [online, token]);
}

export function AccountProvider({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const user = useAppSelector((state) => state.session.user);
  const account = useMemo(() => user && openAccount(user, store), [user, store]);
  useEffect(() => account?.start(), [account]);
  useEffect(() => watchSession((memory) => store.dispatch(adoptSession(memory))), [store]);
  useEndOfOldTokens();
  return <AccountContext value={account}>{children}</AccountContext>;
}

/** `null` on the screens that need no account. */
export const useOptionalAccount = (): Account | null => useContext(AccountContext);

export function useAccount(): Account {
  const account = useOptionalAccount();
  if (!account) throw new Error('This screen needs a signed-in pilot');
  return account;
}

export const useOnline = (): boolean => useAppSelector((state) => state.status.online);
