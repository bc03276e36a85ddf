import type { SampleContent } from '../sampleContent';
import { createQueryStates } from './states';
import type { ActionContext, Screen } from './types';

const BERLIN = { lat: 52.52, lon: 13.405 };

const getLinkPath = ({ tour }: SampleContent) =>
  `/w?places=${tour.stops.map(({ place }) => place.id).join(',')}`;

const waitForWalk = ({ page, t }: ActionContext) =>
  page.getByRole('button', { name: t('walks.startWalk') }).waitFor();

async function savePlaces({ content, device, page, press, t }: ActionContext, count: number) {
  const places = [content.sensitivePlace, ...content.tour.stops.map(({ place }) => place)];
  for (const { id, title } of places.slice(0, count)) {
    await page.evaluate((placeId) => window.router.replace(`/places/${placeId}`), id);
    await press(t('walks.saved.add', { title }));
  }
  await device.launch('/saved-places');
}

async function startWalk(context: ActionContext) {
  await context.press(context.t('walks.startWalk'));
  await context.page.getByRole('button', { name: context.t('tourRun.allStops') }).waitFor();
}

async function makeRoundTrip(context: ActionContext) {
  const { page, t } = context;
  await page.getByRole('switch', { name: t('walks.roundTrip') }).click();
  await page.getByRole('switch', { checked: true, disabled: false }).waitFor();
}

export const WALK_SCREENS: Screen[] = [
  {
    name: 'saved-places',
    route: 'saved-places',
    states: {
      filled: { act: (context) => savePlaces(context, 4) },
      single: { act: (context) => savePlaces(context, 1) },
      offline: { isOffline: true },
    },
  },
  {
    name: 'new-walk',
    route: 'walks/new',
    getPath: () => '/walks/new?durationMin=40',
    states: {
      ...createQueryStates('/walks/suggestions'),
      denied: { location: 'denied' },
      locating: { location: null },
      outside: { location: BERLIN },
      'map-point': { location: 'denied', act: ({ press, t }) => press(t('walks.start.map')) },
      'start-search': { location: 'denied', act: ({ press, t }) => press(t('walks.start.search')) },
      'too-few': {
        stubs: {
          '/walks/suggestions': {
            walk: null,
            nearestArea: { position: BERLIN, distanceM: 2300, title: '', address: 'Römerberg 23' },
          },
        },
      },
      'round-trip': { act: makeRoundTrip },
      scrolled: {
        act: ({ page, t }) => page.getByText(t('walks.privacyNote')).scrollIntoViewIfNeeded(),
      },
      delete: { act: ({ press, t }) => press(t('walks.delete')) },
      listed: {
        async act(context) {
          await waitForWalk(context);
          await context.device.launch('/tours');
        },
      },
      running: { act: startWalk },
      started: {
        async act(context) {
          await startWalk(context);
          await context.press(context.t('tourRun.minimize'));
          await context.page.getByText(context.t('walks.media.complete')).waitFor();
        },
      },
    },
  },
  {
    name: 'walk-link',
    route: 'w',
    getPath: getLinkPath,
    act: waitForWalk,
    states: {
      invalid: { getPath: () => '/w?places=incomplete', act: undefined },
      offline: { isOffline: true, act: undefined },
    },
  },
];
