import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { addDriverSync } from '../src/services/driver/driverSync';
import { FakeCardForm } from './FakeCardForm';
import { DebugPanel } from './debug-panel';
import { createDevClock } from './devClock';
import { createFakeBilling } from './fakeBilling';
import { createFakePush } from './fakePush';

export function registerDevApp(platformAdapters) {
  const adapters = addDriverSync({
    ...platformAdapters,
    billing: createFakeBilling(),
    CardForm: FakeCardForm,
    clock: createDevClock(platformAdapters.server.baseUrl),
    push: createFakePush(),
  });
  registerRootComponent(() => (
    <App adapters={adapters}>
      <DebugPanel />
    </App>
  ));
}
