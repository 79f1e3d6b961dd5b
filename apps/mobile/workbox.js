// Writes the service worker that lets the web build start and calculate with no connection.
require('workbox-build').generateSW({
  globDirectory: 'dist/web',
  // Fonts are exported under the path of their package, which pnpm keeps in a hidden folder.
  globPatterns: ['**/*', '**/.pnpm/**/*'],
  globIgnores: ['metadata.json', 'service-worker.js'],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  swDest: 'dist/web/service-worker.js',
  navigateFallback: '/index.html',
  navigateFallbackAllowlist: [/^\/(app(\/.*)?)?$/],
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  skipWaiting: true,
  sourcemap: false,
});
