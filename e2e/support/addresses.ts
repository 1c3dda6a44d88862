/** With both variables set, the flows use servers that are already running and start none. */
export const APP_URL = process.env.E2E_APP_URL ?? 'http://localhost:8181';
export const API_URL = process.env.E2E_API_URL ?? 'http://127.0.0.1:3100';
