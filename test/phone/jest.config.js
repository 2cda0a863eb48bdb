import { fileURLToPath } from 'node:url';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: fileURLToPath(new URL('../..', import.meta.url)),
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/nativeModules.ts', '<rootDir>/test/phone/teardown.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['dynamic-import-node'],
        // With `engine`, the preset applies the same transforms as in a phone build.
        caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|metar-taf-parser|suncalc|uuid))',
    '/node_modules/@react-native/babel-preset/',
    // Large files that are plain CommonJS already.
    '/node_modules/(react-native/Libraries/Renderer/implementations/|expo/virtual/streams)',
  ],
});

export default {
  projects: ['ios', 'android'].map(project),
  // One for each platform, whose first transform of React Native is most of the run.
  maxWorkers: 2,
  testTimeout: 120_000,
  // A worker grows to 1 GB otherwise, and then takes longer to exit than the 500 ms that jest allows.
  workerIdleMemoryLimit: '200MB',
};
