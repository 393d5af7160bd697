/** Copies the page and each file that it loads, so that the app can also start offline. */
export function keepAppFiles(): () => void {
  // Browsers offer neither workers nor caches to a plain HTTP address on a local network.
  if (!isSecureContext || __DEV__) return () => {};
  const root = `${location.origin}/app/`;
  // The main script's name changes with each build.
  const build = [...document.scripts].map((script) => script.src).join();

  async function keep(urls: string[]): Promise<void> {
    const cache = await caches.open(build);
    for (const url of urls) if (!(await cache.match(url))) await cache.add(url);
  }

  async function start(): Promise<void> {
    await keep([root]);
    for (const name of await caches.keys()) if (name !== build) await caches.delete(name);
    await navigator.serviceWorker.register(`${root}offline-worker.js`);
  }

  // A file that cannot be kept now is tried again at the next start.
  const carryOn = (): void => {};
  const observer = new PerformanceObserver((loaded) => {
    const urls = loaded.getEntries().map(({ name }) => name);
    keep(urls.filter((url) => url.startsWith(root))).catch(carryOn);
  });
  observer.observe({ type: 'resource', buffered: true });
  start().catch(carryOn);
  return () => observer.disconnect();
}
