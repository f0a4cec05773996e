import { expect } from '@playwright/test';

import { API_URL } from './environment.js';

const API_PATTERN = `${API_URL}/**`;
const activeRequestsByPage = new WeakMap();

const abortRequest = route => route.abort('internetdisconnected');

/** Records the page's unfinished API requests for `goOffline`. */
export function trackApiRequests(page) {
  const activeRequests = new Set();
  activeRequestsByPage.set(page, activeRequests);
  page.on('request', request => {
    if (request.url().startsWith(API_URL)) activeRequests.add(request);
  });
  page.on('requestfinished', request => activeRequests.delete(request));
  page.on('requestfailed', request => activeRequests.delete(request));
  // A reload drops the previous document's requests without either event.
  page.on('domcontentloaded', () => activeRequests.clear());
}

/**
 * Cuts the device off from the API. The preview itself still loads, so `restartApp` is a cold start
 * with no network. Resolves once the long poll that was already open has ended.
 */
export async function goOffline(page) {
  await page.route(API_PATTERN, abortRequest);
  await expect.poll(() => activeRequestsByPage.get(page).size).toBe(0);
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
}

/** Reconnects a device after `goOffline`. */
export async function goOnline(page) {
  await page.unroute(API_PATTERN, abortRequest);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}
