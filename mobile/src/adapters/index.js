import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { createBookingAdapters } from './groups/booking';
import { createFamilyAdapters } from './groups/family';
import { createMoneyAdapters } from './groups/money';
import { createRideAdapters } from './groups/ride';
import { clock, createServer, getDeviceLanguage, haptics, links } from './system';
import { tokenStore } from './tokenStore';

/** Call it at the top level of the entry file: background tasks must be defined at load time. */
export function createNativeAdapters(apiUrl) {
  return {
    server: createServer(apiUrl),
    connectivity: createConnectivity(apiUrl),
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    clock,
    getDeviceLanguage,
    haptics,
    links,
    tokenStore,
    ...createBookingAdapters(apiUrl),
    ...createFamilyAdapters(apiUrl),
    ...createMoneyAdapters(apiUrl),
    ...createRideAdapters(apiUrl),
  };
}
