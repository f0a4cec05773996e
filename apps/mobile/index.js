import { registerRootComponent } from 'expo';

import { getApiUrl } from './src/adapters/apiUrl';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { createRootComponent } from './src/App';

registerRootComponent(
  createRootComponent({ platformAdapters: createNativeAdapters(), apiUrl: getApiUrl() })
);
