import { API_URL } from '../../support/settings';
import { createEmail } from '../../support/signIn';
import type { ActionContext, Screen } from './types';

async function requestCode({ page, press, t }: ActionContext) {
  await page.getByRole('textbox').fill(createEmail());
  await press(t('auth.email.submit'));
  await page.getByRole('heading', { name: t('auth.code.title') }).waitFor();
}

/** The response is replaced, because other scenes still need the account. */
async function restartAfterRemoteDeletion({ device, page, t }: ActionContext) {
  const json = { code: 'unauthenticated', details: { isAccountDeleted: true } };
  await page.route(`${API_URL}/me`, (route) => route.fulfill({ status: 401, json }));
  await device.launch('/account');
  await page.getByText(t('auth.deletion.doneTitle')).waitFor();
}

export const ACCOUNT_SCREENS: Screen[] = [
  {
    name: 'account',
    route: '(main)/account',
    states: {
      editor: { account: 'editor' },
      longest: { account: 'contributor', hasLongestContent: true },
      offline: { account: 'editor', isOffline: true },
      deleted: { account: 'contributor', act: restartAfterRemoteDeletion },
      'easy-language': { act: ({ press, t }) => press(t('account.easyLanguageIntroduction')) },
      language: { act: ({ press, t }) => press(new RegExp(`^${t('account.language')}`)) },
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
      accessibility: { getPath: () => '/legal/accessibility' },
      credits: { getPath: () => '/legal/credits' },
      offline: { isOffline: true },
    },
  },
];
