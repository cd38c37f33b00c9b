import { registerRootComponent } from 'expo';
import App from './App.js';
import { createDeviceServices } from './src/services/device/createDeviceServices.js';
import { parseApiUrl } from './src/services/device/parseApiUrl.js';
import { registerBackgroundSync } from './src/services/device/registerBackgroundSync.js';
import { syncInBackground } from './src/services/syncInBackground.js';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowsHttp: __DEV__ });
const services = createDeviceServices({ apiUrl });

registerBackgroundSync(() => syncInBackground(services));
registerRootComponent(() => <App services={services} />);
