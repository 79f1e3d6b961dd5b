import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Turboprop Planner',
  slug: 'turboprop-planner',
  version: '1.0.0',
  scheme: 'turboprop',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { output: 'single' },
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
};

export default config;
