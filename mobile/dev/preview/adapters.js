import { foregroundLocation } from '../../src/adapters/foregroundLocation';
import { createServer, getDeviceLanguage, links } from '../../src/adapters/system';
import { DateTimePicker } from './DateTimePicker';
import { createPreviewBackgroundLocation } from './backgroundLocation';
import { createPreviewConnectivity } from './connectivity';
import { maplibreMap } from './maplibreMap';
import { previewSharing } from './sharing';

const TOKEN_KEY = 'reinette.preview.token';

const doNothing = () => {};

/** `registerDevApp` adds the adapters that both development entries replace with fakes. */
export function createPreviewAdapters(apiUrl) {
  return {
    backgroundLocation: createPreviewBackgroundLocation(),
    connectivity: createPreviewConnectivity(apiUrl),
    crashReporter: { captureError: (error) => window.reportError(error), setUserId: doNothing },
    DateTimePicker,
    getDeviceLanguage,
    haptics: { notifySuccess: doNothing, notifyError: doNothing },
    links: { ...links, openUrl: async (url) => window.open(url), openSettings: doNothing },
    location: foregroundLocation,
    map: maplibreMap,
    server: createServer(apiUrl),
    sharing: previewSharing,
    tokenStore: {
      read: async () => localStorage.getItem(TOKEN_KEY),
      write: async (token) => localStorage.setItem(TOKEN_KEY, token),
      remove: async () => localStorage.removeItem(TOKEN_KEY),
    },
  };
}
