import type { SampleContent } from '../sampleContent';
import type { ActionContext, Screen } from './types';

const getTourPath = ({ ownTour }: SampleContent) => `/tours/${ownTour.id}`;

const startTour = ({ press, t }: ActionContext) => press(t('tours.start'));

async function typeAnswer(context: ActionContext) {
  const { page, press, t } = context;
  await startTour(context);
  await press(t('answers.placeholder'));
  await page.getByRole('textbox').fill('The Pre-Parliament. It decided to hold an election.');
}

const openAfterAnswer = (getPath: (content: SampleContent) => string) => ({
  getPath: getTourPath,
  async act(context: ActionContext) {
    await typeAnswer(context);
    await context.press(context.t('common.done'));
    await context.device.launch(getPath(context.content));
  },
});

export const CLASS_SCREENS: Screen[] = [
  {
    name: 'class-tour',
    route: 'tours/[id]/index',
    getPath: getTourPath,
    act: ({ page, t }) => page.getByText(t('tourCode.worksheet')).scrollIntoViewIfNeeded(),
    states: {
      'long-note': { hasLongestContent: true, act: ({ press, t }) => press(t('tours.expandNote')) },
      'start-stop': { act: ({ press, t }) => press(t('tours.chooseStart')) },
      answered: openAfterAnswer(getTourPath),
    },
  },
  {
    name: 'class-run',
    route: 'tours/[id]/run',
    getPath: getTourPath,
    act: startTour,
    states: { typing: { act: typeAnswer } },
  },
  {
    name: 'class-end',
    route: 'tours/[id]/end',
    ...openAfterAnswer((content) => `${getTourPath(content)}/end`),
  },
  {
    name: 'answers',
    route: 'answers',
    states: {
      filled: openAfterAnswer(() => '/answers'),
      delete: {
        getPath: getTourPath,
        async act(context) {
          await openAfterAnswer(() => '/answers').act(context);
          await context.press(context.t('answers.delete'));
        },
      },
    },
  },
  { name: 'place-link', route: 'p/[id]', getPath: ({ place }) => `/p/${place.id}` },
  { name: 'tour-link', route: 't/[code]', getPath: ({ ownTour }) => `/t/${ownTour.code}` },
];
