import { HOUR_MS } from '@yawstring/format';
import { createStore } from 'zustand/vanilla';
import type { Updates } from '../../application/ports.ts';
import { ignoreFailure } from '../../application/storedJson.ts';
import { presence } from '../presence.ts';

/** Follows the service worker, where the page has one. A new version waits until the user takes it. */
export function browserUpdates(): Updates {
  const updates: Updates = createStore(() => ({}));

  void navigator.serviceWorker?.ready.then((registration) => {
    const reload = () => location.reload();
    const install = () => {
      // Nothing waits once another tab has taken the update.
      if (!registration.waiting) return reload();
      navigator.serviceWorker.addEventListener('controllerchange', reload);
      registration.waiting.postMessage({ type: 'SKIP_WAITING' });
    };
    const follow = () => {
      if (registration.waiting) updates.setState({ install });
      registration.installing?.addEventListener('statechange', follow);
    };
    registration.addEventListener('updatefound', follow);
    follow();

    // The clubhouse PC keeps one page open for weeks.
    const look = () => void ignoreFailure(registration.update());
    presence.onChange(look);
    setInterval(look, HOUR_MS);
  });
  return updates;
}
