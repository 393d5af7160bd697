import { create } from 'zustand';
import type { Api, PickedFile } from '../../api/api';
import { errorText, hasCode } from '../../api/errors';
import { useSession } from '../../stores/session';

export interface Failure {
  file: string;
  text: string;
}

/** The files picked last. They go on uploading when the rider leaves Connect. */
export interface Batch {
  names: string[];
  /** The file on its way, and how much of it has gone. */
  sending: { index: number; share: number } | null;
  importIds: string[];
  unsent: Failure[];
  stop: () => void;
}

export const useBatch = create<{ batch: Batch | null }>(() => ({ batch: null }));

useSession.subscribe(({ session }, before) => {
  if (session === before.session) return;
  useBatch.getState().batch?.stop();
  useBatch.setState({ batch: null });
});

/** Sends one file at a time. One that is refused does not stop the rest. */
export async function uploadBatch(
  api: Api,
  files: PickedFile[],
  onSent: () => void,
): Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const stop = (): void => stopping.abort();
  const update = (change: (batch: Batch) => Partial<Batch>): void =>
    useBatch.setState(({ batch }) =>
      batch?.stop === stop ? { batch: { ...batch, ...change(batch) } } : {},
    );
  const names = files.map(({ name }) => name);
  useBatch.setState({ batch: { names, sending: null, importIds: [], unsent: [], stop } });

  for (const [index, file] of files.entries()) {
    const onProgress = (share: number): void => update(() => ({ sending: { index, share } }));
    onProgress(0);
    try {
      const { id } = await api.upload('createImport', file, { onProgress, signal });
      update(({ importIds }) => ({ importIds: [...importIds, id] }));
      onSent();
    } catch (error) {
      if (hasCode(error, 'cancelled')) break;
      update(({ unsent }) => ({
        unsent: [...unsent, { file: file.name, text: errorText(error) }],
      }));
    }
  }
  update(() => ({ sending: null }));
}
