import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import './global.css';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/app/createNativeServices';

const services = createNativeServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
