// When the server cannot be reached, serves the app's own files from the copies that the page
// keeps (src/api/offline/keepAppFiles.web.ts). API calls are not its business.
const { scope } = self.registration;

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (!request.url.startsWith(scope)) return;
  const kept = async () =>
    (await caches.match(request.mode === 'navigate' ? scope : request.url, { ignoreVary: true })) ??
    Response.error();
  event.respondWith(fetch(request).catch(kept));
});
