import * as Linking from 'expo-linking';

/** @returns {object} The URL that launched the app, and URLs opened while it runs. */
export function createLinksAdapter() {
  return {
    getInitialUrl: () => Linking.getInitialURL(),

    subscribe(listener) {
      const subscription = Linking.addEventListener('url', event => listener(event.url));
      return () => subscription.remove();
    },
  };
}
