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
