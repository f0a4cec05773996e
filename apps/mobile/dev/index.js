import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createRootComponent } from '../src/App';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import { ignoreLibraryWarnings } from './ignoreLibraryWarnings';

const apiUrl = process.env.EXPO_PUBLIC_API_URL || 'http://localhost:4000';
const deviceName = new URLSearchParams(window.location.search).get('device') || 'Browser';

ignoreLibraryWarnings();
registerRootComponent(
  createRootComponent({ platformAdapters: createBrowserAdapters(deviceName), apiUrl })
);
