import { useDraft } from '../../hooks/bookingDraft';

/** Renders `Component` only while the draft has both ends: a later booking can replace it. */
export function requireDraftRoute(Component) {
  return function DraftRouteGuard(props) {
    const { pickup, dropoff } = useDraft();
    return pickup && dropoff ? <Component {...props} /> : null;
  };
}
