// Entry point of the child process that worker.ts starts for one request.
import { ImportFileError, createTooLargeError } from '../errors.js';
import type { ImportFileErrorDetails } from '../schemas.js';
import { readPlaceTable } from './readPlaceTable.js';
import { encodeRowBatches, type BatchedPlaceTable } from './rowBatches.js';
import { writeXlsx, type XlsxValue } from './writeXlsx.js';

export type WorkerRequest =
  | { kind: 'read'; file: Buffer }
  | { kind: 'write'; headers: readonly string[]; rows: XlsxValue[][] };

export type WorkerResponse =
  { result: BatchedPlaceTable | Buffer } | { fileError: ImportFileErrorDetails };

const MAX_BUFFER_BYTES = 200 * 1024 * 1024;
const BUFFER_CHECK_INTERVAL_MS = 20;

function sendResponse(response: WorkerResponse): void {
  process.send?.(response);
}

/** Decompressed data lies outside the JavaScript heap, where --max-old-space-size has no effect. */
function watchBufferMemory(): void {
  setInterval(() => {
    if (process.memoryUsage().arrayBuffers > MAX_BUFFER_BYTES) {
      sendResponse({ fileError: createTooLargeError('content_too_large').fileError });
    }
  }, BUFFER_CHECK_INTERVAL_MS);
}

async function handleRequest(request: WorkerRequest): Promise<WorkerResponse> {
  if (request.kind === 'write') {
    return { result: await writeXlsx(request.headers, request.rows) };
  }
  watchBufferMemory();
  try {
    return { result: encodeRowBatches(await readPlaceTable(request.file)) };
  } catch (error) {
    if (error instanceof ImportFileError) return { fileError: error.fileError };
    throw error;
  }
}

process.on('message', (request: WorkerRequest) => void handleRequest(request).then(sendResponse));
process.on('disconnect', () => process.exit());
