import { createServer, getDeviceLanguage, links } from '../../src/adapters/system';
import { createPreviewConnectivity } from './connectivity';
import { createBookingPreviewAdapters } from './groups/booking';
import { createFamilyPreviewAdapters } from './groups/family';
import { createMoneyPreviewAdapters } from './groups/money';
import { createRidePreviewAdapters } from './groups/ride';

const TOKEN_KEY = 'reinette.preview.token';

const doNothing = () => {};

export function createPreviewAdapters(apiUrl) {
  return {
    server: createServer(apiUrl),
    connectivity: createPreviewConnectivity(apiUrl),
    crashReporter: { captureError: (error) => window.reportError(error), setUserId: doNothing },
    getDeviceLanguage,
    haptics: { notifySuccess: doNothing, notifyError: doNothing },
    links: { ...links, openUrl: async (url) => window.open(url), openSettings: doNothing },
    tokenStore: {
      read: async () => localStorage.getItem(TOKEN_KEY),
      write: async (token) => localStorage.setItem(TOKEN_KEY, token),
      remove: async () => localStorage.removeItem(TOKEN_KEY),
    },
    ...createBookingPreviewAdapters(apiUrl),
    ...createFamilyPreviewAdapters(apiUrl),
    ...createMoneyPreviewAdapters(apiUrl),
    ...createRidePreviewAdapters(apiUrl),
  };
}
