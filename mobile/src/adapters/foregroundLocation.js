import * as Location from 'expo-location';

/** The rider's position while the app is open. */
export const foregroundLocation = {
  /** Resolves to whether permission is granted, without prompting. */
  async hasPermission() {
    return (await Location.getForegroundPermissionsAsync()).granted;
  },

  /** Prompts when the system still allows it, and resolves to whether permission is granted. */
  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },

  /** Resolves to `{lat, lng}`. Rejects when location services are off. */
  async getCurrentPoint() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
