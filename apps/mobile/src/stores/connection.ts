import { create } from 'zustand';

interface Connection {
  hasNetwork: boolean;
  /** Whether the latest call got an answer. */
  reachesServer: boolean;
}

export const useConnection = create<Connection>(() => ({ hasNetwork: true, reachesServer: true }));

export const isOnline = (connection: Connection): boolean =>
  connection.hasNetwork && connection.reachesServer;

export const useIsOnline = (): boolean => useConnection(isOnline);

/** A network that has just come back is given the benefit of the doubt. */
export const noteNetwork = (hasNetwork: boolean): void =>
  useConnection.setState({ hasNetwork, reachesServer: hasNetwork });

export const noteServerReach = (reachesServer: boolean): void =>
  useConnection.setState({ reachesServer });
