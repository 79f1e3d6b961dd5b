import { ok, SETTINGS_ID } from '@turboprop/domain';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { FailureBanner } from './components/banner.tsx';
import { ConfirmProvider } from './components/confirm.tsx';
import { ErrorBoundary } from './components/error-boundary.tsx';
import { Screen } from './components/screen.tsx';
import { ToastHost } from './components/toast.tsx';
import { AccountProvider, useOptionalAccount } from './hooks/use-account.tsx';
import { useAsync } from './hooks/use-async.ts';
import { Navigator } from './shell/navigator.tsx';
import { DisclaimerScreen } from './screens/onboarding/disclaimer-screen.tsx';
import { SignInLinkScreen } from './screens/onboarding/sign-in-link-screen.tsx';
import { DeletedAccountScreen } from './screens/sync/deleted-account-screen.tsx';
import { watchConnection } from './services/connection';
import { recallDevice } from './services/device.ts';
import { prepareOfflineStart } from './services/offline-start';
import { useSignInLink } from './services/sign-in-link';
import { chooseCycle } from './store/cycle-actions.ts';
import { deviceRecalled } from './store/session-slice.ts';
import { connectionChanged } from './store/status-slice.ts';
import { createAppStore, useAppDispatch, useAppSelector } from './store/store.ts';
import { ThemeProvider } from './shell/theme-provider.tsx';

/** The notice comes first, then a magic link if one opened the app, then each new pilot's notice. */
function Entrance() {
  const dispatch = useAppDispatch();
  const account = useOptionalAccount();
  const accepted = useAppSelector((state) => state.session.disclaimerAcceptedAt !== null);
  const note = useAppSelector((state) => state.session.note);
  const [linkToken, dismissLink] = useSignInLink();
  const device = useAsync(
    useCallback(async () => ok(dispatch(deviceRecalled(await recallDevice()))), [dispatch]),
  );
  const cycle = useAsync(useCallback(() => dispatch(chooseCycle()), [dispatch]));
  // A held cycle's day may have come while the app was away.
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatch(chooseCycle()).catch(() => {});
    });
    return () => watch.remove();
  }, [dispatch]);
  // No figure may show before the pilot's units are known.
  const settings = useAsync<unknown>(
    useCallback(
      async () => account?.records.fetchOne('settings', SETTINGS_ID) ?? ok(null),
      [account],
    ),
  );

  for (const { result, retry } of [device, cycle, settings]) {
    if (!result) return null;
    if (!result.success) {
      return (
        <Screen>
          <FailureBanner error={result.error} onRetry={retry} />
        </Screen>
      );
    }
  }
  if (!accepted) return <DisclaimerScreen />;
  if (linkToken) return <SignInLinkScreen key={linkToken} token={linkToken} onDone={dismissLink} />;
  if (note?.deleted) return <DeletedAccountScreen />;
  if (note && !note.disclaimerAcceptedAt) return <DisclaimerScreen />;
  return <Navigator signedIn={account !== null} />;
}

export function App() {
  const [store] = useState(createAppStore);
  useEffect(prepareOfflineStart, []);
  useEffect(() => watchConnection((online) => store.dispatch(connectionChanged(online))), [store]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <AccountProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <ConfirmProvider>
                  <Entrance />
                </ConfirmProvider>
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </AccountProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
