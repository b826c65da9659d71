import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { addDriverSync } from '../src/services/driver/driverSync';
import { DebugPanel } from './debug-panel';
import { createDevClock } from './devClock';
import { createBookingFakes } from './groups/booking';
import { createFamilyFakes } from './groups/family';
import { createMoneyFakes } from './groups/money';
import { createRideFakes } from './groups/ride';

export function registerDevApp(platformAdapters) {
  const adapters = addDriverSync({
    ...platformAdapters,
    clock: createDevClock(platformAdapters.server.baseUrl),
    ...createBookingFakes(platformAdapters),
    ...createFamilyFakes(platformAdapters),
    ...createMoneyFakes(platformAdapters),
    ...createRideFakes(platformAdapters),
  });
  registerRootComponent(() => (
    <App adapters={adapters}>
      <DebugPanel />
    </App>
  ));
}
