import { test as baseTest, expect } from '@playwright/test';

import { seedFamily } from '../../apps/mobile/dev/seed/seedFamily.js';
import { openDevice } from './devices.js';
import { API_URL } from './environment.js';

export { expect };

export const test = baseTest.extend({
  apiUrl: API_URL,

  seedFamily: ({ apiUrl }, use) => use(options => seedFamily(apiUrl, options)),

  async openDevice({ browser }, use) {
    const failures = [];

    await use(options => openDevice(browser, failures, options));

    await Promise.all(browser.contexts().map(context => context.close()));
    expect(failures).toEqual([]);
  },
});
