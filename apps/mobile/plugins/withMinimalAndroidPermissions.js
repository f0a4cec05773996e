const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// From ShortcutBadger, which expo-notifications links. The app sets no icon badge.
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ...BADGE_PERMISSIONS,
];

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

// Up to Android 9 (API 28), expo-image-picker refuses to open the camera without this permission.
function limitStoragePermission(config) {
  const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const otherPermissions = manifest['uses-permission'].filter(
    permission => permission.$['android:name'] !== STORAGE_PERMISSION
  );
  const attributes = {
    'android:name': STORAGE_PERMISSION,
    'android:maxSdkVersion': '28',
    'tools:replace': 'android:maxSdkVersion',
  };
  manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
  return config;
}

/** Removes the permissions that libraries and Expo's template declare but the app never uses. */
module.exports = function withMinimalAndroidPermissions(config) {
  return withAndroidManifest(
    AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS),
    limitStoragePermission
  );
};
