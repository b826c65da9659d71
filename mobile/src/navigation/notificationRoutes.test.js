import { getNotificationRoute } from './notificationRoutes';

test.each([
  ['parent', { kind: 'child_arrived', ride_id: 'ride' }, ['RideStatus', { rideId: 'ride' }]],
  ['parent', { kind: 'child_credit_low', child_id: 'child' }, ['TopUp', { childId: 'child' }]],
  ['driver', { kind: 'support_replied' }, ['Support']],
  [
    'driver',
    { kind: 'trip_assigned', ride_id: 'ride' },
    ['Tabs', { screen: 'DriverRides' }, { pop: true }],
  ],
  ['rider', { kind: 'unknown_kind' }, ['Inbox']],
])('for a %s, %j opens %j', (role, notification, expected) => {
  expect(getNotificationRoute(notification, role)).toEqual(expected);
});
