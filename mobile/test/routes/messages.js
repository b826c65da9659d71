import { buildSupportMessage } from '../fixtures/messages';

const buildPage = (items) => ({ items, next_cursor: null });

export function createState() {
  return { notifications: [], supportMessages: [], pushToken: null };
}

export const routes = {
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
