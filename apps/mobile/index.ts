import './src/shell/configureAnimated';
import './src/shell/configureZod';
import { registerRootComponent } from 'expo';
import App from './src/shell/App';

registerRootComponent(App);
