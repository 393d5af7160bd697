import { create } from 'zustand';

/** The query with which the server sends the browser back to the app. */
export interface LinkReturn {
  provider?: string;
  ticket?: string;
  error?: string;
}

/** A return that reached the app as an address of its own, until Connect takes it. */
export const useArrivedReturn = create<{ arrived: LinkReturn | null }>(() => ({ arrived: null }));
