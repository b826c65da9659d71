import { useState } from 'react';

const EMPTY_DRAFT = { body: '' };

/**
 * The unsent reply to `userId`, kept across navigation and reloads. Each edit gets a new
 * idempotency key, so only a retry of the same text is deduplicated. Remount the caller
 * when `userId` changes.
 */
export function useReplyDraft(userId) {
  const storageKey = `reinette.replyDraft:${userId}`;
  const [draft, setDraft] = useState(
    () => JSON.parse(sessionStorage.getItem(storageKey)) ?? EMPTY_DRAFT,
  );

  function setBody(body) {
    const nextDraft = { idempotency_key: crypto.randomUUID(), body };
    sessionStorage.setItem(storageKey, JSON.stringify(nextDraft));
    setDraft(nextDraft);
  }

  function clearDraft() {
    sessionStorage.removeItem(storageKey);
    setDraft(EMPTY_DRAFT);
  }

  return { draft, setBody, clearDraft };
}
