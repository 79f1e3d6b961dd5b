import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSettings } from '../hooks/use-settings.ts';
import { darkTheme, lightTheme } from './theme.ts';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const system = useColorScheme();
  const { theme: chosen } = useSettings();
  const theme = (chosen === 'system' ? system : chosen) === 'dark' ? darkTheme : lightTheme;
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <View testID="ground" role="main" style={{ flex: 1, backgroundColor: theme.palette.ground }}>
        {children}
      </View>
    </PaperProvider>
  );
}
