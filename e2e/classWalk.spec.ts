import type { APIRequestContext } from '@playwright/test';

import type { Tour } from '@/types/api';

import { createSession } from './support/accounts';
import { fetchJson } from './support/api';
import { pressButton } from './support/controls';
import { expect, test, type OpenApp } from './support/fixtures';
import { createPublishedTour, saveTour } from './support/tours';

/** A pupil reaches stop 2, the educator adds a note and moves it up, and the pupil resumes. */
async function resumeAfterEdit(api: APIRequestContext, openApp: OpenApp) {
  const session = await createSession(api);
  const { id, code } = await createPublishedTour(api, session.token, 'Year 9 on foot');
  const { stops } = await fetchJson<Tour>(api, `/tours/${id}`);
  const pupil = await openApp(`/tours/code/${code}`, { location: null });
  await pressButton(pupil.page, 'Start tour');
  await pupil.page.getByRole('button', { name: 'Stop 1 of 3' }).waitFor();
  await pupil.moveTo(stops[1]!.place);
  await pupil.page.getByRole('button', { name: 'Stop 2 of 3' }).waitFor();

  const { page } = await openApp(`/my-tours/${id}`, { session });
  await pressButton(page, /Katharinenkirche/);
  await page.getByRole('textbox', { name: 'Note' }).fill('Count the windows.');
  await pressButton(page, 'Move up');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await page.getByText('Tour saved').waitFor();

  await pupil.launch(`/tours/${id}`);
  await pressButton(pupil.page, /^Resume/);
  await pupil.page.getByRole('button', { name: 'Stop 1 of 3' }).waitFor();
  return pupil.page;
}

test("a pupil in mid-tour sees the educator's new note", async ({ api, openApp }) => {
  const page = await resumeAfterEdit(api, openApp);

  await expect(page.getByText('Count the windows.').last()).toBeVisible();
});

test('a pupil keeps their progress when the educator moves a stop', async ({ api, openApp }) => {
  const page = await resumeAfterEdit(api, openApp);

  await pressButton(page, 'All stops');

  await expect(
    page.getByRole('dialog').getByRole('button', { name: /Katharinenkirche/ }),
  ).toContainText('Visited');
});

test("a pupil's answer survives an edit and a restart, and leaves only through the share sheet", async ({
  api,
  openApp,
}) => {
  const { token } = await createSession(api);
  const tour = await createPublishedTour(api, token, 'Year 9 asks', [
    { question: 'Who met here?' },
  ]);
  const pupil = await openApp(`/t/${tour.code}`, { location: null });
  const { page } = pupil;
  const requestTexts: string[] = [];
  page.on('request', (request) => requestTexts.push(request.url() + request.postData()));
  await pressButton(page, 'Start tour');
  await pressButton(page, 'Your answer stays on this phone');
  await page.getByRole('textbox', { name: 'Your answer' }).fill('Delegates');
  await pressButton(page, 'Done');

  await saveTour(api, token, { ...tour, stops: [...tour.stops].reverse() });
  await pupil.launch(`/tours/${tour.id}`);
  await pressButton(page, /^Resume/);
  await page.getByRole('button', { name: 'Stop 3 of 3' }).waitFor();
  await pressButton(page, 'Finish the tour');
  await pressButton(page, 'Finish anyway');
  await pressButton(page, 'Send answers');

  expect({
    sharedTexts: (await pupil.readSimulator()).sharedTexts,
    leakingRequests: requestTexts.filter((text) => text.includes('Delegates')),
  }).toEqual({
    sharedTexts: ['Answers for “Year 9 asks”\n\nPaulskirche\nWho met here?\n→ Delegates'],
    leakingRequests: [],
  });
});
