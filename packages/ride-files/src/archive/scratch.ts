import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';

/** Writes content to a file that has no name, so that not even a crash leaves it behind. */
export async function scratchFile(
  folder: string,
  content: AsyncIterable<Uint8Array>,
): Promise<FileHandle> {
  const path = join(folder, `scratch-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    await writeFile(file, content);
    return file;
  } catch (error) {
    await file.close();
    throw error;
  }
}
