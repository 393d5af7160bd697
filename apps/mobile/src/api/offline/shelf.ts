import { Directory, File, Paths } from 'expo-file-system';
import type { Shelf } from './replyCache';

const folder = (): Directory => new Directory(Paths.document, 'offline');
const fileOf = (key: string): File => new File(folder(), key.replace(/[^\w-]/g, '_'));

/** One file for each reply, as streams are too large for AsyncStorage. */
export const deviceShelf: Shelf = {
  read: async (key) => {
    const file = fileOf(key);
    return file.exists ? file.text() : undefined;
  },
  write: async (key, text) => {
    folder().create({ idempotent: true });
    fileOf(key).write(text);
  },
  remove: async (key) => {
    const file = fileOf(key);
    if (file.exists) file.delete();
  },
  clear: async () => {
    if (folder().exists) folder().delete();
  },
};
