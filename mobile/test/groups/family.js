import { Refusal } from '../Refusal';
import { SESSION_TOKEN } from './accounts';

export const PAIRING_CODE = 'K7M4QD9X';
export const PUSH_TOKEN = { token: 'device-token', platform: 'ios' };
const SENT_AT = '2027-01-14T08:30:00Z';
const PAIRING_CODE_LIFETIME_MS = 15 * 60_000;

const buildId = (index) => `00000000-0000-4000-8000-f${String(index).padStart(11, '0')}`;
const buildPage = (items) => ({ items, next_cursor: null });
const findChild = ({ state, params }) => state.children.find(({ id }) => id === params.child_id);

export function buildChild(overrides) {
  return {
    id: buildId(1),
    name: 'Léa',
    birth_year: 2012,
    phone: null,
    credit_cents: 1340,
    allows_night_rides: true,
    allows_shared_rides: false,
    paired_at: null,
    last_ride: null,
    ...overrides,
  };
}

export function buildChildRide(overrides) {
  return {
    id: buildId(2),
    state: 'picked_up',
    pickup_label: 'Prorel gondola',
    dropoff_label: 'Chantemerle',
    planned_pickup_at: '2027-01-14T08:55:00Z',
    planned_dropoff_at: '2027-01-14T09:07:00Z',
    ended_at: null,
    driver_first_name: 'Julien',
    ...overrides,
  };
}

export function buildNotification(overrides) {
  return {
    id: buildId(3),
    kind: 'child_arrived',
    title: 'Léa has arrived',
    body: 'Léa arrived at Chantemerle at 09:30.',
    ride_id: buildId(2),
    child_id: buildId(1),
    created_at: SENT_AT,
    read_at: null,
    ...overrides,
  };
}

export function buildSupportMessage(overrides) {
  return {
    id: buildId(4),
    idempotency_key: 'reply-key',
    from_role: 'operator',
    author_first_name: 'Hélène',
    body: 'Yes, up to eight pairs.',
    ride_id: null,
    ride_reference: null,
    sent_at: SENT_AT,
    ...overrides,
  };
}

/** `launchData` is the data of the notification whose tap launched the app. */
export function createTestPush({ permission = 'granted', launchData } = {}) {
  const listeners = {};
  const createSubscribe = (name) => (listener) => {
    listeners[name] = listener;
    return () => delete listeners[name];
  };
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = 'granted')),
    getToken: async () => PUSH_TOKEN,
    subscribeToTokens: createSubscribe('token'),
    subscribeToTaps(listener) {
      if (launchData) listener(launchData);
      launchData = undefined;
      return createSubscribe('tap')(listener);
    },
    dismissAll: jest.fn(),
    rotateToken: (token) => listeners.token(token),
    tapNotification: (data) => listeners.tap(data),
  };
}

export function createFamilyAdapters() {
  return { push: createTestPush() };
}

export function createFamilyState() {
  return { children: [], notifications: [], supportMessages: [], pushToken: null };
}

export const familyRoutes = {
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
  'POST /auth/pair': ({ body }) => {
    if (body.code !== PAIRING_CODE) {
      throw new Refusal(400, 'invalid_pairing_code', 'This code is wrong or has expired.');
    }
    return { token: SESSION_TOKEN, is_profile_complete: true };
  },

  'GET /inbox': ({ state }) => buildPage(state.notifications),
  'GET /inbox/unread': ({ state }) => {
    const unread = state.notifications.filter((notification) => !notification.read_at);
    return {
      unread_count: unread.length,
      support_unread_count: unread.filter(({ kind }) => kind === 'support_replied').length,
    };
  },
  'POST /inbox/read': ({ state, body }) => {
    state.notifications
      .filter(({ kind }) => !body.kind || kind === body.kind)
      .forEach((notification) => (notification.read_at ??= new Date().toISOString()));
  },
  'PUT /me/push-token': ({ state, body }) => {
    state.pushToken = body;
  },
  'DELETE /me/push-token': ({ state }) => {
    state.pushToken = null;
  },

  'GET /support/messages': ({ state }) => buildPage(state.supportMessages),
  'POST /support/messages': ({ state, body }) => {
    const message = buildSupportMessage({ ...body, from_role: state.profile.role });
    const otherMessages = state.supportMessages.filter(
      (other) => other.idempotency_key !== body.idempotency_key,
    );
    state.supportMessages = [message, ...otherMessages];
    return message;
  },
};
