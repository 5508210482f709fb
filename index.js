import { AppRegistry } from 'react-native';
import { App } from './App';
import { apiUrl, name } from './app.json';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices(apiUrl);

AppRegistry.registerComponent(name, () => () => <App services={services} />);
