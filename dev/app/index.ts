import { realServices } from '@yawstring/app/src/infrastructure/realServices.ts';
import { startApp } from '@yawstring/app/src/ui/startApp.tsx';

startApp(() => realServices(process.env.EXPO_PUBLIC_SERVER_URL));
