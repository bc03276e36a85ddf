export const PREVIEW_PORT = 4193;
export const API_PORT = 4191;
export const MAIL_PORT = 4192;

// Set these three to test servers that are already running, without an export or a new database.
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${API_PORT}`;
export const MAIL_URL = process.env.E2E_MAIL_URL ?? `http://127.0.0.1:${MAIL_PORT}`;
