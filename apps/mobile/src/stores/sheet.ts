import { create } from 'zustand';

/** How far down the window an open sheet hides all that is behind it; Infinity with none. */
export const useSheet = create<{ hidesFromY: number }>(() => ({ hidesFromY: Infinity }));
