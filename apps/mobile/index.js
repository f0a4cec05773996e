import { registerRootComponent } from 'expo';

import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { createRootComponent } from './src/App';
import { getApiUrl } from './src/adapters/apiUrl';

registerRootComponent(
  createRootComponent({ platformAdapters: createNativeAdapters(), apiUrl: getApiUrl() })
);
