/** On phones, the tabs' library tells screen readers which one is open. */
export function markOpenTab(_index: number): () => void {
  return () => {};
}
