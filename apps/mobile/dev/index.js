import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createRootComponent } from '../src/App';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import { emulateFontScale } from './emulateFontScale';
import { ignoreLibraryWarnings } from './ignoreLibraryWarnings';
import './preview.css';

const apiUrl = process.env.EXPO_PUBLIC_API_URL || 'http://localhost:4000';
const query = new URLSearchParams(window.location.search);
const deviceName = query.get('device') || 'Browser';
const fontScale = Number(query.get('fontScale')) || 1;

ignoreLibraryWarnings();
const App = createRootComponent({ platformAdapters: createBrowserAdapters(deviceName), apiUrl });
registerRootComponent(emulateFontScale(App, fontScale));
