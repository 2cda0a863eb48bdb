export * from './accounts.ts';
export * from './records.ts';
export * from './stats.ts';
export * from './sync.ts';
export * from './terms.ts';
export * from './trafficLight.ts';
export * from './values.ts';
export * from './weather.ts';
