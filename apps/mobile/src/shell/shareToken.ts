/** Share links open in a browser, so the phone app never runs under one. */
export function watchShareToken(listener: (token: string | null) => void): () => void {
  listener(null);
  return () => {};
}
