export * from './calendar.ts';
export * from './coordinates.ts';
export * from './dates.ts';
export * from './durations.ts';
export * from './nameList.ts';
export * from './typedTime.ts';
export * from './words.ts';
