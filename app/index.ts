import { defineGpsTask } from './src/infrastructure/gpsTask.ts';
import { realServices } from './src/infrastructure/realServices.ts';
import { startApp } from './src/ui/startApp.tsx';

defineGpsTask();
startApp(() => realServices(process.env.EXPO_PUBLIC_SERVER_URL));
