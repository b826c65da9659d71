import * as Location from 'expo-location';
import { foregroundLocation } from './foregroundLocation';

jest.mock('expo-location');

test('reading the permission does not prompt', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await foregroundLocation.hasPermission()).toBe(true);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a denied prompt resolves to false', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await foregroundLocation.requestPermission()).toBe(false);
});

test('the position is returned as a point', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 44.9, longitude: 6.6, accuracy: 8 },
  });

  expect(await foregroundLocation.getCurrentPoint()).toEqual({ lat: 44.9, lng: 6.6 });
});
