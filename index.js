import { AppRegistry } from 'react-native';
import { App } from './App';
import { apiUrl, name } from './app.json';
import { createNativeServices } from './src/services/native/createNativeServices';
import { requireHttpsUrl } from './src/services/releaseConfig';

const services = createNativeServices(requireHttpsUrl(apiUrl));

AppRegistry.registerComponent(name, () => () => <App services={services} />);
