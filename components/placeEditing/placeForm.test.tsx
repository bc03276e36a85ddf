import type MockAdapter from 'axios-mock-adapter';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { flushPromises } from '@/test/createTestServices';
import type { FakeAdapters } from '@/test/fakeAdapters';
import { CITY, CITY_CENTER, PAULSKIRCHE, REVOLUTION_TOPIC } from '@/test/fixtures';
import { getMapProps } from '@/test/mapView';
import {
  createEditablePlace,
  createPickedFile,
  createPickedImage,
  createProposal,
} from '@/test/placeEditingFixtures';
import { pressButton, typeText } from '@/test/renderApp';
import { renderAsRole, renderSignedIn } from '@/test/renderSignedIn';
import { listRequestBodies } from '@/test/requestBodies';
import { createUser } from '@/test/signedIn';

const PLACE_URL = `/admin/places/${PAULSKIRCHE.id}`;
const getLastInput = (api: MockAdapter) => listRequestBodies(api.history.put).at(-1);

async function chooseOption(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await act(flushPromises);
}

async function renderProposalForm(path = '/proposals/new', adapters?: FakeAdapters) {
  const rejectedProposal = createProposal({ status: 'rejected', rejectReason: 'Name a source.' });
  const translatedProposal = createProposal({
    id: 'proposal-2',
    submittedLanguage: 'de',
    contentLanguage: 'en',
  });
  const mockApi = (api: MockAdapter) => {
    api.onGet('/me/proposals').reply(200, []).onPut().reply(200, {});
    api.onGet('/proposals/proposal-1').reply(200, rejectedProposal);
    api.onGet('/proposals/proposal-2').reply(200, translatedProposal);
    api.onPost('/media').reply(() => [201, { id: `media-${api.history.post.length}` }]);
  };
  return renderSignedIn(path, createUser('contributor'), { adapters, mockApi });
}

async function renderEditorForm() {
  const mockApi = (api: MockAdapter) => {
    api.onGet(PLACE_URL).reply(200, createEditablePlace({ tourCount: 2 }));
    api.onPut(PLACE_URL).reply(200, {});
  };
  return renderAsRole('editor', PLACE_URL, mockApi);
}

describe('a proposal', () => {
  test('is not sent while required fields are empty, and each shows an error', async () => {
    const { api } = await renderProposalForm();

    await pressButton('Submit for review');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.getByText('Set the position.')).toBeOnTheScreen();
    expect(
      screen.getByText('Please check: Title, Topic, Category, From year, Position'),
    ).toBeOnTheScreen();
    expect(api.history.put).toHaveLength(0);
  });

  test('is sent in the chosen language, with a pin and reordered pictures', async () => {
    const { adapters, api } = await renderProposalForm();
    adapters.pickers.pickImages.mockResolvedValue(
      ['a.jpg', 'b.jpg'].map((name) => createPickedImage(name)),
    );
    await typeText('Title', 'Steinernes Haus');
    await pressButton(/^Topic/);
    await chooseOption(REVOLUTION_TOPIC.title);
    await pressButton(/^Category/);
    await chooseOption('Political clubs');
    await typeText('From year', '1848');
    await pressButton('Set a pin on the map');
    act(() => getMapProps().onMapPress?.(CITY_CENTER));
    await pressButton('Use this position');
    await pressButton('Add a picture');
    screen
      .getAllByLabelText('Caption')
      .forEach((input, index) => fireEvent.changeText(input, `Bild ${index}`));
    screen.getAllByLabelText('Credit').forEach((input) => fireEvent.changeText(input, 'Archiv'));
    await pressButton('Move up: 2. Picture');
    await chooseOption('Deutsch');

    await pressButton('Submit for review');

    expect(getLastInput(api)).toMatchObject({
      ...CITY_CENTER,
      title: 'Steinernes Haus',
      language: 'de',
      category: 'political-clubs',
      periodStart: 1848,
      revision: 0,
      mediaDescriptions: [
        { id: 'media-1', caption: 'Bild 1' },
        { id: 'media-2', caption: 'Bild 0' },
      ],
    });
  });

  test('refuses a current location outside the city', async () => {
    const { services } = await renderProposalForm();
    await pressButton('Use my location');

    const fix = { lat: 52.52, lon: 13.4, accuracyM: 5, timestampMs: Date.now() };
    await act(async () => services.location.store.setState({ fix }));

    expect(await screen.findByText('Place is outside the covered area')).toBeOnTheScreen();
  });

  test('refuses a picture over the size limit, and keeps the others', async () => {
    const { adapters } = await renderProposalForm();
    adapters.pickers.pickImages.mockResolvedValue([
      createPickedImage('huge.jpg', { sizeBytes: CITY.limits.imageMaxBytes + 1 }),
      createPickedImage('small.jpg'),
    ]);

    await pressButton('Add a picture');

    expect(
      screen.getByText('“huge.jpg” is larger than 10 MB and was not added.'),
    ).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Caption')).toHaveLength(1);
  });

  test('is restored with its pictures after a restart, and can be discarded', async () => {
    const { adapters } = await renderProposalForm();
    adapters.pickers.pickImages.mockResolvedValue([createPickedImage('a.jpg')]);
    await typeText('Title', 'Steinernes Haus');
    await pressButton('Add a picture');
    screen.unmount();

    await renderProposalForm('/proposals/new', adapters);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Steinernes Haus');
    expect(screen.getByText('1. Picture')).toBeOnTheScreen();
    await pressButton('Discard changes');
    await pressButton('Discard');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  test('keeps its submitted language when only the other one has a text', async () => {
    const { api } = await renderProposalForm('/proposals/proposal-2');
    await typeText('Title', 'Steinernes Haus am Markt');

    await pressButton('Save');

    expect(getLastInput(api).language).toBe('de');
  });

  test('shows the reason for its rejection, and is resubmitted from its revision', async () => {
    const { api } = await renderProposalForm('/proposals/proposal-1');
    expect(await screen.findByText('Name a source.')).toBeOnTheScreen();
    await typeText('Text', 'From the city archive.');

    await pressButton('Resubmit');

    expect(getLastInput(api)).toMatchObject({ body: 'From the city archive.', revision: 1 });
  });
});

describe("an editor's form", () => {
  test('needs a title in one language only', async () => {
    const { api } = await renderEditorForm();
    await typeText('Title (German)', '');
    await pressButton('Save');
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();

    await typeText('Title (English)', 'St Paul’s');
    expect(screen.queryByText('Enter a title.')).toBeNull();
    await pressButton('Save');

    expect(getLastInput(api).title).toEqual({ de: null, en: 'St Paul’s' });
  });

  test('uploads a chosen video, and attaches it with its caption', async () => {
    const { adapters, api } = await renderEditorForm();
    const video = createPickedFile('walk.mp4', { mimeType: 'video/mp4' });
    adapters.pickers.pickDocument.mockResolvedValue(video);
    api.onPost('/media').reply(201, { id: 'video-1' });
    await pressButton(/^Add a video/);
    await typeText('Caption (English)', 'A walk');

    await pressButton('Save');

    expect(getLastInput(api).media).toMatchObject([{ id: 'video-1', caption: { en: 'A walk' } }]);
  });

  test('offers QuickTime clips, and names the codec of one that is refused', async () => {
    const { adapters, api } = await renderEditorForm();
    const video = createPickedFile('walk.mov', { mimeType: 'video/quicktime' });
    adapters.pickers.pickDocument.mockResolvedValue(video);
    api
      .onPost('/media')
      .reply(415, { code: 'unsupported_media_type', details: { codec: 'ProRes' } });
    await pressButton(/^Add a video/);

    await pressButton('Save');

    expect(adapters.pickers.pickDocument).toHaveBeenCalledWith(['video/mp4', 'video/quicktime']);
    expect(await screen.findByText(/This file uses ProRes/)).toBeOnTheScreen();
  });

  test("after a conflict, combines the changes with the other editor's", async () => {
    const { api } = await renderEditorForm();
    await typeText('Title (English)', 'St Paul’s');
    api.onPut(PLACE_URL).reply(409, { code: 'revision_conflict' });
    api.onGet(PLACE_URL).reply(200, createEditablePlace({ revision: 2, credit: 'Archive' }));
    await pressButton('Save');
    api.onPut(PLACE_URL).reply(200, {});

    await pressButton('Apply my changes');
    await pressButton('Save');

    expect(getLastInput(api)).toMatchObject({
      revision: 2,
      credit: 'Archive',
      title: { en: 'St Paul’s' },
    });
  });

  test("exports the place's QR code as an SVG file", async () => {
    const { api, adapters } = await renderEditorForm();
    const bytes = new TextEncoder().encode('<svg/>');
    api.onGet(`${PLACE_URL}/qr-code`).reply(200, bytes.buffer);

    await pressButton('Export the QR code (SVG)');

    expect(adapters.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mimeType: 'image/svg+xml', bytes: new Uint8Array(bytes) }),
    );
  });

  test('warns about tours before archiving, and then saves without a conflict', async () => {
    const { api } = await renderEditorForm();
    const archivedPlace = createEditablePlace({ status: 'archived', revision: 2 });
    await typeText('Title (English)', 'St Paul’s');
    api.onPost(`${PLACE_URL}/archive`).reply(200, archivedPlace);
    api.onGet(PLACE_URL).reply(200, archivedPlace);

    await pressButton('Archive place');
    expect(screen.getByText(/It is a stop in 2 tours/)).toBeOnTheScreen();
    await pressButton('Archive');
    await screen.findByRole('button', { name: 'Restore place' });
    await pressButton('Save');

    expect(getLastInput(api)).toMatchObject({ revision: 2, title: { en: 'St Paul’s' } });
  });

  test('still offers to archive when a refresh shows that an unanswered request did so', async () => {
    const { api, services } = await renderEditorForm();
    api.onPost(`${PLACE_URL}/archive`).timeout();
    await pressButton('Archive place');
    await pressButton('Archive');
    api.onGet(PLACE_URL).reply(200, createEditablePlace({ status: 'archived', revision: 2 }));

    await act(() => services.queryClient.invalidateQueries());

    expect(await screen.findByText(/This place is archived/)).toBeOnTheScreen();
    expect(screen.getByText('Archive this place?')).toBeOnTheScreen();
  });
});
