import type { Tour } from '@/types/api';

import { fetchJson, fetchSession } from './support/api';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createEmail } from './support/signIn';
import { createPublishedTour } from './support/tours';

test("a pupil in mid-tour keeps their progress, and sees the educator's new note", async ({
  openApp,
  api,
}) => {
  const session = await fetchSession(api, createEmail());
  const { id, code } = await createPublishedTour(api, session.token, 'Year 9 on foot');
  const { stops } = await fetchJson<Tour>(api, `/tours/${id}`);
  const pupil = await openApp(`/tours/code/${code}`, { location: null });
  await pressButton(pupil.page, 'Start tour');
  await expect(pupil.page.getByRole('button', { name: 'Stop 1 of 3' })).toBeVisible();
  await pupil.moveTo(stops[1]!.place);
  await expect(pupil.page.getByRole('button', { name: 'Stop 2 of 3' })).toBeVisible();

  const { page } = await openApp(`/my-tours/${id}`, { session });
  await pressButton(page, /Katharinenkirche/);
  await page.getByRole('textbox', { name: 'Note' }).fill('Count the windows.');
  await pressButton(page, 'Move up');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(page.getByText('Tour saved')).toBeVisible();
  await pupil.launch(`/tours/${id}`);
  await pressButton(pupil.page, /^Resume/);

  await expect(pupil.page.getByRole('button', { name: 'Stop 1 of 3' })).toBeVisible();
  await expect(pupil.page.getByText('Count the windows.').last()).toBeVisible();
  await pressButton(pupil.page, 'All stops');
  await expect(
    pupil.page.getByRole('dialog').getByRole('button', { name: /Katharinenkirche/ }),
  ).toContainText('Visited');
});
