import { registerRootComponent } from 'expo';
import { startCrashReports } from './src/crashes/crashReports';
import App from './src/shell/App';

startCrashReports();
registerRootComponent(App);
