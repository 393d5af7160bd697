export type Format = 'fit' | 'xml' | 'gzip' | 'zip';

export const HEAD_BYTES = 4096;

/** What a file is, by its first bytes. Its name is never trusted. */
export function formatOf(bytes: Uint8Array): Format | null {
  const head = Buffer.from(bytes.buffer, bytes.byteOffset, Math.min(bytes.length, HEAD_BYTES));
  const signature = head.toString('latin1', 0, 12);
  if (signature.endsWith('.FIT') && head[0] >= 12) return 'fit';
  if (signature.startsWith('\x1f\x8b')) return 'gzip';
  if (signature.startsWith('PK\x03\x04') || signature.startsWith('PK\x05\x06')) return 'zip';
  return head.toString().trimStart().startsWith('<') ? 'xml' : null;
}
