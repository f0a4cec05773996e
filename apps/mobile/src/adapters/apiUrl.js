import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 4000;

/**
 * A release bundle always has EXPO_PUBLIC_API_URL: app.config.js fails the build without it.
 *
 * @returns {string} EXPO_PUBLIC_API_URL without a trailing slash, else the API on Metro's host.
 */
export function getApiUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  const metroUrl = new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${metroUrl.hostname}:${DEVELOPMENT_API_PORT}`;
}
