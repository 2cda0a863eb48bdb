/** A receiver whose readings the test hands in. */
export function handFedGps(access = 'granted') {
  let listener;
  return {
    worksInBackground: true,
    access: async () => access,
    askAccess: async () => access,
    position: async () => ({ lat: 52.4, lon: -1.3 }),
    start: async (onReadings) => void (listener = onReadings),
    stop: async () => (listener = undefined),
    isOn: () => listener !== undefined,
    feed: (readings) => listener?.(readings),
  };
}
