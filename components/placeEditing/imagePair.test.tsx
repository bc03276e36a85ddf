import { act, fireEvent, screen } from 'expo-router/testing-library';

import { flushPromises } from '@/test/createTestServices';
import { createMedia } from '@/test/fixtures';
import { createEditablePlace, createPickedImage } from '@/test/placeEditingFixtures';
import { pressButton } from '@/test/renderApp';
import { renderAsRole } from '@/test/renderSignedIn';
import { listRequestBodies } from '@/test/requestBodies';
import type { EditablePlace } from '@/types/placeEditing';

const createImage = (id: string) => ({
  ...createMedia({ id, thumbnailUrl: `/media/${id}` }),
  caption: { de: null, en: null },
  altText: { de: `Ansicht ${id}`, en: null },
  creditEn: 'Unknown artist',
});
const PLACE = createEditablePlace({ media: [createImage('old'), createImage('new')] });
const PLACE_URL = `/admin/places/${PLACE.id}`;
const STORED_PAIR = { thenMediaId: 'old', nowMediaId: 'new' };

function renderForm(overrides: Partial<EditablePlace> = {}) {
  return renderAsRole('editor', PLACE_URL, (api) => {
    api.onGet(PLACE_URL).reply(200, { ...PLACE, ...overrides });
    api.onPut(PLACE_URL).reply(200, {}).onPost('/media').reply(201, { id: 'uploaded' });
  });
}

async function chooseImage(field: RegExp, name: string): Promise<void> {
  await pressButton(field);
  fireEvent.press(await screen.findByRole('radio', { name }));
  await act(flushPromises);
}

test('a save keeps the pair, descriptions, English credits and easy language', async () => {
  const fields = { thenAndNow: STORED_PAIR, easyLanguageBody: 'Eins.\nZwei.', creditEn: 'Archive' };
  const { api } = await renderForm(fields);
  await pressButton('Save');
  const media = PLACE.media.map(({ altText, creditEn }) => ({ altText, creditEn }));
  expect(listRequestBodies(api.history.put)).toMatchObject([{ ...fields, media }]);
});

test('a picture that is not uploaded yet can be paired', async () => {
  const { adapters, api } = await renderForm({ thenAndNow: STORED_PAIR });
  adapters.pickers.pickImages.mockResolvedValue([createPickedImage('a.jpg')]);
  await pressButton('Add a picture');
  screen.getAllByLabelText('Credit').forEach((input) => fireEvent.changeText(input, 'Archiv'));
  await chooseImage(/^Later picture/, '3. Picture');
  await pressButton('Save');
  expect(listRequestBodies(api.history.put)).toMatchObject([
    { thenAndNow: { thenMediaId: 'old', nowMediaId: 'uploaded' } },
  ]);
});

test('the editor sees the pair once both pictures are chosen', async () => {
  await renderForm();
  await chooseImage(/^Earlier picture/, '1. Picture');
  await chooseImage(/^Later picture/, '2. Picture');
  expect(screen.getByTestId('image-comparison')).toBeOnTheScreen();
});

test('half a pair is refused', async () => {
  await renderForm();
  await chooseImage(/^Earlier picture/, '1. Picture');
  await pressButton('Save');
  expect(screen.getByText('Please check: Later picture')).toBeOnTheScreen();
});

test('removing one of two pictures ends the pair', async () => {
  const { api } = await renderForm({ thenAndNow: STORED_PAIR });
  await pressButton('Remove: 2. Picture');
  await pressButton('Save');
  expect(listRequestBodies(api.history.put)).toMatchObject([{ thenAndNow: null }]);
});
