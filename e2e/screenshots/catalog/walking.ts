import { expect } from '@playwright/test';

import { getOtherLanguage } from '@/utils/resolveLanguage';

import { API_URL } from '../../support/settings';
import type { SampleContent } from '../sampleContent';
import { CLASS_SCREENS } from './classes';
import { createListStates, createRecordStates, EMPTY_PAGE } from './states';
import type { ActionContext, Screen } from './types';

const getTourPath = ({ tour }: SampleContent) => `/tours/${tour.id}`;

async function startTour({ page, press, t }: ActionContext) {
  await press(t('tours.start'));
  await page.getByRole('button', { name: t('tourRun.allStops') }).waitFor();
}

async function downloadTour({ page, press, t }: ActionContext) {
  await press(t('downloads.download', { size: '' }));
  await page.getByRole('button', { name: t('downloads.downloaded'), exact: true }).waitFor();
}

async function openDownloadedTourOffline(context: ActionContext) {
  await downloadTour(context);
  await context.device.goOffline();
  await context.device.launch(getTourPath(context.content));
}

async function listOutdatedDownload(context: ActionContext) {
  const { content, device, page, t } = context;
  await downloadTour(context);
  await page.route(`${API_URL}/tours/${content.tour.id}`, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), contentRevision: 'newer' };
    await route.fulfill({ response, json });
  });
  await device.launch('/tours');
  await page.getByText(t('downloads.updateAvailable')).scrollIntoViewIfNeeded();
}

async function switchLanguageOffline({ content, device, page, press, t }: ActionContext) {
  const otherLanguage = getOtherLanguage(content.tour.language);
  await device.goOffline();
  await page.evaluate(() => window.router.replace('/account'));
  await press(new RegExp(`^${t('account.language')}`));
  await page.getByRole('radio', { name: t(`common.languageNames.${otherLanguage}`) }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.evaluate(() => window.router.replace('/tours'));
}

/** Starts the tour and arrives at the stops with these indexes, which play or wait in turn. */
async function walkTour(context: ActionContext, stopIndexes: number[]) {
  await startTour(context);
  for (const index of stopIndexes) await moveToStop(context, index);
}

async function moveToStop({ content, device, page, t }: ActionContext, index: number) {
  await device.moveTo(content.tour.stops[index]!.place);
  await page
    .getByText(t('tourRun.youAreHere'))
    .or(page.getByText(t('tourRun.waiting')))
    .last()
    .waitFor();
}

async function arriveAfterExternalPause(context: ActionContext) {
  await walkTour(context, [0]);
  await expect
    .poll(async () => (await context.device.readSimulator()).audio?.state)
    .toBe('playing');
  await context.page.evaluate(() => window.simulator.pauseExternally());
  await moveToStop(context, 1);
}

async function finishEarly(context: ActionContext) {
  await walkTour(context, [0]);
  await context.press(context.t('tourRun.finish'));
}

const startTourAndPress = (getName: (t: ActionContext['t']) => string) => ({
  async act(context: ActionContext) {
    await startTour(context);
    await context.press(getName(context.t));
  },
});

export const openDuringTour = (getPath: (content: ActionContext['content']) => string) => ({
  getPath: getTourPath,
  async act(context: ActionContext) {
    await startTour(context);
    await context.page.evaluate((href) => window.router.push(href), getPath(context.content));
  },
});

export const WALKING_SCREENS: Screen[] = [
  {
    name: 'tours',
    route: '(main)/tours',
    states: {
      ...createListStates('/tours', EMPTY_PAGE),
      'unknown-code': { act: ({ page }) => page.getByRole('textbox').fill('ZZZZZZ') },
      'other-language': { act: switchLanguageOffline },
      resume: {
        getPath: getTourPath,
        async act(context) {
          await startTour(context);
          await context.device.launch('/tours');
        },
      },
      'update-available': { getPath: getTourPath, act: listOutdatedDownload },
      'mini-player': {
        getPath: getTourPath,
        async act(context) {
          await startTour(context);
          await context.page.evaluate(() => window.router.dismissTo('/tours'));
        },
      },
    },
  },
  {
    name: 'tour',
    route: 'tours/[id]/index',
    getPath: getTourPath,
    states: {
      ...createRecordStates('/tours/*'),
      remembrance: { getPath: ({ sensitiveTour }) => `/tours/${sensitiveTour.id}` },
      'downloaded-offline': { act: openDownloadedTourOffline },
      'no-consent': { preferences: { hasMapConsent: false } },
      own: { account: 'contributor', getPath: ({ ownTour }) => `/tours/${ownTour.id}` },
      restart: {
        async act(context) {
          await startTour(context);
          await context.press(context.t('tourRun.minimize'));
          await context.press(context.t('tours.restart'));
        },
      },
      scrolled: {
        act: ({ page, t }) =>
          page.getByText(t('navigation.navigateToStop', { number: 1 })).scrollIntoViewIfNeeded(),
      },
      report: {
        getPath: ({ ownTour }) => `/tours/${ownTour.id}`,
        act: ({ press, t }) => press(t('tourReports.report')),
      },
    },
  },
  {
    name: 'tour-code-link',
    route: 'tours/code/[code]',
    getPath: () => '/tours/code/ZZZZZZ',
    states: { loading: { stubs: { '/tours/code/*': 'pending' } }, offline: { isOffline: true } },
  },
  {
    name: 'tour-run',
    route: 'tours/[id]/run',
    getPath: getTourPath,
    act: startTour,
    states: {
      arrived: { act: (context) => walkTour(context, [0, 1]) },
      map: {
        async act(context) {
          await walkTour(context, [0]);
          await context.press(context.t('tourRun.showMap'));
        },
      },
      waiting: { act: arriveAfterExternalPause },
      'weak-signal': {
        async act(context) {
          await startTour(context);
          await context.device.simulate({ accuracyM: 65 });
          await context.page
            .getByText(context.t('tourRun.confirmArrival'))
            .waitFor({ timeout: 30_000 });
        },
      },
      finish: { act: finishEarly },
      remembrance: { getPath: ({ sensitiveTour }) => `/tours/${sensitiveTour.id}` },
      denied: { location: 'denied' },
      longest: { hasLongestContent: true },
      offline: {
        async act(context) {
          await openDownloadedTourOffline(context);
          await startTour(context);
        },
      },
      stops: startTourAndPress((t) => t('tourRun.allStops')),
      transcript: startTourAndPress((t) => t('tourRun.readTranscript')),
    },
  },
  {
    name: 'tour-end',
    route: 'tours/[id]/end',
    getPath: ({ tour }) => `/tours/${tour.id}/end`,
    states: {
      missed: {
        getPath: getTourPath,
        async act(context) {
          await finishEarly(context);
          await context.press(context.t('tourRun.finishConfirm'));
        },
      },
      remembrance: { getPath: ({ sensitiveTour }) => `/tours/${sensitiveTour.id}/end` },
    },
  },
  ...CLASS_SCREENS,
  {
    name: 'navigation',
    route: 'navigation',
    getPath: ({ place }) => `/navigation?placeId=${place.id}`,
    location: { lat: 50.1135, lon: 8.6787 },
    states: {
      ...createRecordStates('/route'),
      denied: { location: 'denied' },
      remembrance: { getPath: ({ sensitivePlace }) => `/navigation?placeId=${sensitivePlace.id}` },
      steps: {
        act: ({ press, t }) => press(t('navigation.followingStep', { instruction: '' })),
      },
      'no-consent': { preferences: { hasMapConsent: false } },
      'weak-signal': {
        async act({ page, t }) {
          await page.getByRole('button', { name: t('navigation.end'), exact: true }).waitFor();
          await page.evaluate(() => window.simulator.setState({ accuracyM: 65 }));
          await page.getByText(t('navigation.weakSignal')).waitFor({ timeout: 30_000 });
        },
      },
      'mini-player': openDuringTour(({ place }) => `/navigation?placeId=${place.id}`),
      arrived: {
        async act({ content, device, page, t }) {
          await page.getByRole('button', { name: t('navigation.end'), exact: true }).waitFor();
          await device.moveTo(content.place);
        },
      },
    },
  },
  {
    name: 'downloads',
    route: 'downloads',
    states: {
      filled: {
        getPath: getTourPath,
        async act(context) {
          await downloadTour(context);
          await context.device.launch('/downloads');
        },
      },
    },
  },
];
