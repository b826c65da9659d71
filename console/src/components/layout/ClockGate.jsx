import { useClockPolling } from '../../hooks/useServerTime';
import { QueryState } from '../common';

/** Renders `children` once the server's time is known, so that `useServerTime` always has one. */
export default function ClockGate({ children }) {
  return <QueryState query={useClockPolling()}>{() => children}</QueryState>;
}
