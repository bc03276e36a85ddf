import type { ChildProcess } from 'node:child_process';
import diagnosticsChannel from 'node:diagnostics_channel';
import { once } from 'node:events';

import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { startSecondInstance } from '../support/instances.js';
import { importStreetFixture } from '../support/streets.js';
import { useTestServer, type TestServer } from '../support/testServer.js';
import { createStops } from '../support/tours.js';

const points = [
  { lat: 50.109, lon: 8.683 },
  { lat: 50.111, lon: 8.687 },
];

const server = useTestServer();
let instance: TestServer;

beforeEach(async () => {
  await importStreetFixture(server.context);
  instance = await startSecondInstance(server);
});

const requestRoute = () => instance.api.post('/route').send({ points });

/** Returns the child process that `work` starts. */
async function captureChildProcess(work: () => PromiseLike<unknown>): Promise<ChildProcess> {
  const children: ChildProcess[] = [];
  const recordChild = (event: unknown) =>
    children.push((event as { process: ChildProcess }).process);
  diagnosticsChannel.subscribe('child_process', recordChild);
  await Promise.resolve(work()).finally(() =>
    diagnosticsChannel.unsubscribe('child_process', recordChild),
  );
  if (!children[0]) throw new Error('work started no child process');
  return children[0];
}

test('the process that holds a replaced graph ends', async () => {
  const child = await captureChildProcess(requestRoute);

  await importStreetFixture(server.context, 'shortcuts');
  await requestRoute().expect(200);

  await vi.waitFor(() => expect(child.exitCode).toBe(0), 30_000);
});

test('a process that has crashed is replaced', async () => {
  const child = await captureChildProcess(requestRoute);

  child.ref();
  child.kill('SIGKILL');
  await once(child, 'exit');

  expect((await requestRoute()).status).toBe(200);
});

test('navigation is answered while ten 30-stop previews wait', async () => {
  const { api } = await instance.signIn();
  const placeIds = (await createStops(instance, 30)).map((stop) => stop.placeId);
  const requestPreview = (ids: string[]) =>
    api.post('/tours/route-preview').send({ placeIds: ids }).expect(200);
  const planningProcess = await captureChildProcess(() => requestPreview(placeIds.slice(0, 2)));
  onTestFinished(() => void planningProcess.kill('SIGCONT'));
  planningProcess.kill('SIGSTOP');
  const previews = Promise.all(Array.from({ length: 10 }, () => requestPreview(placeIds)));

  await requestRoute().expect(200);

  planningProcess.kill('SIGCONT');
  expect(await previews).toHaveLength(10);
});
