/** Reports the browser's `online` and `offline` events. */
export function createNetworkAdapter() {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      window.addEventListener('online', () => listener(), { signal: controller.signal });
      window.addEventListener('offline', () => listener(), { signal: controller.signal });
      return () => controller.abort();
    },
  };
}
