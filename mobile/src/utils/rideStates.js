export const STARTED_STATES = ['en_route', 'picked_up'];
/** A driver holds the ride, and its rider can track the vehicle. */
export const ACTIVE_STATES = ['assigned', ...STARTED_STATES];
/** The ride ended without a drop-off. */
export const UNSERVED_STATES = ['cancelled', 'no_show'];
