/** Returns the arguments of `navigate` for an inbox message or the data of a push. */
export function getNotificationRoute({ kind, ride_id: rideId, child_id: childId }, role) {
  if (kind === 'support_replied') return ['Support'];
  if (kind === 'child_credit_low') return ['TopUp', { childId }];
  if (role === 'driver') return ['Tabs', { screen: 'DriverRides' }, { pop: true }];
  return rideId ? ['RideStatus', { rideId }] : ['Inbox'];
}
