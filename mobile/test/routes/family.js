import { Refusal } from '../Refusal';
import { buildSession } from '../fixtures/accounts';
import { PAIRING_CODE, buildChild, buildId } from '../fixtures/family';

const PAIRING_CODE_LIFETIME_MS = 15 * 60_000;

const findChild = ({ state, params }) => state.children.find(({ id }) => id === params.child_id);

export function createState() {
  return { children: [] };
}

export const routes = {
  'GET /family/children': ({ state }) => state.children,
  'POST /family/children': ({ state, body }) => {
    const child = buildChild({ ...body, id: buildId(100 + state.children.length) });
    state.children.push(child);
    return child;
  },
  'PATCH /family/children/{child_id}': (request) => Object.assign(findChild(request), request.body),
  'DELETE /family/children/{child_id}': ({ state, params }) => {
    state.children = state.children.filter(({ id }) => id !== params.child_id);
  },
  'POST /family/children/{child_id}/pairing-code': () => ({
    code: PAIRING_CODE,
    expires_at: new Date(Date.now() + PAIRING_CODE_LIFETIME_MS),
  }),
  'DELETE /family/children/{child_id}/device': (request) => {
    findChild(request).paired_at = null;
  },
  'POST /auth/pair': ({ state, body }) => {
    if (body.code !== PAIRING_CODE) {
      throw new Refusal(400, 'invalid_pairing_code', 'This code is wrong or has expired.');
    }
    return buildSession(state.profile);
  },
};
