import { phoneDevice } from './phoneDevice.ts';
import { phoneMapFiles } from './phoneMapFiles.ts';
import { phoneRecorder } from './phoneRecorder.ts';

// The background task comes in here too: what two lazy imports share, a browser would load at start.
export { phoneRecorder };

export const phoneServices = (serverUrl: string) => ({
  ...phoneDevice(serverUrl),
  recorder: phoneRecorder,
  mapFiles: phoneMapFiles,
});
