import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'reinette-driver-position';

function convertToPosition({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports -1 while the course is unknown.
    heading: Math.round(Math.max(coords.heading ?? 0, 0)) % 360,
    timestampMs: timestamp,
  };
}

/** @returns {Promise<'granted' | 'undetermined' | 'denied' | 'imprecise' | 'servicesOff'>} */
async function getPermission() {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const foreground = await Location.getForegroundPermissionsAsync();
  // expo-location starts updates without the background permission, so the app has to check it.
  const permission = foreground.granted
    ? await Location.getBackgroundPermissionsAsync()
    : foreground;
  if (!permission.granted) return permission.canAskAgain ? 'undetermined' : 'denied';
  const isImprecise =
    foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse';
  return isImprecise ? 'imprecise' : 'granted';
}

/** Location updates that continue while the phone is locked or the app is closed. */
export const backgroundLocation = {
  getPermission,

  async requestPermission() {
    // Both systems offer "always" only after "while using" is granted.
    if ((await Location.requestForegroundPermissionsAsync()).granted) {
      await Location.requestBackgroundPermissionsAsync();
    }
    const permission = await getPermission();
    // iOS shows the "always" prompt once, yet may keep reporting `canAskAgain`.
    return permission === 'undetermined' ? 'denied' : permission;
  },

  /**
   * Call this while the bundle loads. The system can start the app without a React tree to deliver
   * positions, and expo-task-manager unregisters a task that is not defined by then.
   */
  setListener(listener) {
    TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
      // An error, such as no fix in a tunnel, does not end the updates.
      if (!error) await listener(data.locations.map(convertToPosition));
    });
  },

  /**
   * Call this in the foreground: Android refuses to start a foreground service otherwise. Calling
   * it again is harmless, and restores the service after a reboot.
   */
  start({ intervalMs, notification }) {
    return Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      activityType: Location.ActivityType.AutomotiveNavigation,
      // Android only. iOS delivers about one position a second, so the listener throttles.
      timeInterval: intervalMs,
      // With any other values, a waiting vehicle stops reporting.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notification.title,
        notificationBody: notification.body,
        killServiceOnDestroy: false,
      },
    });
  },

  async stop() {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
