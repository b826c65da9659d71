// The development entry for a phone: native adapters, with fakes for the clock, payments and push.
import { createNativeAdapters } from '../src/adapters';
import { registerDevApp } from './registerDevApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

registerDevApp(createNativeAdapters(apiUrl));
