import { create } from 'zustand';

interface Notice {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** Snackbars in the order they will show. */
export const useNotices = create<{ queue: Notice[] }>(() => ({ queue: [] }));

export const showNotice = (text: string, action?: Notice['action']): void =>
  useNotices.setState(({ queue }) => ({
    queue: queue.some((notice) => notice.text === text) ? queue : [...queue, { text, action }],
  }));

export const dismissNotice = (notice: Notice): void =>
  useNotices.setState(({ queue }) => ({ queue: queue.filter((other) => other !== notice) }));
