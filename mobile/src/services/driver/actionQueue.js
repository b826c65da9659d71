import { sendDriverAction } from '../driverApi';
import { createPersistedStore } from './persistedStore';
import { catchRefusal, createQueueFlush } from './queueFlush';

/**
 * Every driver action is stored before it is sent, and is sent in order with the same id on each
 * attempt. Its `status` is pending, then an outcome of the API, or refused.
 */
export function createActionQueue(client) {
  const store = createPersistedStore('driver.actions', { actions: [] });
  const findPendingAction = async () =>
    (await store.load()).actions.find(({ status }) => status === 'pending');

  async function sendNextAction() {
    const action = await findPendingAction();
    if (!action) return false;
    const { id, rideId, kind, occurredAt } = action;
    const { response, refusal } = await catchRefusal(
      sendDriverAction(client, rideId, { id, kind, occurred_at: occurredAt }),
    );
    const result = response
      ? { status: response.outcome }
      : { status: 'refused', refusalCode: refusal.code, refusalMessage: refusal.userMessage };
    await store.update(({ actions }) => ({
      actions: actions.map((item) => (item.id === id ? { ...item, ...result } : item)),
    }));
    return true;
  }

  return {
    store,
    flush: createQueueFlush(sendNextAction),
    hasPendingAction: async () => Boolean(await findPendingAction()),
    /** Each of `newActions` is `{ id, rideId, riderName, kind, occurredAt }`. */
    addActions: (newActions) =>
      store.update(({ actions }) => ({
        actions: [...actions, ...newActions.map((action) => ({ ...action, status: 'pending' }))],
      })),
    removeActions: (actionIds) =>
      store.update(({ actions }) => ({
        actions: actions.filter(({ id }) => !actionIds.includes(id)),
      })),
  };
}
