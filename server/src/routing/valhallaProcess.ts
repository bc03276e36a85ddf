import { fork } from 'node:child_process';
import { extname } from 'node:path';

import { createGraphConfig } from '../streets/graph.js';
import type { ValhallaAction, ValhallaReply, ValhallaRequest } from './valhallaProcessMain.js';

// The extension is .ts when running from source and .js in the compiled build.
const MAIN_URL = new URL(`./valhallaProcessMain${extname(import.meta.url)}`, import.meta.url);

export type CallValhalla = <Result>(action: ValhallaAction, query: object) => Promise<Result>;

/**
 * Runs Valhalla on one graph in a child process. Its binding never frees a graph, and would
 * compete with file access and compression for libuv's threads.
 */
export function startValhallaProcess(graphDirectory: string, threadCount: number) {
  const child = fork(MAIN_URL, [JSON.stringify(createGraphConfig(graphDirectory))], {
    env: { ...process.env, UV_THREADPOOL_SIZE: String(threadCount) },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const callbackById = new Map<number, (reply: ValhallaReply) => void>();
  let nextId = 0;
  let isClosed = false;

  function updateLifetime(): void {
    const isIdle = callbackById.size === 0;
    if (isIdle && isClosed && child.connected) child.disconnect();
    // An idle child must not keep a command from exiting.
    for (const handle of [child, child.channel]) handle?.[isIdle ? 'unref' : 'ref']();
  }

  function failPendingCalls(message: string): void {
    isClosed = true;
    for (const [id, callback] of callbackById) callback({ id, error: { message } });
  }

  child.on('message', (reply: ValhallaReply) => callbackById.get(reply.id)?.(reply));
  child.on('error', (error) => failPendingCalls(`The Valhalla process failed: ${error.message}`));
  child.on('exit', (exitCode, signal) =>
    failPendingCalls(`The Valhalla process ended with ${signal ?? `exit code ${exitCode}`}`),
  );

  const call: CallValhalla = <Result>(action: ValhallaAction, query: object) =>
    new Promise<Result>((resolve, reject) => {
      const request: ValhallaRequest = { id: nextId++, action, query };
      callbackById.set(request.id, ({ result, error }) => {
        callbackById.delete(request.id);
        updateLifetime();
        if (error) reject(Object.assign(new Error(error.message), { code: error.code }));
        else resolve(result as Result);
      });
      updateLifetime();
      child.send(request);
    });

  return {
    call,
    isServing: (directory: string) => !isClosed && directory === graphDirectory,
    /** Ends the process once its pending calls are answered. */
    close(): void {
      isClosed = true;
      updateLifetime();
    },
  };
}

export type ValhallaProcess = ReturnType<typeof startValhallaProcess>;
