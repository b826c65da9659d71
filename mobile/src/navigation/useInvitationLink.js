import { useEffect, useMemo, useState } from 'react';
import { useAdapters } from '../hooks/adapters';

// Matches reinette://join/<token> and https://<server>/join/<token>.
const INVITATION_URL_PATTERN = /\/join\/([\w-]+)/;

/** Holds the token of the last invitation link until `clear()`, so that it outlasts sign-in. */
export function useInvitationLink() {
  const { links } = useAdapters();
  const [token, setToken] = useState(null);

  useEffect(() => {
    function handleUrl(url) {
      const match = url?.match(INVITATION_URL_PATTERN);
      if (match) setToken(match[1]);
    }
    links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links]);

  return useMemo(() => ({ token, clear: () => setToken(null) }), [token]);
}
