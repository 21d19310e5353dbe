// Writes the service worker that lets the web app open with no connection.
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

export async function buildServiceWorker(webDir: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(webDir, 'sw.js'),
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // Replaces the default, which would leave out the fonts under assets/node_modules.
    globIgnores: ['metadata.json', '**/*.{br,gz,map}'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    // A first visit is covered at once. A new release waits, since open tabs need the old files.
    clientsClaim: true,
    // The page itself comes from the server while there is one, so a reload gets the latest release.
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: ({ request, url }) =>
          request.mode === 'navigate' && /^\/(app(\/|$)|$)/.test(url.pathname),
        handler: 'NetworkOnly',
        options: {
          precacheFallback: { fallbackURL: 'index.html' },
          plugins: [
            {
              requestWillFetch: async ({ request }) =>
                new Request(request.url, { redirect: 'manual', signal: AbortSignal.timeout(3000) }),
              fetchDidSucceed: async ({ response }) =>
                response.status < 500 ? response : Promise.reject(new Error('The server is down')),
            },
          ],
        },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
