import { act, screen, waitFor } from 'expo-router/testing-library';

import { settleQueries } from '@/test/connectivity';
import { createProposal } from '@/test/placeEditingFixtures';
import { pressButton } from '@/test/renderApp';
import { renderAsRole } from '@/test/renderSignedIn';
import { listRequestBodies } from '@/test/requestBodies';
import { createUser } from '@/test/signedIn';
import type { Proposal, ProposalSummary } from '@/types/placeEditing';
import { createNewVersion, toProposalVersion } from '@/utils/placeEditing/placeVersions';

const UNSENT_BODY = 'From the city archive.';
const APPROVED = createProposal({ status: 'published' });
const REJECTED = createProposal({ status: 'rejected', rejectReason: 'Name a source.' });

function renderProposals(proposals: (Proposal | ProposalSummary)[], path = '/proposals') {
  return renderAsRole('contributor', path, (api) =>
    api.onGet('/me/proposals').reply(200, proposals),
  );
}

async function renderWithDraft(
  proposals: Proposal[],
  { path = '/proposals', userId = createUser('contributor').id } = {},
) {
  const app = await renderProposals(proposals, path);
  const base = toProposalVersion(createProposal());
  const { placeId } = base;
  const draft = app.services.placeDrafts.openDraft({ userId, mode: 'proposal', placeId });
  await act(async () => draft.save(base, { ...base.values, body: { de: '', en: UNSENT_BODY } }));
  return { ...app, draft };
}

test('the list shows each status, and the reason for a rejection', async () => {
  await renderProposals([createProposal({ id: 'proposal-2' }), REJECTED]);

  expect(await screen.findByText('Waiting for review')).toBeOnTheScreen();
  expect(screen.getByText('Name a source.')).toBeOnTheScreen();
});

test('a rejected proposal leads to its form', async () => {
  const { getPathname } = await renderProposals([REJECTED]);

  await pressButton('Edit and resubmit');

  expect(getPathname()).toBe('/proposals/proposal-1');
});

test('the list shows an approval that happened while the form was open', async () => {
  const { api } = await renderProposals([createProposal()]);
  api.onGet('/proposals/proposal-1').reply(200, createProposal());
  await pressButton(new RegExp(createProposal().title));
  api.onGet('/me/proposals').reply(200, [APPROVED]);

  await pressButton('Back');

  expect(await screen.findByText('Published')).toBeOnTheScreen();
});

test('withdrawing a proposal that is already gone returns to the list', async () => {
  const { api, getPathname } = await renderProposals([createProposal()]);
  api.onGet('/proposals/proposal-1').reply(200, createProposal());
  api.onDelete('/proposals/proposal-1').reply(404, { code: 'place_not_found' });
  await pressButton(new RegExp(createProposal().title));

  await pressButton('Withdraw proposal');
  await pressButton('Withdraw');

  await waitFor(() => expect(getPathname()).toBe('/proposals'));
});

describe('after an unanswered first submission, the draft', () => {
  const PROPOSAL = createProposal();
  const BASE = createNewVersion(PROPOSAL.id, 'en');
  const VALUES = toProposalVersion(PROPOSAL).values;

  async function submitWithoutResponse(storedProposals: Proposal[], laterValues = VALUES) {
    const { api, services } = await renderProposals([]);
    const userId = createUser('contributor').id;
    const draft = services.placeDrafts.openDraft({ userId, mode: 'proposal', placeId: null });
    api.onPut().timeout();
    api.onGet('/me/proposals').reply(200, storedProposals);
    for (const stored of storedProposals) api.onGet(`/proposals/${stored.id}`).reply(200, stored);
    await act(async () => {
      await expect(draft.submit(BASE, VALUES, jest.fn())).rejects.toThrow();
      draft.save(BASE, laterValues);
      await services.queryClient.invalidateQueries();
    });
    await settleQueries();
  }

  test('is removed when the proposal has arrived', async () => {
    await submitWithoutResponse([PROPOSAL]);

    expect(await screen.findByRole('button', { name: /Propose a place/ })).toBeOnTheScreen();
  });

  test('stays when the proposal has not arrived', async () => {
    await submitWithoutResponse([]);

    expect(screen.getByRole('button', { name: /Continue your draft/ })).toBeOnTheScreen();
  });

  test('keeps later edits, and names the proposal that they would change', async () => {
    await submitWithoutResponse([PROPOSAL], { ...VALUES, address: 'Markt 44' });

    await pressButton(/Continue your draft/);

    expect(await screen.findByText(new RegExp(`arrived as “${PROPOSAL.title}”`))).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Markt 44')).toBeOnTheScreen();
  });
});

describe('unsent changes', () => {
  test('to a pending proposal are marked on its card only', async () => {
    await renderWithDraft([createProposal()]);

    expect(await screen.findByText('Changes not sent yet')).toBeOnTheScreen();
    expect(screen.queryByText('Read my version')).toBeNull();
  });

  test('to an approved proposal are pointed out on the Account tab', async () => {
    await renderWithDraft([APPROVED], { path: '/account' });

    expect(await screen.findByText('Unsent changes')).toBeOnTheScreen();
  });

  test('to an approved proposal can be read and shared', async () => {
    const { adapters } = await renderWithDraft([APPROVED]);
    expect(await screen.findByText(/approved this place before/)).toBeOnTheScreen();

    await pressButton('Read my version');
    await pressButton('Share or copy');

    expect(screen.getByText(UNSENT_BODY)).toBeOnTheScreen();
    expect(adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(UNSENT_BODY));
  });

  test('to an approved proposal are discarded only after a confirmation', async () => {
    const { draft } = await renderWithDraft([APPROVED]);
    await pressButton('Discard changes');
    expect(draft.read()).toBeDefined();

    await pressButton('Discard');

    expect(draft.read()).toBeUndefined();
    expect(screen.queryByText('Read my version')).toBeNull();
  });

  test('to a proposal that was withdrawn on another device are still offered', async () => {
    await renderWithDraft([]);

    expect(await screen.findByText(/was withdrawn before/)).toBeOnTheScreen();
  });

  test('of another account on the device are not shown', async () => {
    await renderWithDraft([APPROVED], { userId: 'other-id' });

    expect(await screen.findByText('Published')).toBeOnTheScreen();
    expect(screen.queryByText('Read my version')).toBeNull();
  });
});

test('Account shows a new decision', async () => {
  await renderProposals([{ ...APPROVED, isDecisionNew: true }], '/account');

  expect(await screen.findByText('1 newly approved')).toBeOnTheScreen();
});

test('opening the list reports a new decision as seen', async () => {
  const { api } = await renderProposals([{ ...REJECTED, isDecisionNew: true }]);

  await waitFor(() =>
    expect(listRequestBodies(api.history.post)).toEqual([{ placeIds: [REJECTED.id] }]),
  );
});
