import { Refusal } from '../Refusal';
import { SIGN_IN_CODE, buildProfile, buildSession } from '../fixtures/accounts';

export function createState() {
  return { profile: buildProfile() };
}

export const routes = {
  'POST /auth/code': () => {},
  'POST /auth/verify': ({ state, body }) => {
    if (body.code !== SIGN_IN_CODE) {
      throw new Refusal(400, 'invalid_code', 'This code is wrong or has expired.');
    }
    return buildSession(state.profile);
  },
  'POST /auth/sign-out': () => {},
  'DELETE /me': () => {},
  'GET /me/export': ({ state }) => ({ profiles: [state.profile] }),
  'GET /me': ({ state }) => state.profile,
  'PATCH /me': ({ state, body }) =>
    Object.assign(state.profile, body, { is_profile_complete: true }),
};
