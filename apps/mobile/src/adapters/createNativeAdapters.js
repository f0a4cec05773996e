import { createCryptoAdapter } from './crypto';
import { createDeviceAdapter } from './device';
import { createFilesAdapter } from './files';
import { createLifecycleAdapter } from './lifecycle';
import { createLinksAdapter } from './links';
import { createNetworkAdapter } from './network';
import { createQrScannerAdapter } from './qrScanner';
import { createRemindersAdapter } from './reminders';
import { createSecureStorageAdapter } from './secureStorage';
import { createSharingAdapter } from './sharing';

/** @returns {object} The `platformAdapters` of the iOS and Android app. */
export function createNativeAdapters() {
  return {
    crypto: createCryptoAdapter(),
    device: createDeviceAdapter(),
    files: createFilesAdapter(),
    lifecycle: createLifecycleAdapter(),
    links: createLinksAdapter(),
    network: createNetworkAdapter(),
    qrScanner: createQrScannerAdapter(),
    reminders: createRemindersAdapter(),
    secureStorage: createSecureStorageAdapter(),
    sharing: createSharingAdapter(),
  };
}
