import { render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { PHONE_WINDOW, setWindow } from './window';

/**
 * Renders the whole app and resolves once it shows its first screen.
 *
 * @param {object} device From `createTestFamily`, its `joinDevice`, or `startTestDevice`.
 * @param {{width?: number, height?: number, fontScale?: number}} [window] A phone by default.
 */
export async function renderApp(device, window = PHONE_WINDOW) {
  // Sync and countdowns update the app on real timers, outside any `act`, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  setWindow(window);
  render(<App services={device.services} />);
  await screen.findAllByText(/\S/);
}
