/**
 * Every permission is granted unless the page's URL denies it: `?deny=camera,notifications`.
 *
 * @param {'camera' | 'microphone' | 'notifications'} permissionName
 * @returns {Promise<{granted: boolean, canAskAgain: boolean}>}
 */
export async function requestPermission(permissionName) {
  const deniedNames = new URLSearchParams(window.location.search).get('deny')?.split(',') ?? [];
  const granted = !deniedNames.includes(permissionName);
  return { granted, canAskAgain: granted };
}
