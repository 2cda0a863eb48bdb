import { fileURLToPath } from 'node:url';
import { generateSW } from 'workbox-build';

const build = fileURLToPath(new URL('../app/dist', import.meta.url));
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

const { warnings } = await generateSW({
  swDest: `${build}/serviceWorker.js`,
  globDirectory: build,
  globPatterns: ['index.html', 'manifest.json', '**/*.{js,ttf,png,ico}'],
  // Nothing of the map loads until it is shown; it is kept from then on.
  globIgnores: ['**/*Map-*.js'],
  runtimeCaching: [
    {
      urlPattern: NAMED_BY_CONTENT,
      handler: 'CacheFirst',
      options: { cacheName: 'on-demand', expiration: { maxEntries: 8 } },
    },
  ],
  dontCacheBustURLsMatching: NAMED_BY_CONTENT,
  maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(health|openapi\.json)/],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
