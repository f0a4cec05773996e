import { DEVELOPMENT_PORTS, END_TO_END_PORTS } from '../../scripts/lib/ports.js';

/** With E2E_PREVIEW_URL set, the tests use that preview and its API instead of starting their own. */
export const usesRunningServers = Boolean(process.env.E2E_PREVIEW_URL);

const ports = usesRunningServers ? DEVELOPMENT_PORTS : END_TO_END_PORTS;

export const PREVIEW_URL = process.env.E2E_PREVIEW_URL || `http://localhost:${ports.preview}`;
export const API_URL = process.env.E2E_API_URL || `http://localhost:${ports.api}`;
