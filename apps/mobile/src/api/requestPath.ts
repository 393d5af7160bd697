import { routes, type RouteName } from '@terrain/contract';

type Values = Record<string, string | number | boolean | undefined>;
export type AnyInput = { params?: Values; query?: Values; body?: unknown };

/** A call's path with its query, in one spelling, so that it can also key a cache. */
export function requestPath(name: RouteName, { params = {}, query = {} }: AnyInput): string {
  const path = routes[name].path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(params[key] ?? ''),
  );
  const pairs = Object.entries(query)
    .flatMap(([key, value]) => (value === undefined ? [] : `${key}=${encodeURIComponent(value)}`))
    .sort();
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
