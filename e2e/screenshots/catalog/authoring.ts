import { createListStates, createRecordStates } from './states';
import type { Screen } from './types';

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
    states: { invalid: { act: ({ press, t }) => press(t('tourEditor.actions.publish')) } },
  },
  {
    name: 'tour-editor',
    route: 'my-tours/[id]/index',
    getPath: ({ draftTour }) => `/my-tours/${draftTour.id}`,
    states: {
      ...createRecordStates('/me/tours/*'),
      published: { getPath: ({ ownTour }) => `/my-tours/${ownTour.id}` },
      stop: { act: ({ press }) => press('Paulskirche') },
      search: { act: ({ press, t }) => press(t('tourEditor.stops.search')) },
      publish: { act: ({ press, t }) => press(t('tourEditor.actions.publish')) },
      delete: { act: ({ press, t }) => press(t('tourEditor.delete.label')) },
    },
  },
  {
    name: 'stop-picker',
    route: 'my-tours/[id]/map',
    getPath: ({ draftTour }) => `/my-tours/${draftTour.id}/map`,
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
    states: { ...createListStates('/me/proposals'), denied: { account: 'educator' } },
  },
  {
    name: 'new-proposal',
    route: 'proposals/new',
    states: {
      invalid: { act: ({ press, t }) => press(t('placeForm.actions.submit')) },
      position: { act: ({ press, t }) => press(t('placeForm.position.setPin')) },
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
