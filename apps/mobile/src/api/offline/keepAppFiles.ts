/** An installed app already has its files. */
export function keepAppFiles(): () => void {
  return () => {};
}
