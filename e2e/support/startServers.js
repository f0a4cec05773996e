import path from 'node:path';

import { startTestApi } from '../../scripts/lib/apiServer.js';
import { runExpo, spawnExpo } from '../../scripts/lib/expo.js';
import { waitForUrl } from '../../scripts/lib/network.js';
import { OUTPUT_DIRECTORY } from '../../scripts/lib/paths.js';
import { END_TO_END_PORTS } from '../../scripts/lib/ports.js';
import { requireTestPrerequisites } from '../../scripts/lib/prerequisites.js';
import { API_URL, PREVIEW_URL } from './environment.js';

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

/** Playwright's global set-up: a static export of the preview, and the API on a new database. */
export default async function startServers() {
  await requireTestPrerequisites();
  runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY, 'dev'], {
    EXPO_PUBLIC_API_URL: API_URL,
  });

  const api = await startTestApi({ port: END_TO_END_PORTS.api, corsOrigins: PREVIEW_URL });
  const previewProcess = spawnExpo(['serve', EXPORT_DIRECTORY, '--port', END_TO_END_PORTS.preview]);
  await waitForUrl(PREVIEW_URL);

  return async function stopServers() {
    previewProcess.kill();
    await api.stop();
  };
}
