import { createTestServices } from '@/test/createTestServices';
import { createFix } from '@/test/fakeAdapters/location';
import { KAISERSAAL } from '@/test/fixtures';

import { IDLE_TIMEOUT_MS } from './createLocationTracker';

const STALE_FIX = createFix({ ...KAISERSAAL, timestampMs: Date.now() - 2 * IDLE_TIMEOUT_MS });

async function createLocation() {
  const { adapters, services } = await createTestServices();
  const client = { onFix: jest.fn(), onIdle: jest.fn() };
  return { adapter: adapters.location, location: services.location, client };
}

describe('the last fix', () => {
  test('is discarded when it is stale on the return to the foreground', async () => {
    const { location } = await createLocation();
    location.store.setState({ fix: STALE_FIX });
    await location.refreshAvailability();
    expect(location.store.getState().fix).toBeNull();
  });

  test('is discarded when it is stale as a screen starts to watch', async () => {
    const { location } = await createLocation();
    location.store.setState({ fix: STALE_FIX });
    location.addWatcher();
    expect(location.store.getState().fix).toBeNull();
  });

  test('is kept while it is recent', async () => {
    const { location } = await createLocation();
    const fix = createFix(KAISERSAAL);
    location.store.setState({ fix });
    location.addWatcher();
    expect(location.store.getState().fix).toBe(fix);
  });
});

describe('tracking', () => {
  test('does not pass on a cached fix from before its start', async () => {
    const { adapter, location, client } = await createLocation();
    await location.startTracking('test', client);
    await adapter.emitFix(STALE_FIX);
    expect(client.onFix).not.toHaveBeenCalled();
  });

  test('does not count the age of a cached fix as time without movement', async () => {
    const { adapter, location, client } = await createLocation();
    await location.startTracking('test', client);
    await adapter.emitFix(STALE_FIX);
    await adapter.emitFix(KAISERSAAL);
    expect(client.onIdle).not.toHaveBeenCalled();
  });

  test('uses the foreground watch when the background task delivers nothing', async () => {
    const { adapter, location, client } = await createLocation();
    await location.startTracking('test', client);
    adapter.state.isUpdatingInBackground = false;
    location.addWatcher();
    await adapter.emitFix(KAISERSAAL);
    expect(client.onFix).toHaveBeenCalledTimes(1);
  });

  test('restarts the service that a swipe-away has stopped', async () => {
    const { adapter, location, client } = await createLocation();
    await location.startTracking('test', client);
    adapter.removeTask();
    await location.restartTracking();
    await adapter.emitFix(KAISERSAAL);
    expect(client.onFix).toHaveBeenCalledTimes(1);
  });

  test('continues for one client after the other has stopped', async () => {
    const { adapter, location, client } = await createLocation();
    await location.startTracking('tour', client);
    await location.startTracking('navigation', client);
    await location.stopTracking('navigation');
    expect(adapter.state.isUpdatingInBackground).toBe(true);
  });
});
