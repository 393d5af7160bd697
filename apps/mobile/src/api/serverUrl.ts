import { Platform } from 'react-native';

const setting = process.env.EXPO_PUBLIC_API_URL;

/** The web build talks to the server that serves it. */
export const SERVER_URL = (
  setting ?? (Platform.OS === 'web' ? location.origin : 'http://localhost:3000')
).replace(/\/$/, '');
