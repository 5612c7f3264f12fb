import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './src/App';
import { createNativeComponents } from './src/components/native/createNativeComponents';
import { API_URL } from './src/config/environment';
import { createApiClient } from './src/services/api/createApiClient';
import { createServices } from './src/services/createServices';
import { createDevice } from './src/services/device/adapters/createDevice';

void preventAutoHideAsync();

const services = createServices(createDevice(), createApiClient(API_URL));
const nativeComponents = createNativeComponents();

registerRootComponent(() => <App services={services} nativeComponents={nativeComponents} />);
