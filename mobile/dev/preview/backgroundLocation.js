// Set this key to a result of `getPermission` to preview a driver who has not granted location.
const PERMISSION_KEY = 'reinette.preview.backgroundLocation';
const MOULIN_BARON = { lat: 44.941, lng: 6.57, heading: 120 };

/** A vehicle parked in the valley. The debug panel's "Drive a vehicle" makes one move. */
export function createPreviewBackgroundLocation() {
  let listener;
  let timer;
  const getPermission = async () => sessionStorage.getItem(PERMISSION_KEY) ?? 'granted';
  const emitPosition = () => listener([{ ...MOULIN_BARON, timestampMs: Date.now() }]);

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') sessionStorage.removeItem(PERMISSION_KEY);
      return getPermission();
    },
    setListener(nextListener) {
      listener = nextListener;
    },
    async start({ intervalMs }) {
      clearInterval(timer);
      timer = setInterval(emitPosition, intervalMs);
      emitPosition();
    },
    stop: async () => clearInterval(timer),
  };
}
