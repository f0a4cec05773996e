/**
 * @param {{addEventListener: jest.Mock}} eventSource A React Native module that Jest has replaced.
 * @returns {(event: unknown) => void} Emits an event to the listeners that are subscribed.
 */
export function captureEventListeners(eventSource) {
  const listeners = new Set();
  eventSource.addEventListener.mockImplementation((eventType, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return event => listeners.forEach(listener => listener(event));
}
