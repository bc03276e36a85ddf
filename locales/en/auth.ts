import { APP_NAME } from '@/config/appName';

export const auth = {
  signIn: 'Sign in',
  signedIn: 'Signed in',
  signOut: 'Sign out',
  signedOut: 'You are signed out.',
  signedOutWithDrafts:
    'You are signed out. Your unsaved tour changes stay on this phone until you sign in again.',
  roles: { educator: 'Educator', contributor: 'Contributor', editor: 'Editor' },
  prompt: {
    title: 'Sign in to continue',
    message: 'All you need is an email address. We send you a code, so there is no password.',
  },
  expired: {
    title: 'Please sign in again',
    message: 'Your sign-in has expired. What you were working on is still here.',
    action: 'Sign in again',
    dismiss: 'Not now',
  },
  denied: {
    contributor: 'For the museum’s partners',
    editor: 'For the museum’s editors',
    message: 'You are signed in as {{email}}. The museum can give this address access.',
  },
  invitation: {
    title: 'Plan your own tour',
    message:
      'Sign in to build tours and share them with a class. Everything else works without an account.',
  },
  email: {
    title: 'Sign in',
    message:
      'We email you a code, so there is no password. If you are new here, this creates your account.',
    label: 'Email address',
    invalid: 'Enter an email address such as name@example.org.',
    submit: 'Send code',
    hasCode: 'I already have a code',
    privacy: 'How we use your address',
  },
  code: {
    title: 'Check your inbox',
    message: 'We sent an {{length}}-digit code to {{email}}. It works for {{minutes}} minutes.',
    label: 'Sign-in code',
    incomplete: 'Enter all {{length}} digits.',
    wrong: 'That code is not right. Check it and try again.',
    expired: 'That code no longer works. Please ask for a new one.',
    resend: 'Send a new code',
    resent: 'We sent a new code. If it does not arrive, look in your spam folder.',
  },
  errors: {
    addressRefused: 'No email can be delivered to this address. Check it for typing errors.',
    mailUnavailable: 'The email could not be sent. Check the address, or try again in a moment.',
    rateLimited_one: 'Too many attempts. Please try again in a minute.',
    rateLimited_other: 'Too many attempts. Please try again in {{count}} minutes.',
  },
  profile: {
    addName: 'Add your name',
    editName: 'Change display name',
    name: 'Display name',
    nameHint: 'Only you and the museum’s editors see it.',
    nameTooLong: 'Use at most {{limit}} characters.',
    banned: 'The museum has barred this account from publishing tours.',
  },
  sections: { yours: 'Yours', museum: 'Museum', account: 'Your account' },
  export: 'Export my data',
  deletion: {
    action: 'Delete my account and data',
    title: 'Delete your account?',
    message: 'This deletes the account {{email}} at once. It cannot be undone.',
    tours: 'Your tours are deleted',
    toursDetail: 'Drafts too. Their codes stop working.',
    sessions: 'You are signed out everywhere',
    sessionsDetail: 'Your name and email address are erased.',
    proposals: 'Your proposals stay with the museum',
    proposalsDetail: 'They are no longer linked to you. The pictures of rejected ones are deleted.',
    confirm: 'Delete for good',
    cancel: 'Keep my account',
    doneTitle: 'Your account has been deleted',
    doneMessage: `Your data and your tours are gone. You can keep using ${APP_NAME} without an account.`,
  },
};
