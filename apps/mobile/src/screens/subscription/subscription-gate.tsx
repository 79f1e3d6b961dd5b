import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenShown } from '../../components/sheet.tsx';
import { useOptionalAccount } from '../../hooks/use-account.tsx';
import { useEntitlement } from '../../hooks/use-entitlement.ts';
import type { LockedTool } from '../../navigation/routes.ts';
import { Paywall } from './paywall.tsx';

/**
 * The one gate, around every screen. The paywall stands in the tool's place, so a purchase leads
 * straight back to it. A tool that was open at expiry is hidden, and keeps what was typed.
 */
export function SubscriptionGate({ tool, children }: { tool?: LockedTool; children: ReactNode }) {
  const account = useOptionalAccount();
  const active = useEntitlement()?.active;
  const navigation = useNavigation();
  const locked = tool !== undefined;
  const allowed = !locked || active === true;
  const [opened, setOpened] = useState(allowed);
  if (allowed && !opened) setOpened(true);

  useEffect(() => {
    if (locked) void account?.checkEntitlement();
  }, [account, locked]);

  const refused = locked && active === false;
  useEffect(() => {
    if (!refused) return;
    navigation.setOptions({ headerTitle: 'Subscription' });
    return () => navigation.setOptions({ headerTitle: undefined });
  }, [navigation, refused]);

  return (
    <ScreenShown value={allowed}>
      {opened && <View style={{ flex: 1, display: allowed ? 'flex' : 'none' }}>{children}</View>}
      {!allowed && <Paywall tool={tool} />}
    </ScreenShown>
  );
}
