import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import { createPhoneDevServices } from './createPhoneDevServices';

const services = createPhoneDevServices();

AppRegistry.registerComponent(name, () => () => <App services={services} />);
