export const DEVELOPMENT_PORTS = { api: 4000, metro: 8081, preview: 8082 };

// Distinct from DEVELOPMENT_PORTS, so that the tests can run beside `npm run dev`.
export const END_TO_END_PORTS = { api: 4100, preview: 8182 };
