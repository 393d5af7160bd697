import type { FileHandle } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { cutShort, damaged, RideFileError } from '../errors.ts';

export interface ZipEntry {
  /** Only ever shown and compared: nothing is written under this name. */
  path: string;
  size: number;
  content(): AsyncGenerator<Buffer>;
}

/** The system's own errors, such as a full disk, are no fault of the archive. */
function faultOf(error: unknown): unknown {
  if (!(error instanceof Error) || error instanceof RideFileError || 'syscall' in error) {
    return error;
  }
  const hasNoDirectory = /end of central directory record signature not found/i.test(error.message);
  return hasNoDirectory ? cutShort('ZIP archive') : damaged('ZIP archive', error.message);
}

async function* contentOf(zip: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  if (entry.isEncrypted()) {
    throw new RideFileError('encrypted', 'The file has a password. Pack it again without one.');
  }
  try {
    let checksum = 0;
    for await (const chunk of (await zip.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error('a checksum does not match its content.');
  } catch (error) {
    throw faultOf(error);
  }
}

/** An archive's entries, folders included, read from its directory one at a time. */
export async function* entriesOf(
  file: FileHandle,
  onCount?: (entryCount: number) => void,
): AsyncGenerator<ZipEntry> {
  try {
    const zip = await yauzl.fromFdPromise(file.fd, { autoClose: false, decodeStrings: false });
    onCount?.(zip.entryCount);
    for await (const entry of zip.eachEntry()) {
      yield {
        path: entry.fileNameRaw.toString().replaceAll('\\', '/'),
        size: entry.uncompressedSize,
        content: () => contentOf(zip, entry),
      };
    }
  } catch (error) {
    throw faultOf(error);
  }
}
