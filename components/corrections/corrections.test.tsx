import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { PLACES } from '@/test/fixtures';
import { pressButton, renderApp, typeText } from '@/test/renderApp';
import { renderAsRole } from '@/test/renderSignedIn';
import { listRequestBodies } from '@/test/requestBodies';
import type { Schemas } from '@/types/api';

const PLACE_PATH = `/places/${PLACES[0]?.id}`;
const CORRECTION: Schemas['Correction'] = {
  id: 'correction-1',
  placeId: 'place-1',
  placeTitle: 'Steinernes Haus',
  text: 'It was built in 1464.',
  email: 'visitor@example.org',
  createdAt: '2026-03-02T10:00:00Z',
};

describe('suggesting a correction', () => {
  async function writeCorrection(text: string) {
    const app = await renderApp(PLACE_PATH);
    await pressButton('Suggest a correction');
    await typeText('Your correction', text);
    return app;
  }

  it('needs neither an account nor an address', async () => {
    const { api } = await writeCorrection(CORRECTION.text);
    api.onPost(`${PLACE_PATH}/corrections`).reply(204);

    await pressButton('Send to the museum');

    await waitFor(() => expect(screen.queryByLabelText('Your correction')).not.toBeOnTheScreen());
    expect(listRequestBodies(api.history.post)).toEqual([{ text: CORRECTION.text, email: null }]);
  });

  it.each([
    ['no text', ' ', ''],
    ['a text that is too long', 'x'.repeat(2001), ''],
    ['an invalid address', CORRECTION.text, 'visitor'],
  ])('sends nothing with %s', async (_name, text, email) => {
    const { api } = await writeCorrection(text);
    await typeText('Email address (optional)', email);

    await pressButton('Send to the museum');

    expect(api.history.post).toEqual([]);
  });

  it('asks before leaving the place with an unsent text', async () => {
    await renderApp('/');
    act(() => router.push(`/places/${PLACES[0]?.id}`));
    await pressButton('Suggest a correction');
    await typeText('Your correction', CORRECTION.text);
    await pressButton('Close');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the text when the request fails', async () => {
    const { api } = await writeCorrection(CORRECTION.text);
    api.onPost().networkError();

    await pressButton('Send to the museum');

    await screen.findByText(/server is not answering/);
    expect(screen.getByDisplayValue(CORRECTION.text)).toBeOnTheScreen();
  });
});

describe("the editors' list", () => {
  const renderCorrections = () =>
    renderAsRole('editor', '/admin/corrections', (api) => {
      api.onGet('/admin/corrections').reply(200, { items: [CORRECTION], nextCursor: null });
      api.onDelete(`/admin/corrections/${CORRECTION.id}`).reply(204);
    });

  it("opens the place's form", async () => {
    const { getPathname } = await renderCorrections();

    await pressButton('Edit place');

    expect(getPathname()).toBe('/admin/places/place-1');
  });

  it('removes a correction that is done', async () => {
    await renderCorrections();

    await pressButton('Done');
    await pressButton('Mark as done');

    expect(await screen.findByText('No open corrections')).toBeOnTheScreen();
  });
});
