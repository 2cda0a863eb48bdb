import { realServices } from './src/infrastructure/realServices.ts';
import { startApp } from './src/ui/startApp.tsx';

startApp(() => realServices(process.env.EXPO_PUBLIC_SERVER_URL));
