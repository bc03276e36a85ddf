export const PREVIEW_PORT = 4193;
const FIRST_API_PORT = 4200;

/** Each worker has a server of its own, whose mail inbox listens on the next port. */
export const getApiPort = (workerIndex: number) => FIRST_API_PORT + 2 * workerIndex;

const apiPort = getApiPort(Number(process.env.TEST_PARALLEL_INDEX ?? 0));

// Set these three to test servers that are already running, without an export or a new database.
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${apiPort}`;
export const MAIL_URL = process.env.E2E_MAIL_URL ?? `http://127.0.0.1:${apiPort + 1}`;
