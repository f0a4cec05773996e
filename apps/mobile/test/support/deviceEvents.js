import { act, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

/** Opens `url` on a device whose app is running. */
export const openLink = (device, url) => act(async () => device.platformAdapters.links.emit(url));

/** Resolves once the rendered app has noticed that it is offline, or online again. */
export function setOffline(device, isOffline) {
  return act(async () => {
    device.setOffline(isOffline);
    await device.waitForState(state => state.isOffline === isOffline);
  });
}

/** Kills the rendered app and renders it again on the same storage. */
export async function restartApp(device) {
  screen.unmount();
  await device.restart();
  await renderApp(device);
}
