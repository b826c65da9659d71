import { useActionReplay } from './hooks/useActionReplay';
import { useTripTracking } from './hooks/useTripTracking';

/** Runs on every screen while a driver is signed in. */
export function DriverEffects() {
  useActionReplay();
  useTripTracking();
  return null;
}
