import { Platform } from 'react-native';
import { defineGpsTask } from './src/infrastructure/gpsTask.ts';
import { realServices } from './src/infrastructure/realServices.ts';
import { startApp } from './src/ui/startApp.tsx';

// A browser build ignores the variable, which a shell or Metro's cache may keep from a phone build.
const serverUrl = Platform.OS === 'web' ? location.origin : process.env.EXPO_PUBLIC_SERVER_URL;

defineGpsTask();
startApp(() => realServices(serverUrl));
