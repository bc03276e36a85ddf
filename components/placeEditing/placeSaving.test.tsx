import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { PickedFile } from '@/adapters/types';
import { flushPromises } from '@/test/createTestServices';
import type { FakeAdapters } from '@/test/fakeAdapters';
import { CITY, createMedia, PAULSKIRCHE } from '@/test/fixtures';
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
import type { EditablePlace } from '@/types/placeEditing';

const PLACE_URL = `/admin/places/${PAULSKIRCHE.id}`;
const createPicture = (id: string) => ({
  ...createMedia({ id }),
  altText: { de: null, en: null },
  creditEn: null,
  caption: { de: `Caption ${id}`, en: null },
});
const UNREADABLE_IMAGE = {
  name: 'notes.pdf',
  convert: () => Promise.reject(new Error('Cannot decode')),
};

async function renderForm(fields: Partial<EditablePlace> = {}, adapters?: FakeAdapters) {
  const environment = await renderSignedIn(PLACE_URL, createUser('editor'), {
    adapters,
    mockApi(api) {
      api.onGet(PLACE_URL).reply(200, createEditablePlace(fields));
      api.onPut(PLACE_URL).reply(200, {});
      api.onPost('/media').reply(201, { id: 'uploaded' });
    },
  });
  const { api } = environment;

  async function saveAgainst(otherFields: Partial<EditablePlace>): Promise<void> {
    api
      .onGet(PLACE_URL)
      .reply(200, createEditablePlace({ ...fields, ...otherFields, revision: 2 }));
    api.onPut(PLACE_URL).reply(409, { code: 'revision_conflict' });
    await pressButton('Save');
    api.onPut(PLACE_URL).reply(200, {});
  }

  return {
    ...environment,
    saveAgainst,
    getLastInput: () => listRequestBodies(api.history.put).at(-1),
  };
}

describe('a conflict', () => {
  test("keeps the other editor's removal and credit beside this editor's caption", async () => {
    const [first, second, third] = [createPicture('a'), createPicture('b'), createPicture('c')];
    const { getLastInput, saveAgainst } = await renderForm({ media: [third, first, second] });
    fireEvent.changeText(await screen.findByDisplayValue('Caption c'), 'Turm');
    await saveAgainst({ media: [third, { ...second, credit: 'Archiv' }] });

    await pressButton('Apply my changes');
    await pressButton('Save');

    expect(getLastInput().media).toMatchObject([
      { id: 'c', caption: { de: 'Turm' } },
      { id: 'b', credit: 'Archiv' },
    ]);
  });

  test('names a field that both changed, with both values', async () => {
    const { saveAgainst } = await renderForm({ media: [createPicture('a')] });
    await typeText('Caption (German)', 'Turm');

    await saveAgainst({ media: [{ ...createPicture('a'), caption: { de: 'Portal', en: null } }] });

    expect(screen.getByText('Pictures and files · No. 1 · Caption · German')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Your version/ })).toHaveTextContent(/Turm/);
    expect(screen.getByRole('radio', { name: /The other version/ })).toHaveTextContent(/Portal/);
  });

  test('shows a period as a range', async () => {
    const { saveAgainst } = await renderForm();
    await typeText('From year', '1833');

    await saveAgainst({ periodStart: 1789, periodEnd: 1849 });

    expect(screen.getByRole('radio', { name: /The other version/ })).toHaveTextContent(/1789–1849/);
  });

  test("takes the other editor's value on request", async () => {
    const { saveAgainst } = await renderForm();
    await typeText('Title (German)', 'Meine Kirche');
    await saveAgainst({ title: { de: 'Andere Kirche', en: null } });

    fireEvent.press(screen.getByRole('radio', { name: /The other version/ }));
    await pressButton('Apply my changes');

    expect(screen.getByLabelText('Title (German)')).toHaveDisplayValue('Andere Kirche');
  });
});

describe('picked pictures', () => {
  /** Presses Save while a picture is being converted, and then ends that with `result`. */
  async function saveDuringConversion(getResult: () => Promise<PickedFile>) {
    const environment = await renderForm();
    let finishConversion = () => {};
    const conversion = new Promise<void>((resolve) => (finishConversion = resolve));
    environment.adapters.pickers.pickImages.mockResolvedValue([
      { name: 'a.jpg', convert: () => conversion.then(getResult) },
    ]);
    await pressButton('Add a picture');
    await pressButton('Save');
    finishConversion();
    await act(flushPromises);
    return environment;
  }

  test('are awaited by Save, which then asks for their credit', async () => {
    const { api } = await saveDuringConversion(async () => createPickedFile('a.jpg'));

    expect(await screen.findByText(/^Say who made the picture/)).toBeOnTheScreen();
    expect(api.history.put).toEqual([]);
  });

  test('stop a waiting Save when one of them fails', async () => {
    const { api } = await saveDuringConversion(UNREADABLE_IMAGE.convert);

    expect(api.history.put).toEqual([]);
  });

  test('are added beside a file that is no picture, which is named', async () => {
    const { adapters } = await renderForm();
    adapters.pickers.pickImages.mockResolvedValue([
      createPickedImage('a.jpg'),
      UNREADABLE_IMAGE,
      createPickedImage('b.jpg'),
    ]);

    await pressButton('Add a picture');

    expect(screen.getByText(/“notes.pdf” could not be read as a picture/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Caption (German)')).toHaveLength(2);
  });

  test('leave the phone when they are removed from the form', async () => {
    const { adapters } = await renderForm();
    const copyFromUri = jest.spyOn(adapters.files, 'copyFromUri');
    const remove = jest.spyOn(adapters.files, 'remove');
    adapters.pickers.pickImages.mockResolvedValue([createPickedImage('a.jpg')]);
    await pressButton('Add a picture');

    await pressButton(/^Remove:/);

    expect(remove).toHaveBeenCalledWith(copyFromUri.mock.lastCall?.[1]);
  });

  test('are added up to the limit, and the rest are named', async () => {
    const { proposalMaxImages } = CITY.limits;
    const { adapters } = await renderAsRole('contributor', '/proposals/new');
    adapters.pickers.pickImages.mockResolvedValue(
      Array.from({ length: proposalMaxImages + 1 }, (_, index) =>
        createPickedImage(`${index}.jpg`),
      ),
    );

    await pressButton('Add a picture');

    expect(
      screen.getByText(new RegExp(`^“${proposalMaxImages}.jpg” was not added`)),
    ).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Caption')).toHaveLength(proposalMaxImages);
  });
});

describe('a stored draft', () => {
  async function storeDraft(fields: Partial<EditablePlace> = {}) {
    const { adapters } = await renderForm(fields);
    await typeText('Title (English)', 'St Paul’s');
    screen.unmount();
    return adapters;
  }

  test('that has a blank for a stored field opens with the stored value', async () => {
    const adapters = await storeDraft({ credit: null });

    await renderForm({ credit: 'Archive' }, adapters);

    expect(await screen.findByDisplayValue('Archive')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('St Paul’s')).toBeOnTheScreen();
  });

  test('does not send that blank after it was opened without a connection', async () => {
    const { api } = await renderSignedIn(PLACE_URL, createUser('editor'), {
      adapters: await storeDraft({ credit: null }),
      mockApi: (mock) => mock.onGet(PLACE_URL).networkError(),
    });
    api.onGet(PLACE_URL).reply(200, createEditablePlace({ credit: 'Archive' }));

    await pressButton('Save');

    expect(api.history.put).toEqual([]);
  });

  test('opens from the list of places while the server is unreachable', async () => {
    await renderSignedIn('/admin/places', createUser('editor'), {
      adapters: await storeDraft(),
      mockApi: (api) => api.onGet(/^\/admin/).networkError(),
    });

    await pressButton('St Paul’s');

    expect(await screen.findByDisplayValue('St Paul’s')).toBeOnTheScreen();
  });
});

test('a draft in the other language can be switched back once the proposal is translated', async () => {
  const renderProposal = (isTranslated: boolean, adapters?: FakeAdapters) =>
    renderSignedIn('/proposals/proposal-1', createUser('contributor'), {
      adapters,
      mockApi: (api) =>
        api.onGet('/proposals/proposal-1').reply(200, createProposal({ isTranslated })),
    });
  const findOtherLanguage = () =>
    screen.findByRole('radio', { name: /Deutsch|English/, checked: false });
  const { adapters } = await renderProposal(false);
  fireEvent.press(await findOtherLanguage());
  screen.unmount();
  await renderProposal(true, adapters);

  fireEvent.press(await findOtherLanguage());

  expect(screen.queryByRole('radio', { name: 'Deutsch' })).toBeNull();
});

test('a translated proposal offers no change of language', async () => {
  await renderAsRole('contributor', '/proposals/proposal-1', (api) =>
    api.onGet('/proposals/proposal-1').reply(200, createProposal({ isTranslated: true })),
  );

  expect(await screen.findByText(/its language can no longer be changed/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Deutsch' })).toBeNull();
});
