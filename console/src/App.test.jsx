import { act, screen } from '@testing-library/react';
import { describe, expect, test } from 'vitest';
import { createPage, createRefusal, failNetwork, OPERATOR } from '../test/fakeApi';
import { FakeWebSocket } from '../test/fakeWebSocket';
import { renderApp } from '../test/render';
import { getToken, setToken } from './services/tokenStore';

const SIGN_IN_API = {
  'POST /auth/code': '',
  'POST /auth/verify': { token: 'token-1' },
  'POST /auth/sign-out': '',
  'GET /operator/audit': createPage([]),
};

async function signIn(api, code = '012345') {
  const view = renderApp({ url: '/audit', api: { ...SIGN_IN_API, ...api } });
  await view.user.type(screen.getByLabelText('E-mail'), 'helene@example.com{Enter}');
  await view.user.type(await screen.findByLabelText('Code'), `${code}{Enter}`);
  return view;
}

function renderSignedIn(api, url = '/audit') {
  setToken('token-1');
  return renderApp({ url, api: { ...SIGN_IN_API, ...api } });
}

const findHeading = (name) => screen.findByRole('heading', { name });

describe('sign-in', () => {
  test('opens the requested page', async () => {
    await signIn();

    expect(await findHeading('Audit log')).toBeTruthy();
  });

  test('accepts a code pasted with a space', async () => {
    const { getRequests } = await signIn({}, '012 345');

    await findHeading('Audit log');
    expect(getRequests('POST /auth/verify')[0].body.code).toBe('012345');
  });

  test('shows the refusal of a wrong code', async () => {
    await signIn({ 'POST /auth/verify': createRefusal('invalid_code', 'This code is wrong.') });

    expect((await screen.findByRole('alert')).textContent).toBe('This code is wrong.');
  });

  test('shows no page to a rider', async () => {
    await signIn({ 'GET /me': { ...OPERATOR, role: 'rider' } });

    await screen.findByText('This console is for operators');
    expect(screen.queryByRole('navigation')).toBeNull();
  });
});

describe('session', () => {
  test('sign-out revokes the session and removes the token', async () => {
    const { user, getRequests } = renderSignedIn();

    await user.click(await screen.findByRole('button', { name: 'Sign out' }));

    await findHeading('Sign in');
    expect([getRequests('POST /auth/sign-out').length, getToken()]).toEqual([1, null]);
  });

  test('an expired token leads to sign-in', async () => {
    renderSignedIn({ 'GET /me': createRefusal('unauthenticated', 'Sign in.', { status: 401 }) });

    expect(await findHeading('Sign in')).toBeTruthy();
  });

  test('a revocation by another operator leads to sign-in', async () => {
    renderSignedIn();
    await findHeading('Audit log');

    act(() => FakeWebSocket.instances[0].receive({ type: 'session_revoked' }));

    expect(await findHeading('Sign in')).toBeTruthy();
  });
});

describe('layout', () => {
  test('an unreachable server shows the offline banner', async () => {
    renderSignedIn({ 'GET /operator/clock': failNetwork });

    expect(await screen.findByText(/You are offline/)).toBeTruthy();
  });

  test('the selected language applies and is stored', async () => {
    const { user } = renderSignedIn();

    await user.selectOptions(await screen.findByLabelText('Language'), 'fr');

    await findHeading('Journal d’audit');
    expect(localStorage.getItem('reinette.language')).toBe('fr');
  });

  test('an unknown URL shows the not-found page', async () => {
    renderSignedIn({}, '/unknown');

    expect(await findHeading('Page not found')).toBeTruthy();
  });
});
