import { getServiceWorker } from "@hgm/shared/api/layers";

/** Has the browser keep the app's own files, so that it opens without a connection. */
export async function keepAppOffline(): Promise<void> {
  // Browsers offer this on HTTPS and on the machine itself only, and the app works without.
  await navigator.serviceWorker?.register(getServiceWorker.path).catch(() => {});
}
