import { apiBilling } from './apiBilling';
import { backgroundLocation } from './backgroundLocation';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './dateTimePicker';
import { createExpoPush } from './expoPush';
import { foregroundLocation } from './foregroundLocation';
import { createMapboxMap } from './mapboxMap';
import { sharing } from './sharing';
import { clock, createServer, getDeviceLanguage, haptics, links } from './system';
import { tokenStore } from './tokenStore';

/** Call it once, at the top level of the entry file: it initialises the native libraries. */
export function createNativeAdapters(apiUrl) {
  return {
    backgroundLocation,
    billing: apiBilling,
    // A payment provider's SDK supplies the card form; see docs/payments.md.
    CardForm: null,
    clock,
    connectivity: createConnectivity(apiUrl),
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    DateTimePicker,
    getDeviceLanguage,
    haptics,
    links,
    location: foregroundLocation,
    map: createMapboxMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    push: createExpoPush(),
    server: createServer(apiUrl),
    sharing,
    tokenStore,
  };
}
