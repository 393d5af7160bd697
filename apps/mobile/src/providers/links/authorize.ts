import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { Platform } from 'react-native';
import type { LinkReturn } from './linkReturn';

export const RETURN_TO = Platform.OS === 'web' ? 'web' : 'phone';

const isPopupBlocked = (error: unknown): boolean =>
  (error as { code?: string } | null)?.code === 'ERR_WEB_BROWSER_BLOCKED';

/** Shows a provider's consent page. Null when the rider leaves it without an answer. */
export async function authorize(url: string): Promise<LinkReturn | null> {
  // The server made the address and checks `state` and PKCE; this only waits for its redirect.
  const request = new AuthRequest({
    clientId: '',
    usePKCE: false,
    redirectUri: makeRedirectUri({ native: 'cyclingterrain://linked', path: 'app/linked' }),
  });
  try {
    const result = await request.promptAsync({ authorizationEndpoint: url }, { url });
    if (result.type === 'locked') return { error: 'window-open' };
    return 'params' in result ? result.params : null;
  } catch (error) {
    if (!isPopupBlocked(error)) throw error;
    window.location.assign(url);
    return null;
  }
}
