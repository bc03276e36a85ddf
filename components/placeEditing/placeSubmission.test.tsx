import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { toast } from 'sonner-native';

import { settleQueries } from '@/test/connectivity';
import { deferReply } from '@/test/deferReply';
import { createErrorBody } from '@/test/mockPublicContent';
import { createProposal } from '@/test/placeEditingFixtures';
import { pressButton, typeText } from '@/test/renderApp';
import { renderAsRole } from '@/test/renderSignedIn';

const PROPOSAL_PATH = '/proposals/proposal-1';

/** `answerSave` makes the server answer the save. */
async function closeFormWhileSaving() {
  const { api } = await renderAsRole('contributor', PROPOSAL_PATH, (mock) => {
    mock.onGet('/me/proposals').reply(200, []);
    mock.onGet(PROPOSAL_PATH).reply(200, createProposal());
  });
  const answerSave = deferReply(api.onPut(PROPOSAL_PATH));
  await typeText('Title', 'Stone House');
  await pressButton('Save');
  await pressButton('Back');
  return { answerSave, api };
}

test('a form that is opened again waits for the save that is under way', async () => {
  const { answerSave } = await closeFormWhileSaving();

  act(() => router.push(PROPOSAL_PATH));
  expect(await screen.findByText('Still sending')).toBeOnTheScreen();
  await answerSave(500);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Stone House');
});

test('a repeated submission promises no review of a proposal that was rejected meanwhile', async () => {
  const { answerSave } = await closeFormWhileSaving();

  await answerSave(200, createProposal({ status: 'rejected' }));

  expect(await screen.findByText('This proposal has already been reviewed.')).toBeOnTheScreen();
});

test('a save that fails after the form was closed is reported', async () => {
  const showError = jest.spyOn(toast, 'error');
  const { answerSave } = await closeFormWhileSaving();

  await answerSave(500, createErrorBody('internal_error'));

  expect(showError).toHaveBeenCalledWith(expect.stringContaining('was not sent'));
});

test('an unanswered save after the form was closed is not reported as unsent', async () => {
  const { answerSave } = await closeFormWhileSaving();

  await answerSave(504, 'Gateway Timeout');

  expect(await screen.findByText(/the place may have arrived/)).toBeOnTheScreen();
});

test('a conflict after the form was closed leaves no version cached for later visits', async () => {
  const { answerSave, api } = await closeFormWhileSaving();
  await settleQueries();
  await answerSave(409, createErrorBody('revision_conflict'));
  api.resetHistory();

  act(() => router.push(PROPOSAL_PATH));
  await screen.findByLabelText('Title');

  expect(api.history.get.map(({ url }) => url)).toContain(PROPOSAL_PATH);
});
