import { createCryptoAdapter } from '../../src/adapters/crypto';
import { createLifecycleAdapter } from '../../src/adapters/lifecycle';
import { createCameraAdapter } from './camera';
import { createDeviceAdapter } from './device';
import { createFilesAdapter } from './files';
import { createLinksAdapter } from './links';
import { createMediaFilesAdapter } from './mediaFiles';
import { createNetworkAdapter } from './network';
import { createQrScannerAdapter } from './qrScanner';
import { createRemindersAdapter } from './reminders';
import { createSecureStorageAdapter } from './secureStorage';
import { createSharingAdapter } from './sharing';
import { createVideoPlayerAdapter } from './videoPlayer';

/**
 * @param {string} deviceName Each name has its own storage, so one browser holds several devices.
 * @returns {object} The `platformAdapters` of the browser preview.
 */
export function createBrowserAdapters(deviceName) {
  return {
    camera: createCameraAdapter(),
    crypto: createCryptoAdapter(),
    device: createDeviceAdapter(deviceName),
    files: createFilesAdapter(deviceName),
    lifecycle: createLifecycleAdapter(),
    links: createLinksAdapter(),
    mediaFiles: createMediaFilesAdapter(deviceName),
    network: createNetworkAdapter(),
    qrScanner: createQrScannerAdapter(),
    reminders: createRemindersAdapter(deviceName),
    secureStorage: createSecureStorageAdapter(deviceName),
    sharing: createSharingAdapter(),
    videoPlayer: createVideoPlayerAdapter(),
  };
}
