import { parse as parseLosslessly, isSafeNumber, isInteger } from 'lossless-json';
import { VERSION } from '../../release.ts';
import { ProviderFault, RefusedCall, type FaultKind } from '../adapter/fault.ts';
import type { Query } from '../adapter/types.ts';
import type { Provider } from '../settings.ts';

const LARGEST_REPLY_BYTES = 100 * 2 ** 20;
const FAULT_BY_STATUS = new Map<number, FaultKind>([
  [401, 'unauthorized'],
  [403, 'forbidden'],
  [404, 'missing'],
  [410, 'missing'],
]);

export interface Reply {
  status: number;
  headers: Headers;
  body: Buffer;
}

export function withQuery(address: string, query: Query = {}): string {
  const url = new URL(address);
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));
  return url.href;
}

async function bodyOf(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > LARGEST_REPLY_BYTES) throw new ProviderFault('unreadable');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** One request. It follows no redirect, which could carry a token to another host. */
export async function send(
  provider: Provider,
  url: string,
  request: { method?: string; headers?: Record<string, string>; body?: string | URLSearchParams },
): Promise<Reply> {
  try {
    const response = await fetch(url, {
      ...request,
      headers: { 'user-agent': `CyclingTerrainAnalytics/${VERSION}`, ...request.headers },
      redirect: 'manual',
      signal: AbortSignal.timeout(provider.timeoutMs),
    });
    return { status: response.status, headers: response.headers, body: await bodyOf(response) };
  } catch (error) {
    throw error instanceof ProviderFault ? error : new ProviderFault('failing');
  }
}

function faultKindOf(provider: Provider, { status, headers }: Reply, body: string): FaultKind {
  // An HTML 403 comes from a firewall in front of the API, and says nothing of the grant.
  if (status === 403 && headers.get('content-type')?.includes('html')) return 'failing';
  return provider.faultOf?.(status, body) ?? FAULT_BY_STATUS.get(status) ?? 'failing';
}

export function accepted(provider: Provider, reply: Reply): Buffer {
  if (reply.status >= 200 && reply.status < 300) return reply.body;
  const body = reply.body.toString();
  throw new RefusedCall(faultKindOf(provider, reply, body), reply.status, body);
}

const keepingBigIntegers = (digits: string): number | string =>
  isInteger(digits) && !isSafeNumber(digits) ? digits : Number(digits);

export function jsonOf(body: Buffer, exactIds = false): unknown {
  try {
    const text = body.toString();
    return exactIds ? parseLosslessly(text, null, keepingBigIntegers) : JSON.parse(text);
  } catch {
    // The parser's message quotes the text, which may hold a token.
    throw new ProviderFault('failing');
  }
}
