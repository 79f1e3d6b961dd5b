import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { APP_SCHEME } from '@turboprop/domain';
import { useMemo } from 'react';
import { ErrorBoundary } from '../components/error-boundary.tsx';
import { SubscriptionGate } from '../screens/subscription/subscription-gate.tsx';
import { noteScreen } from '../services/crash-reports/crash-reports.ts';
import { usePalette } from '../theme/theme.ts';
import { Header } from '../navigation/header.tsx';
import type { RouteParams } from '../navigation/routes.ts';
import { SCREENS } from './screens.ts';

const Stack = createNativeStackNavigator<RouteParams>();

export function Navigator({ signedIn }: { signedIn: boolean }) {
  const { ground, text, accent, raised } = usePalette();
  const screens = useMemo(() => SCREENS.filter((screen) => signedIn || screen.open), [signedIn]);
  const linking = useMemo<LinkingOptions<RouteParams>>(
    () => ({
      prefixes: [`${APP_SCHEME}://`],
      // A magic link is not a place: the app answers it before the navigator does.
      filter: (url) => !url.includes('#'),
      config: {
        path: 'app',
        initialRouteName: screens[0]!.name,
        screens: Object.fromEntries(screens.map(({ name, path }) => [name, path])),
      },
    }),
    [screens],
  );
  const colors = {
    ...DefaultTheme.colors,
    background: ground,
    card: ground,
    text,
    primary: accent,
    border: raised,
  };

  return (
    <NavigationContainer linking={linking} theme={{ ...DefaultTheme, colors }}>
      <Stack.Navigator
        screenListeners={({ route }) => ({ focus: () => noteScreen(route.name) })}
        screenOptions={{ header: (props) => <Header {...props} /> }}
      >
        {screens.map((screen) => (
          <Stack.Screen
            key={screen.name}
            name={screen.name}
            component={screen.component}
            options={{ title: screen.title }}
            layout={({ route, children }) => (
              <ErrorBoundary screen={screen.name}>
                <SubscriptionGate tool={screen.lock?.(route.params)}>{children}</SubscriptionGate>
              </ErrorBoundary>
            )}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
