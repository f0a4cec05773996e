import { createCameraAdapter } from './camera';
import { createCryptoAdapter } from './crypto';
import { createDeviceAdapter } from './device';
import { createFilesAdapter } from './files';
import { createLifecycleAdapter } from './lifecycle';
import { createLinksAdapter } from './links';
import { createMediaFilesAdapter } from './mediaFiles';
import { createNetworkAdapter } from './network';
import { createQrScannerAdapter } from './qrScanner';
import { createRemindersAdapter } from './reminders';
import { createSecureStorageAdapter } from './secureStorage';
import { createSharingAdapter } from './sharing';
import { createVideoPlayerAdapter } from './videoPlayer';

/** @returns {object} The `platformAdapters` of the iOS and Android app. */
export function createNativeAdapters() {
  return {
    camera: createCameraAdapter(),
    crypto: createCryptoAdapter(),
    device: createDeviceAdapter(),
    files: createFilesAdapter(),
    lifecycle: createLifecycleAdapter(),
    links: createLinksAdapter(),
    mediaFiles: createMediaFilesAdapter(),
    network: createNetworkAdapter(),
    qrScanner: createQrScannerAdapter(),
    reminders: createRemindersAdapter(),
    secureStorage: createSecureStorageAdapter(),
    sharing: createSharingAdapter(),
    videoPlayer: createVideoPlayerAdapter(),
  };
}
