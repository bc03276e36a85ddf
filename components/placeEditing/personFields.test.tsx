import { act, fireEvent, screen } from 'expo-router/testing-library';

import { flushPromises } from '@/test/createTestServices';
import { createEditablePlace, createProposal } from '@/test/placeEditingFixtures';
import { pressButton, typeText } from '@/test/renderApp';
import { renderAsRole } from '@/test/renderSignedIn';
import { listRequestBodies } from '@/test/requestBodies';

const PLACE = createEditablePlace({
  kind: 'person',
  person: {
    birthName: 'Muster',
    birthDate: '1896-08-17',
    deathDate: null,
    fate: { de: '1942 Haft', en: null },
  },
});
const PLACE_URL = `/admin/places/${PLACE.id}`;

async function chooseOption(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await act(flushPromises);
}

function renderEditorForm() {
  return renderAsRole('editor', PLACE_URL, (api) => {
    api.onGet(PLACE_URL).reply(200, PLACE).onPut(PLACE_URL).reply(200, {});
  });
}

test("an editor's save sends a typed date in ISO form, and keeps the other fields", async () => {
  const { api } = await renderEditorForm();
  await typeText('Date of death', '3.5.1942');
  await pressButton('Save');
  expect(listRequestBodies(api.history.put)).toMatchObject([
    { kind: 'person', person: { ...PLACE.person, deathDate: '1942-05-03' } },
  ]);
});

test.each([
  ['1890', 'This is before the date of birth.'],
  ['31.2.1942', 'Enter a past date, such as 17.8.1896, 8.1896 or 1896.'],
])('the date of death %s is refused beside its field', async (text, expectedMessage) => {
  await renderEditorForm();
  await typeText('Date of death', text);
  await pressButton('Save');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('Please check: Date of death')).toBeOnTheScreen();
});

test('changing a person to a site warns of the fields that it clears', async () => {
  await renderEditorForm();
  await chooseOption('A site');
  expect(screen.getByText(/saved without the birth name/)).toBeOnTheScreen();
});

test('an error in a hidden field does not block saving a site', async () => {
  const { api } = await renderEditorForm();
  await typeText('Date of death', '1890');
  await pressButton('Save');
  await chooseOption('A site');
  await pressButton('Save');
  expect(listRequestBodies(api.history.put)).toMatchObject([{ kind: 'site', person: null }]);
});

test("a proposal's fate follows a change of its language", async () => {
  const { api } = await renderAsRole('contributor', '/proposals/proposal-1', (mock) => {
    mock.onGet('/proposals/proposal-1').reply(200, createProposal());
    mock.onGet('/me/proposals').reply(200, []).onPut().reply(200, {});
  });
  await chooseOption('A person');
  await typeText('Fate', '1942 Haft');
  await typeText('Inscription', 'Hier wohnte');
  await chooseOption('Deutsch');
  await pressButton('Save');
  expect(listRequestBodies(api.history.put)).toMatchObject([
    { language: 'de', inscription: 'Hier wohnte', person: { fate: '1942 Haft' } },
  ]);
});
