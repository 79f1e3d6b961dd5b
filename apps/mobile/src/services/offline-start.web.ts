/** Caches the web build, so that it starts and calculates with no connection. */
export function prepareOfflineStart(): void {
  // Browsers offer service workers only over HTTPS and on loopback.
  if (!__DEV__) void navigator.serviceWorker?.register('/service-worker.js');
}
