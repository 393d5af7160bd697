import type { RouteName } from '@terrain/contract';
import type { AnyInput } from '../requestPath';
import { deletesRides, isEssential, isKept } from './policy';

/** Texts that outlast a restart. */
export interface Shelf {
  read: (key: string) => Promise<string | undefined>;
  write: (key: string, text: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** One rider's latest replies by request path. A storage fault only ever makes it miss. */
export interface ReplyCache {
  get: (path: string) => Promise<unknown>;
  etagOf: (path: string) => Promise<string | null>;
  put: (
    name: RouteName,
    path: string,
    reply: { text: string; etag: string | null; value: unknown },
  ) => void;
  forget: (path: string) => Promise<void>;
  afterWrite: (name: RouteName, input: AnyInput) => Promise<void>;
  /** Erases everything and keeps nothing more, not even replies still on their way. */
  close: () => Promise<void>;
}

type Entry = { file: string; size: number; etag: string | null; isEssential: boolean };
type Index = { owner: string; nextFile: number; entries: [string, Entry][] };

const INDEX = 'index';
const LIMITS = { size: 50_000_000, entries: 600 };

/** `owner` names the rider and the release; what was kept for any other is erased. */
export function createReplyCache(shelf: Shelf, owner: string, limits = LIMITS): ReplyCache {
  // Least recently used first.
  let entries = new Map<string, Entry>();
  let nextFile = 0;
  let isClosed = false;
  // An unchanged history stays the same object, so nothing is worked out or drawn again.
  const inMemory = new Map<string, unknown>();

  let turn: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(step: () => Promise<Result>): Promise<Result | undefined> {
    const result = turn.then(step).catch(() => undefined);
    turn = result;
    return result;
  }

  const saveIndex = (): Promise<void> =>
    shelf.write(INDEX, JSON.stringify({ owner, nextFile, entries: [...entries] } satisfies Index));

  async function drop(path: string): Promise<void> {
    const entry = entries.get(path);
    entries.delete(path);
    inMemory.delete(path);
    if (entry) await shelf.remove(entry.file);
  }

  async function erase(): Promise<void> {
    entries.clear();
    inMemory.clear();
    await shelf.clear();
  }

  async function evict(): Promise<void> {
    let size = [...entries.values()].reduce((sum, entry) => sum + entry.size, 0);
    for (const [path, entry] of [...entries]) {
      if (size <= limits.size && entries.size <= limits.entries) return;
      if (entry.isEssential) continue;
      size -= entry.size;
      await drop(path);
    }
  }

  function touch(path: string, entry: Entry): void {
    entries.delete(path);
    entries.set(path, entry);
  }

  void inTurn(async () => {
    const index = await shelf
      .read(INDEX)
      .then((text) => JSON.parse(text ?? '') as Index)
      .catch(() => undefined);
    if (index?.owner !== owner) return erase();
    entries = new Map(index.entries);
    nextFile = index.nextFile;
  });

  return {
    get: (path) =>
      inTurn(async () => {
        const entry = entries.get(path);
        if (!entry) return undefined;
        // Out until it has been read, so that a damaged file is not offered twice.
        entries.delete(path);
        const value: unknown =
          inMemory.get(path) ?? JSON.parse((await shelf.read(entry.file)) ?? '');
        entries.set(path, entry);
        if (entry.isEssential) inMemory.set(path, value);
        return value;
      }),
    etagOf: async (path) => (await inTurn(async () => entries.get(path)?.etag)) ?? null,
    put: (name, path, { text, etag, value }) =>
      void inTurn(async () => {
        if (isClosed || !isKept(path)) return;
        const file = entries.get(path)?.file ?? `reply-${nextFile++}`;
        await shelf.write(file, text);
        touch(path, { file, size: text.length, etag, isEssential: isEssential(name) });
        if (isEssential(name)) inMemory.set(path, value);
        await evict();
        await saveIndex();
      }),
    forget: (path) =>
      inTurn(async () => {
        if (!entries.has(path)) return;
        await drop(path);
        await saveIndex();
      }),
    afterWrite: async (name, input) => {
      if (deletesRides(name, input)) await inTurn(erase);
    },
    close: () => {
      isClosed = true;
      return inTurn(erase);
    },
  };
}
