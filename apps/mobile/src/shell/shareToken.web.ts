/** The token is the fragment of `/app/shared#TOKEN`, which no server log or referrer sees. */
export function watchShareToken(listener: (token: string | null) => void): () => void {
  const isShared = /^\/app\/shared(\/|$)/.test(location.pathname);
  const report = (): void => listener(isShared ? location.hash.slice(1) : null);
  report();
  if (isShared) addEventListener('hashchange', report);
  return () => removeEventListener('hashchange', report);
}
