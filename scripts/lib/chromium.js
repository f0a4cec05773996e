import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** @returns {string | undefined} The executable in CHROMIUM_PATH, else the first one on PATH. */
export function findChromiumPath() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  return candidates.map(candidate => which.sync(candidate, { nothrow: true })).find(Boolean);
}

/** @returns {import('@playwright/test').LaunchOptions} */
export function getChromiumLaunchOptions() {
  return {
    executablePath: findChromiumPath(),
    // Only localhost resolves, so neither a page nor Chromium itself reaches another host.
    args: ['--disable-gpu', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost'],
  };
}
