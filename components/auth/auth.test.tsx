import type MockAdapter from 'axios-mock-adapter';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { flushPromises } from '@/test/createTestServices';
import { createErrorBody } from '@/test/mockPublicContent';
import { pressButton, renderApp } from '@/test/renderApp';
import { renderSignedIn } from '@/test/renderSignedIn';
import { createUser, TEST_TOKEN } from '@/test/signedIn';

const EDITOR = createUser('editor');

function mockSignIn(api: MockAdapter) {
  api.onPost('/auth/request').reply(204);
  api.onPost('/auth/verify').reply(200, { token: 'new-token', user: EDITOR });
  api.onGet('/admin/people').reply(200, [EDITOR]);
}

async function submitEmail(email = EDITOR.email) {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Send code');
}

async function enterCode(code = '12345678') {
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
  await act(flushPromises);
}

describe('sign-in', () => {
  it('takes a pasted code and returns to the screen that asked for it', async () => {
    const { api, getPathname } = await renderApp('/admin/people', { mockApi: mockSignIn });
    await pressButton('Sign in');
    await submitEmail(` ${EDITOR.email} `);
    await enterCode(' 1234 5678 ');

    expect(await screen.findByRole('button', { name: 'Add a person' })).toBeOnTheScreen();
    expect(getPathname()).toBe('/admin/people');
    expect(JSON.parse(api.history.post.at(-1)?.data)).toEqual({
      email: EDITOR.email,
      code: '12345678',
    });
  });

  it('replaces a refused code with one that is pasted after it', async () => {
    const { api } = await renderApp('/sign-in', { mockApi: mockSignIn });
    api.onPost('/auth/verify').reply(400, createErrorBody('invalid_sign_in_code'));
    await submitEmail();
    await enterCode('00000000');
    await screen.findByText(/That code is not right/);

    await enterCode('0000000012345678');

    expect(JSON.parse(api.history.post.at(-1)?.data).code).toBe('12345678');
  });

  it("leads from the code to the address on the system's back action", async () => {
    await renderApp('/account', { mockApi: mockSignIn });
    await pressButton('Sign in');
    await submitEmail();
    await screen.findByText('Check your inbox');

    act(() => router.back());

    expect(screen.getByDisplayValue(EDITOR.email)).toBeOnTheScreen();
  });

  it('refuses a malformed address without a request', async () => {
    const { api } = await renderApp('/sign-in');
    await submitEmail('anna@school');

    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
    expect(api.history.post).toEqual([]);
  });

  it('offers Retry when the server is unreachable', async () => {
    const { api } = await renderApp('/sign-in');
    api.onPost('/auth/request').networkError();
    await submitEmail();
    mockSignIn(api);
    await pressButton('Retry');

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
  });

  it.each([
    [400, createErrorBody('validation_failed'), /No email can be delivered to this address/],
    [503, createErrorBody('mail_unavailable'), /The email could not be sent/],
    [429, { ...createErrorBody('rate_limited'), details: { retryAfterSec: 541 } }, /in 10 minutes/],
  ])('explains a %i for the code request', async (status, body, expectedMessage) => {
    const { api } = await renderApp('/sign-in');
    api.onPost('/auth/request').reply(status, body);
    await submitEmail();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    ['invalid_sign_in_code', /That code is not right/],
    ['sign_in_code_expired', /That code no longer works/],
  ] as const)('shows %s inline', async (errorCode, expectedMessage) => {
    const { api } = await renderApp('/sign-in', { mockApi: mockSignIn });
    api.onPost('/auth/verify').reply(400, createErrorBody(errorCode));
    await submitEmail();
    await enterCode();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('the role gate', () => {
  it('explains a missing role and requests nothing private', async () => {
    const { api } = await renderSignedIn('/admin/people', createUser('contributor'));

    expect(screen.getByText('For the museum’s editors')).toBeOnTheScreen();
    expect(api.history.get.map(({ url }) => url)).not.toContain('/admin/people');
  });

  it('keeps typed text through an expired session and a new sign-in', async () => {
    const { services } = await renderSignedIn('/admin/people', EDITOR, { mockApi: mockSignIn });
    await pressButton('Add a person');
    fireEvent.changeText(screen.getByLabelText('Email address'), 'archive@example.org');

    await act(() => services.session.handleUnauthorized(TEST_TOKEN));
    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
    await pressButton('Sign in');
    await pressButton('Send code');
    await enterCode();

    expect(await screen.findByDisplayValue('archive@example.org')).toBeOnTheScreen();
  });

  it("asks about a hidden form's unsaved text on the system's back action", async () => {
    const { services } = await renderSignedIn('/admin/topics', EDITOR, {
      mockApi: (api) => api.onGet('/admin/topics').reply(200, []),
    });
    await pressButton('New topic');
    fireEvent.changeText(await screen.findByLabelText('Title (English)'), 'Bridges');
    await act(() => services.session.handleUnauthorized(TEST_TOKEN));

    act(() => router.back());

    expect(screen.getByRole('button', { name: 'Discard changes' })).toBeOnTheScreen();
  });

  it('allows postponing the new sign-in, and keeps offering it', async () => {
    const { services } = await renderSignedIn('/admin/people', EDITOR, { mockApi: mockSignIn });
    await act(() => services.session.handleUnauthorized(TEST_TOKEN));
    await pressButton('Not now');

    expect(await screen.findByRole('button', { name: 'Add a person' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('is confirmed on screen', async () => {
    const { api } = await renderSignedIn('/delete-account', EDITOR);
    api.onDelete('/me').reply(202);
    await pressButton('Delete for good');

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  });

  it('prompts the last editor to appoint another', async () => {
    const { api } = await renderSignedIn('/delete-account', EDITOR);
    api.onDelete('/me').reply(409, { code: 'last_editor' });
    await pressButton('Delete for good');

    expect(await screen.findByText(/needs at least one editor/)).toBeOnTheScreen();
  });

  it('shows a failure instead of the confirmation', async () => {
    const { api } = await renderSignedIn('/delete-account', EDITOR);
    api.onDelete('/me').networkError();
    await pressButton('Delete for good');

    expect(await screen.findByText(/server is not answering/)).toBeOnTheScreen();
    expect(screen.queryByText('Your account has been deleted')).toBeNull();
  });
});
