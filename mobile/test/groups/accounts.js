import { Refusal } from '../Refusal';

export const SIGN_IN_CODE = '040721';
export const SESSION_TOKEN = 'test-token';

export function buildProfile(overrides) {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    role: 'rider',
    email: 'camille@example.com',
    name: 'Camille Faure',
    first_name: 'Camille',
    phone: '+33639980001',
    language: 'en',
    credit_cents: 0,
    parent_id: null,
    allows_night_rides: true,
    allows_shared_rides: false,
    is_profile_complete: true,
    ...overrides,
  };
}

export function createAccountState() {
  return { profile: buildProfile() };
}

export const accountRoutes = {
  'POST /auth/code': () => {},
  'POST /auth/verify': ({ state, body }) => {
    if (body.code !== SIGN_IN_CODE) {
      throw new Refusal(400, 'invalid_code', 'This code is wrong or has expired.');
    }
    return { token: SESSION_TOKEN, is_profile_complete: state.profile.is_profile_complete };
  },
  'POST /auth/sign-out': () => {},
  'DELETE /me': () => {},
  'GET /me/export': ({ state }) => ({ profiles: [state.profile] }),
  'GET /me': ({ state }) => state.profile,
  'PATCH /me': ({ state, body }) =>
    Object.assign(state.profile, body, { is_profile_complete: true }),
};
