// After loading, so that storing the app for offline use never slows its first screen.
globalThis.addEventListener('load', () =>
  navigator.serviceWorker?.register('/serviceWorker.js').catch(console.warn),
);
