import { SaxesParser } from 'saxes';
import { cutShort, damaged, unrecognised } from '../errors.ts';
import { enforce } from '../limits.ts';
import type { Activity } from '../recording.ts';
import type { Dialect } from './dialect.ts';
import { GpxReader } from './gpx.ts';
import { TcxReader } from './tcx.ts';

const CDATA_OR_BARE_AMPERSAND =
  /<!\[CDATA\[[^]*?(?:\]\]>|$)|&(?!(?:amp|lt|gt|quot|apos|#x?[\da-f]+);)/gi;
/** Real files use a few dozen names. */
const MAX_REMEMBERED_NAMES = 500;

/** Exports put spaces before the declaration, and apps write names such as "Out & back" as typed. */
function wellFormed(bytes: Uint8Array): string {
  const text = new TextDecoder().decode(bytes).trim();
  if (!text.includes('&')) return text;
  return text.replace(CDATA_OR_BARE_AMPERSAND, (found) => (found === '&' ? '&amp;' : found));
}

function dialectOf(root: string): Dialect {
  if (root === 'gpx') return new GpxReader();
  if (root === 'trainingcenterdatabase') return new TcxReader();
  throw unrecognised();
}

export function readXml(bytes: Uint8Array): Activity[] {
  const parser = new SaxesParser();
  const localNames = new Map<string, string>();
  const path: string[] = [];
  let dialect: Dialect | undefined;
  let text = '';
  let isAtEnd = false;

  parser.on('opentag', (tag) => {
    let name = localNames.get(tag.name);
    if (name === undefined) {
      name = tag.name.slice(tag.name.indexOf(':') + 1).toLowerCase();
      if (localNames.size < MAX_REMEMBERED_NAMES) localNames.set(tag.name, name);
    }
    enforce('xmlDepth', path.push(name));
    text = '';
    (dialect ??= dialectOf(name)).open(name, tag.attributes);
  });
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('closetag', () => {
    dialect?.close(path.pop() ?? '', text, path.at(-1));
    text = '';
  });
  parser.on('error', ({ message }) => {
    if (isAtEnd) throw cutShort('file');
    if (!dialect) throw unrecognised();
    throw damaged('file', `line ${parser.line}: ${message.replace(/^[\d:]+ /, '').slice(0, 100)}`);
  });

  parser.write(wellFormed(bytes));
  isAtEnd = true;
  parser.close();
  if (!dialect) throw unrecognised();
  return dialect.finish();
}
