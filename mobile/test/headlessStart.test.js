// Loads the production entry as the system does for a background task: no component mounts.
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import * as TaskManager from 'expo-task-manager';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => 'driver-token' }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the entry file alone delivers a background position to the server', async () => {
  const transport = jest.fn(async () => ({ status: 200, data: { is_tracking_needed: true } }));
  jest.replaceProperty(axios.defaults, 'adapter', transport);
  process.env.EXPO_PUBLIC_API_URL = 'http://server.test';
  const trip = { id: 'trip-1', vehicleId: 'vehicle-1' };
  await AsyncStorage.setItem('driver.positions', JSON.stringify({ trip }));
  const coords = { latitude: 44.9, longitude: 6.6, heading: 90 };

  require('../index');
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  await executeTask({ data: { locations: [{ coords, timestamp: Date.now() }] }, error: null });

  expect(transport.mock.lastCall[0]).toMatchObject({
    baseURL: 'http://server.test',
    url: '/vehicles/vehicle-1/position',
    headers: { Authorization: 'Bearer driver-token' },
  });
});
