import { API_URL } from '../../support/settings';
import { IMPORT_SCREEN } from './placeImport';
import { createListStates, createQueryStates, createRecordStates, EMPTY_PAGE } from './states';
import type { ActionContext, Screen } from './types';

/** Answers the save with a conflict, and the next read with another editor's title and year. */
async function saveConflictingEdit({ content, page, press, t }: ActionContext) {
  const label = t('forms.inLanguage.de', { label: t('placeEditing.labels.title') });
  await page.getByRole('textbox', { name: label }).fill('Paulskirche am Paulsplatz');
  await page.getByRole('textbox', { name: t('forms.periodStart') }).fill('1833');
  await page.route(`${API_URL}/admin/places/${content.place.id}`, async (route) => {
    const response = await route.fetch({ method: 'GET', postData: '' });
    if (route.request().method() === 'PUT') {
      return route.fulfill({ response, status: 409, json: { code: 'revision_conflict' } });
    }
    const place = await response.json();
    const title = { ...place.title, de: 'Frankfurter Paulskirche' };
    const json = { ...place, title, periodStart: 1789, revision: place.revision + 1 };
    return route.fulfill({ response, json });
  });
  await press(t('common.save'));
  await page.getByText(t('forms.conflict.title')).waitFor();
}

/** Opens the list of topics from Manage content, with each topic as a draft without places. */
async function openDraftTopics({ page, press, t }: ActionContext) {
  await page.route(`${API_URL}/admin/topics`, async (route) => {
    const response = await route.fetch();
    const topics: object[] = await response.json();
    const json = topics.map((topic) => ({
      ...topic,
      status: 'draft',
      placeCount: 0,
      categories: [],
    }));
    return route.fulfill({ response, json });
  });
  await press(t('admin.topics.title'));
  await page.getByText(t('topicPreview.start')).first().waitFor();
}

const screens: Screen[] = [
  {
    name: 'admin',
    route: 'admin/index',
    states: { denied: { account: 'educator' }, error: { stubs: { '/admin/overview': 500 } } },
  },
  {
    name: 'corrections',
    route: 'admin/corrections',
    states: {
      ...createListStates('/admin/corrections', EMPTY_PAGE),
      done: { act: ({ press, t }) => press(t('corrections.done.button')) },
    },
  },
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
  {
    name: 'admin-topics',
    route: 'admin/topics/index',
    states: {
      ...createListStates('/admin/topics'),
      drafts: { getPath: () => '/admin', act: openDraftTopics },
      preview: {
        getPath: () => '/admin',
        async act(context) {
          await openDraftTopics(context);
          await context.press(context.t('topicPreview.start'));
        },
      },
    },
  },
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
    states: {
      ...createListStates('/admin/topics'),
      'category-icon': { act: ({ press, t }) => press(t('admin.topics.categories.icon')) },
    },
  },
  {
    name: 'admin-places',
    route: 'admin/places/index',
    states: {
      ...createListStates('/admin/places', EMPTY_PAGE),
      gap: { getPath: () => '/admin/places?gap=description' },
    },
  },
  { name: 'admin-new-place', route: 'admin/places/new' },
  {
    name: 'admin-place',
    route: 'admin/places/[id]',
    getPath: ({ place }) => `/admin/places/${place.id}`,
    states: {
      ...createRecordStates('/admin/places/*'),
      person: { getPath: ({ person }) => `/admin/places/${person.id}` },
      'then-and-now': {
        getPath: ({ placeWithPair }) => `/admin/places/${placeWithPair.id}`,
        act: ({ page }) => page.getByTestId('image-comparison').scrollIntoViewIfNeeded(),
      },
      conflict: { act: saveConflictingEdit },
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
