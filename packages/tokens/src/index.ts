export * from './geometry.ts';
export * from './palettes.ts';
export * from './typeScale.ts';
