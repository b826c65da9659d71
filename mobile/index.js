import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createNativeAdapters } from './src/adapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const adapters = createNativeAdapters(apiUrl);

registerRootComponent(() => <App adapters={adapters} />);
