import { randomUUID } from 'node:crypto';

import { API_URL } from '../../support/settings';
import { createAuthorization } from '../../support/signIn';
import { createSearchAction } from './exploring';
import { createListStates, createRecordStates } from './states';
import type { ActionContext, Screen } from './types';

async function editOnTwoDevices({ content, device, page, t }: ActionContext) {
  const { id, language, revision, stops } = content.draftTour;
  await device.goOffline();
  await page
    .getByRole('textbox', { name: t('tourAuthoring.fields.title') })
    .fill('Year 9: the vote');
  const data = {
    title: 'Year 9: the constitution',
    language,
    revision,
    mutationId: randomUUID(),
    stops: stops.slice(0, 2).map((stop) => ({ id: stop.id, placeId: stop.placeId })),
  };
  const authorization = createAuthorization(content.sessions.contributor.token);
  await page.request.put(`${API_URL}/tours/${id}`, { data, ...authorization });
  await device.goOnline();
  await page.getByText(t('tourAuthoring.conflict.title')).waitFor();
}

async function changeListingOfUnpublishedTour({ content, page, press, t }: ActionContext) {
  const url = `${API_URL}/tours/${content.ownTour.id}`;
  const authorization = createAuthorization(content.sessions.contributor.token);
  await press(t('tourAuthoring.actions.listing'));
  await page.request.post(`${url}/unpublish`, authorization);
  await press(t('common.save'));
  await page.getByText(t('tourAuthoring.statusConflict.titles.draft')).waitFor();
  // Other scenes need the published tour.
  await page.request.post(`${url}/publish`, { data: { isListed: false }, ...authorization });
}

const screens: Screen[] = [
  {
    name: 'my-tours',
    route: 'my-tours/index',
    states: {
      ...createListStates('/me/tours'),
      'signed-out': { account: undefined },
      expired: { stubs: { '/me/tours': 401 } },
    },
  },
  {
    name: 'new-tour',
    route: 'my-tours/new',
    states: { invalid: { act: ({ press, t }) => press(t('tourAuthoring.actions.publish')) } },
  },
  {
    name: 'tour-editor',
    route: 'my-tours/[id]/index',
    getPath: ({ draftTour }) => `/my-tours/${draftTour.id}`,
    states: {
      ...createListStates('/me/tours'),
      published: { getPath: ({ ownTour }) => `/my-tours/${ownTour.id}` },
      stop: { act: ({ press }) => press('Paulskirche') },
      'shortest-order': {
        getPath: ({ tour }) => `/my-tours/new?sourceTourId=${tour.id}`,
        act: ({ press, t }) => press(t('walks.order.shorten')),
      },
      search: { act: ({ press, t }) => press(t('tourAuthoring.stops.search')) },
      publish: { act: ({ press, t }) => press(t('tourAuthoring.actions.publish')) },
      delete: { act: ({ press, t }) => press(t('tourAuthoring.delete.label')) },
      conflict: { act: editOnTwoDevices },
      'status-conflict': {
        getPath: ({ ownTour }) => `/my-tours/${ownTour.id}`,
        act: changeListingOfUnpublishedTour,
      },
      'on-device': {
        async act({ device, page, t }) {
          await device.goOffline();
          await page.getByRole('textbox', { name: t('tourAuthoring.fields.title') }).fill('Year 9');
        },
      },
    },
  },
  {
    name: 'stop-picker',
    route: 'my-tours/[id]/map',
    getPath: ({ draftTour }) => `/my-tours/${draftTour.id}/map`,
    states: {
      search: { act: createSearchAction('Theresienstadt') },
      selected: {
        async act(context) {
          await createSearchAction('Esther Zuntz')(context);
          await context.press('1928–1943');
        },
      },
      'covered-places': {
        act: ({ page }) => page.getByRole('button', { name: /^(Stop|Station) 1/ }).click(),
      },
    },
  },
  {
    name: 'tour-code',
    route: 'my-tours/[id]/code',
    getPath: ({ ownTour }) => `/my-tours/${ownTour.id}/code`,
    states: { longest: { hasLongestContent: true } },
  },
  {
    name: 'my-proposals',
    route: 'proposals/index',
    states: {
      ...createListStates('/me/proposals'),
      denied: { account: 'educator' },
      'unsent-draft': {
        getPath: ({ pendingProposal }) => `/proposals/${pendingProposal.id}`,
        stubs: { '/me/proposals': 503 },
        async act({ page, t }) {
          await page
            .getByRole('textbox', { name: t('placeEditing.labels.title') })
            .fill('Print shop');
          await page.evaluate(() => window.router.replace('/proposals'));
          await page.getByText(t('placeEditing.draft.listTitle')).waitFor();
        },
      },
      'closed-draft': {
        getPath: ({ pendingProposal }) => `/proposals/${pendingProposal.id}`,
        stubs: { '/me/proposals': [] },
        async act({ page, t }) {
          await page
            .getByRole('textbox', { name: t('placeEditing.labels.title') })
            .fill('Print shop');
          await page.evaluate(() => window.router.replace('/proposals'));
          await page.getByText(t('proposals.closedDraft.title')).waitFor();
        },
      },
    },
  },
  {
    name: 'new-proposal',
    route: 'proposals/new',
    states: {
      invalid: { act: ({ press, t }) => press(t('placeEditing.actions.submit')) },
      position: { act: ({ press, t }) => press(t('placeEditing.position.setPin')) },
    },
  },
  {
    name: 'proposal',
    route: 'proposals/[id]',
    getPath: ({ pendingProposal }) => `/proposals/${pendingProposal.id}`,
    states: {
      ...createRecordStates('/proposals/*'),
      rejected: { getPath: ({ rejectedProposal }) => `/proposals/${rejectedProposal.id}` },
    },
  },
];

export const AUTHORING_SCREENS = screens.map((screen): Screen => ({
  account: 'contributor',
  ...screen,
}));
