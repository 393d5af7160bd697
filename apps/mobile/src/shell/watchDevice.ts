import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isOnline, noteNetwork, useConnection } from '../stores/connection';

/** Tells the query cache when the connection or the app comes back, so that it refreshes. */
export function watchDevice(): () => void {
  // The app's own calls show whether the server is in reach; NetInfo would ask an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    if (hasNetwork !== useConnection.getState().hasNetwork) noteNetwork(hasNetwork);
  });
  onlineManager.setEventListener((setOnline) =>
    useConnection.subscribe((connection) => setOnline(isOnline(connection))),
  );
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetwork();
    appState.remove();
  };
}
