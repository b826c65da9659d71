import { cleanup, configure } from '@testing-library/react';
import { toast } from 'react-hot-toast/headless';
import { afterEach, vi } from 'vitest';
import i18n from '../src/i18n';
import { FakeWebSocket } from './fakeWebSocket';

vi.mock('maplibre-gl/dist/maplibre-gl-csp', () => import('./fakeMaplibre'));
vi.stubGlobal('WebSocket', FakeWebSocket);
vi.stubGlobal(
  'ResizeObserver',
  class {
    observe() {}
    unobserve() {}
    disconnect() {}
  },
);
configure({ asyncUtilTimeout: 8_000 });

i18n.options.saveMissing = true;
i18n.options.missingKeyHandler = (languages, namespace, key) => {
  throw new Error(`Missing translation ${namespace}:${key}`);
};

afterEach(async () => {
  cleanup();
  toast.remove();
  localStorage.clear();
  sessionStorage.clear();
  FakeWebSocket.instances = [];
  await i18n.changeLanguage('en');
});
