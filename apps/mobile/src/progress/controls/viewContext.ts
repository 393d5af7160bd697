import { createContext, useContext } from 'react';
import type { ProgressView } from './useProgressView';

/** Carries the view past the bar and the sub-tabs, which a new range leaves as they are. */
export const ViewContext = createContext<ProgressView | null>(null);

export function useView(): ProgressView {
  const view = useContext(ViewContext);
  if (!view) throw new Error('useView needs a ViewContext above it');
  return view;
}
