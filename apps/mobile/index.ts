import { registerRootComponent } from 'expo';
import { App } from './src/app.tsx';
import { startCrashReports } from './src/services/crash-reports/crash-reports.ts';

startCrashReports();
registerRootComponent(App);
