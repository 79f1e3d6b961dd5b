import Constants from 'expo-constants';

/** The backend's address, from EXPO_PUBLIC_API_URL when the app was built. */
export const API_URL: string = Constants.expoConfig?.extra?.apiUrl ?? 'http://127.0.0.1:3000';
