import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { openAccount, type Account } from '../store/account.ts';
import { watchSession } from '../services/device.ts';
import { adoptSession } from '../store/session-actions.ts';
import { useAppSelector, useAppStore } from '../store/store.ts';

const AccountContext = createContext<Account | null>(null);

export function AccountProvider({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const user = useAppSelector((state) => state.session.user);
  const account = useMemo(() => user && openAccount(user, store), [user, store]);
  useEffect(() => account?.start(), [account]);
  useEffect(() => watchSession((memory) => store.dispatch(adoptSession(memory))), [store]);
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
