import { createEmail } from '../../support/signIn';
import type { ActionContext, Screen } from './types';

async function requestCode({ page, press, t }: ActionContext) {
  await page.getByRole('textbox').fill(createEmail());
  await press(t('auth.email.submit'));
  await page.getByRole('heading', { name: t('auth.code.title') }).waitFor();
}

export const ACCOUNT_SCREENS: Screen[] = [
  {
    name: 'account',
    route: '(main)/account',
    states: {
      editor: { account: 'editor' },
      longest: { account: 'contributor', hasLongestContent: true },
      offline: { account: 'editor', isOffline: true },
      language: { act: ({ press, t }) => press(t('account.language')) },
      'display-name': {
        account: 'contributor',
        act: ({ content, press }) => press(content.sessions.contributor.user.email),
      },
    },
  },
  {
    name: 'sign-in',
    route: '(auth)/sign-in',
    states: {
      invalid: { act: ({ press, t }) => press(t('auth.email.submit')) },
      code: { act: requestCode },
      'wrong-code': {
        async act(context) {
          await requestCode(context);
          await context.page.getByLabel(context.t('auth.code.label')).fill('48201937');
        },
      },
    },
  },
  { name: 'delete-account', route: '(auth)/delete-account', account: 'editor' },
  {
    name: 'legal',
    route: 'legal/[document]',
    getPath: () => '/legal/imprint',
    states: {
      privacy: { getPath: () => '/legal/privacy' },
      credits: { getPath: () => '/legal/credits' },
      offline: { isOffline: true },
    },
  },
];
