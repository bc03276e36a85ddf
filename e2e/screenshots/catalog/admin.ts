import { IMPORT_SCREEN } from './placeImport';
import { createListStates, createQueryStates, createRecordStates, EMPTY_PAGE } from './states';
import type { Screen } from './types';

const screens: Screen[] = [
  { name: 'admin', route: 'admin/index', states: { denied: { account: 'educator' } } },
  {
    name: 'review-queue',
    route: 'admin/review/index',
    states: createListStates('/proposals', EMPTY_PAGE),
  },
  {
    name: 'review',
    route: 'admin/review/[id]',
    getPath: ({ pendingProposal }) => `/admin/review/${pendingProposal.id}`,
    states: {
      ...createRecordStates('/proposals/*'),
      'reason-missing': {
        async act({ press, t }) {
          await press(t('review.reject'));
          await press(t('review.rejection.confirm'));
        },
      },
    },
  },
  {
    name: 'reports',
    route: 'admin/reports',
    states: {
      ...createListStates('/admin/reports'),
      takedown: { act: ({ press, t }) => press(t('tourReports.takeDown')) },
    },
  },
  { name: 'admin-topics', route: 'admin/topics/index', states: createListStates('/admin/topics') },
  {
    name: 'admin-new-topic',
    route: 'admin/topics/new',
    states: {
      invalid: { act: ({ press, t }) => press(t('common.save')) },
      discard: {
        async act({ page, press, t }) {
          await page.getByRole('textbox').first().fill('Messen');
          await press(t('common.close'));
        },
      },
    },
  },
  {
    name: 'admin-topic',
    route: 'admin/topics/[id]',
    getPath: ({ place }) => `/admin/topics/${place.topicId}`,
    states: createListStates('/admin/topics'),
  },
  {
    name: 'admin-places',
    route: 'admin/places/index',
    states: createListStates('/admin/places', EMPTY_PAGE),
  },
  { name: 'admin-new-place', route: 'admin/places/new' },
  {
    name: 'admin-place',
    route: 'admin/places/[id]',
    getPath: ({ place }) => `/admin/places/${place.id}`,
    states: {
      ...createRecordStates('/admin/places/*'),
      archive: { act: ({ press, t }) => press(t('placeEditing.archive.button')) },
    },
  },
  { name: 'admin-tours', route: 'admin/tours/index', states: createListStates('/admin/tours') },
  { name: 'admin-new-tour', route: 'admin/tours/new' },
  {
    name: 'admin-tour',
    route: 'admin/tours/[id]/index',
    getPath: ({ tour }) => `/admin/tours/${tour.id}`,
    states: { stop: { act: ({ press }) => press('Paulskirche') } },
  },
  {
    name: 'admin-stop-picker',
    route: 'admin/tours/[id]/map',
    getPath: ({ tour }) => `/admin/tours/${tour.id}/map`,
  },
  {
    name: 'admin-maps',
    route: 'admin/historical-maps/index',
    states: createListStates('/admin/historical-maps'),
  },
  {
    name: 'admin-map',
    route: 'admin/historical-maps/[id]',
    getPath: ({ historicalMap }) => `/admin/historical-maps/${historicalMap.id}`,
  },
  IMPORT_SCREEN,
  {
    name: 'people',
    route: 'admin/people',
    states: {
      ...createQueryStates('/admin/people'),
      add: { act: ({ press, t }) => press(t('users.add')) },
      person: { act: ({ content, press }) => press(content.sessions.contributor.user.email) },
    },
  },
  {
    name: 'changes',
    route: 'admin/changes',
    states: createListStates('/admin/changes', EMPTY_PAGE),
  },
];

export const ADMIN_SCREENS = screens.map((screen): Screen => ({ account: 'editor', ...screen }));
