// The browser preview. `?api=<origin>` selects the server, which lets tests share one build.
import '@expo/metro-runtime';
import './preview/preview.css';
import { i18n } from '../src/i18n';
import { navigationRef } from '../src/navigation/navigationRef';
import { createPreviewAdapters } from './preview/adapters';
import { registerDevApp } from './registerDevApp';

const apiUrl =
  new URLSearchParams(window.location.search).get('api') ?? process.env.EXPO_PUBLIC_API_URL;

// Lets the screen capture open any screen and switch its language.
window.preview = { navigationRef, i18n };

registerDevApp(createPreviewAdapters(apiUrl));
