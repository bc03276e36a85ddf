import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { toast } from 'sonner-native';

import { flushPromises } from '@/test/createTestServices';
import { createProposal } from '@/test/placeEditingFixtures';
import { pressButton, renderApp } from '@/test/renderApp';
import { createSignedInOptions, createUser } from '@/test/signedIn';

const PROPOSAL_PATH = '/proposals/proposal-1';

/** Returns a function that makes the server answer the save. */
async function closeFormWhileSaving() {
  const { api } = await renderApp(
    PROPOSAL_PATH,
    await createSignedInOptions(createUser('contributor'), {
      mockApi(api) {
        api.onGet('/me/proposals').reply(200, []);
        api.onGet(PROPOSAL_PATH).reply(200, createProposal());
      },
    }),
  );
  let resolve: (response: [number, object]) => void;
  api.onPut(PROPOSAL_PATH).reply(() => new Promise((resolveReply) => (resolve = resolveReply)));
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Stone House');
  await pressButton('Save');
  await pressButton('Back');
  return (status: number) =>
    act(async () => {
      resolve([status, {}]);
      await flushPromises();
    });
}

test('a form that is opened again waits for the save that is under way', async () => {
  const answerSave = await closeFormWhileSaving();

  act(() => router.push(PROPOSAL_PATH));
  expect(await screen.findByText('Still sending')).toBeOnTheScreen();
  await answerSave(500);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Stone House');
});

test('a save that fails after the form was closed is reported', async () => {
  const showError = jest.spyOn(toast, 'error');
  const answerSave = await closeFormWhileSaving();

  await answerSave(500);

  expect(showError).toHaveBeenCalledWith(expect.stringContaining('was not sent'));
});
