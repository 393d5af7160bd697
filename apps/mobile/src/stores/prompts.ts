import { create } from 'zustand';

type Prompt = { kind: 'signIn' } | { kind: 'paywall'; onSubscribed?: () => void };

/** The dialog that stands between the viewer and what they asked for. */
export const usePrompt = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));

export const promptSignIn = (): void => usePrompt.setState({ prompt: { kind: 'signIn' } });

export const promptSubscription = (onSubscribed?: () => void): void =>
  usePrompt.setState({ prompt: { kind: 'paywall', onSubscribed } });

export const closePrompt = (): void => usePrompt.setState({ prompt: null });
