import { AppState } from 'react-native';

// iOS reports 'inactive' under a permission dialog or Control Centre, with the app still visible.
const isForegroundState = appState => appState !== 'background';

/** @returns {object} Whether the app is in the foreground, and changes of that value. */
export function createLifecycleAdapter() {
  const isForeground = () => isForegroundState(AppState.currentState);

  function subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', appState => {
      if (isForegroundState(appState) !== wasForeground) {
        wasForeground = !wasForeground;
        listener(wasForeground);
      }
    });
    return () => subscription.remove();
  }

  return { isForeground, subscribe };
}
