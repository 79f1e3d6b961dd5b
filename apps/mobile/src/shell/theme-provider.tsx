import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Icon, type IconName } from '../components/icon.tsx';
import { useSettings } from '../hooks/use-settings.ts';
import { darkTheme, lightTheme } from '../theme/theme.ts';

const SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Icon name={name as IconName} color={color} size={Math.max(size, 20)} />
  ),
};

export function ThemeProvider({ children }: { children: ReactNode }) {
  const system = useColorScheme();
  const { theme: chosen } = useSettings();
  const theme = (chosen === 'system' ? system : chosen) === 'dark' ? darkTheme : lightTheme;
  return (
    <PaperProvider theme={theme} settings={SETTINGS}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <View testID="ground" role="main" style={{ flex: 1, backgroundColor: theme.palette.ground }}>
        {children}
      </View>
    </PaperProvider>
  );
}
