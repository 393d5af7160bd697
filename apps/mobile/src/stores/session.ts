import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@terrain/contract';
import { create } from 'zustand';

export type RiderSession = { kind: 'rider'; token: string; userId: string };

export type Session =
  | { kind: 'starting' }
  | { kind: 'signedOut' }
  | RiderSession
  | { kind: 'demo' }
  | { kind: 'link'; token: string }
  | { kind: 'linkEnded' };

interface SessionState {
  session: Session;
  /** The rider has just signed in, and has not been led to Connect yet. */
  isFresh: boolean;
}

const STORAGE_KEY = 'session';

export const useSession = create<SessionState>(() => ({
  session: { kind: 'starting' },
  isFresh: false,
}));

const enter = (session: Session, isFresh = false): void =>
  useSession.setState({ session, isFresh });

export async function resumeSession(): Promise<void> {
  try {
    const stored = await AsyncStorage.getItem(STORAGE_KEY);
    enter(stored === null ? { kind: 'signedOut' } : (JSON.parse(stored) as RiderSession));
  } catch {
    enter({ kind: 'signedOut' });
  }
}

export async function startRiderSession(reply: { token: string; user: User }): Promise<void> {
  const session: RiderSession = { kind: 'rider', token: reply.token, userId: reply.user.id };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  enter(session, true);
}

export async function endRiderSession(): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_KEY);
  enter({ kind: 'signedOut' });
}

export const startDemo = (): void => enter({ kind: 'demo' });

export const exitDemo = (): void => enter({ kind: 'signedOut' });

/** Stores nothing, so that a rider's own session in the same browser is left alone. */
export const viewShareLink = (token: string): void => enter({ kind: 'link', token });

export const noteLinkEnded = (): void => enter({ kind: 'linkEnded' });
