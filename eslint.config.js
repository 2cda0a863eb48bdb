import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const standIns = {
  regex: '(^|/)(dev|test|bench)(/|$)',
  message: 'Shipped source never imports dev/, test/ or bench/. Entry points hand stand-ins in.',
};
const schemas = {
  regex: '^(zod|@yawstring/contract(?!/terms$).*)$',
  allowTypeImports: true,
  message: 'Import only types here, or @yawstring/contract/terms: zod stays out of the app bundle.',
};
const platform = {
  regex: '^(react|expo|@expo|@react-|axios|idb-keyval|node:|pg$|fastify)',
  message: 'This layer knows no platform. Reach it through a port.',
};
const timeZonePlugin = {
  regex: '^dayjs/plugin/timezone',
  message: 'It parses locale text, which Hermes cannot do. Use @yawstring/format.',
};
const randomUuids = {
  regex: '^uuid$',
  importNames: ['v1', 'v4', 'v6', 'v7'],
  message: 'Hermes has no crypto.getRandomValues. Use Device.newId.',
};
const layers = (...names) => ({
  regex: `(^|/)(${names.join('|')})/`,
  message: 'Imports point inward.',
});
const forbid = (files, ...patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [standIns, ...patterns] }],
  },
});

const NOT_IN_HERMES = 'Neither Hermes nor Expo implements this.';
/** Features that Node and browsers have, and that the phone runtime lacks. */
const hermesRules = {
  'no-restricted-imports': ['error', { patterns: [timeZonePlugin, randomUuids] }],
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'FinalizationRegistry', 'Iterator', 'SharedArrayBuffer'].map(
      (name) => ({ name, message: NOT_IN_HERMES }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatRange' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
    ].map((restriction) => ({ ...restriction, message: NOT_IN_HERMES })),
    {
      property: 'localeCompare',
      message: 'Hermes constructs a platform collator for each call. Use compareNaturally.',
    },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        "CallExpression:matches([callee.name='isNaN'], [callee.property.name='isNaN']) > CallExpression:matches([callee.object.name='Date'], [callee.property.name='getTime'])",
      message: 'Hermes rolls an out-of-range date over instead of returning NaN. Use isWholeDate.',
    },
    { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no RegExp v flag.' },
    {
      selector:
        "NewExpression[callee.name='TextDecoder'][arguments.0]:not([arguments.0.value=/^utf-?8$/i])",
      message: "Expo's TextDecoder supports only UTF-8.",
    },
  ],
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['/assets/'] }],
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['app/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['app/index.ts', 'app/src/**', 'packages/{domain,format,tokens}/src/**'],
    // These run only in a browser or on the server.
    ignores: ['app/src/infrastructure/browser/**', 'packages/domain/src/flightLists/**'],
    rules: hermesRules,
  },
  { files: ['test/phone/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbid(['server/src/**']),
  forbid(['server/src/{application,infrastructure}/**'], layers('http')),
  forbid(['packages/contract/src/**'], platform, layers('app', 'server')),
  forbid(['packages/{domain,format,tokens}/src/**'], schemas, platform, layers('app', 'server')),
  forbid(['app/index.ts', 'app/src/**'], schemas, layers('server')),
  forbid(['app/src/ui/**'], schemas, layers('server', 'infrastructure')),
  forbid(['app/src/infrastructure/**'], schemas, layers('server', 'ui')),
  forbid(['app/src/application/**'], schemas, platform, layers('server', 'ui', 'infrastructure')),
);
