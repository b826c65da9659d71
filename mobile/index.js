import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createNativeAdapters } from './src/adapters';
import { addDriverSync } from './src/services/driver/driverSync';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const adapters = addDriverSync(createNativeAdapters(apiUrl));

registerRootComponent(() => <App adapters={adapters} />);
