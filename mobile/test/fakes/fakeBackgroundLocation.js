/** `emitPosition` plays the system: it reaches the listener only while updates are started. */
export function createFakeBackgroundLocation(permission = 'granted') {
  let listener;
  const fake = {
    permission,
    isStarted: false,
    getPermission: async () => fake.permission,
    async requestPermission() {
      fake.permission = 'granted';
      return fake.permission;
    },
    setListener(nextListener) {
      listener = nextListener;
    },
    async start() {
      fake.isStarted = true;
    },
    async stop() {
      fake.isStarted = false;
    },
    async emitPosition(lat = 44.941) {
      if (fake.isStarted) await listener([{ lat, lng: 6.57, heading: 0, timestampMs: Date.now() }]);
    },
  };
  return fake;
}
