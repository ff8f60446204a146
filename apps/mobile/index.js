import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices();

function Root() {
  return <App services={services} initialMetrics={initialWindowMetrics} />;
}

AppRegistry.registerComponent(appName, () => Root);
