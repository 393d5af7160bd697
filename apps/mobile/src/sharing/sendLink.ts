import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

/** Browsers get Copy alone. */
export const canSendLinks = Platform.OS !== 'web';

/** On Android expo-sharing takes only files, so the link goes as text through the system's sheet. */
export const sendLink = (url: string): Promise<unknown> =>
  Platform.OS === 'ios' ? shareAsync(url) : Share.share({ message: url });
