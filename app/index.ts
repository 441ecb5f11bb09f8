import { registerRootComponent } from 'expo';
import App from './App';
import './src/location/background-tasks';

registerRootComponent(App);
