import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['tests/**', 'bench/**', 'app/tests/**'];
const UNTYPED = [...TESTS, '**/*.{js,mjs}', '*.config.ts'];
const WEB_ONLY = ['**/*.web.{ts,tsx}', 'app/web/**'];

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const packages = (...names) => ({
  group: names.map((name) => `@eme/${name}/*`),
  message: 'Imports run app → client → protocol ← server.',
});
const platforms = { regex: '^(node:|react($|-)|expo)', message: 'This code gets its platform through an interface.' };
const features = {
  regex: '^(@/|(\\.\\./)+)features(/|$)',
  message: 'Features register with core; it never imports one.',
};
const appImports = [
  packages('server'),
  { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import each icon from its own module.' },
  { regex: '^react-native$', importNames: ['TextInput'], allowTypeImports: true, message: 'Use PrivateInput.' },
  { regex: '^@shopify/flash-list$', importNames: ['FlashList'], message: 'Use List, which keeps the Tab order.' },
  { regex: '^expo-crypto$', importNamePattern: '^getRandomBytes', message: 'It uses Math.random in development.' },
];
const importRules = {
  protocol: [packages('client', 'server'), platforms],
  client: [packages('server'), platforms],
  server: [packages('client')],
  app: appImports,
};

/** Lowest first. A feature imports only those before it. */
const FLOORS = [
  'people',
  'account',
  'trust',
  'chat',
  'media',
  'polls',
  'invitations',
  'blurbs',
  'calls',
  'meetings',
  'mail',
  'archive',
  'notifications',
];

/** In the app there are two lighter ways in: `wording.ts` for the service worker, and `signed-out.ts` for the first load. */
const appFloorRules = FLOORS.map((feature, floor) => ({
  files: [`app/features/${feature}/**`],
  rules: forbidImports(
    ...appImports,
    {
      regex: `^@/features(?!/(${FLOORS.slice(0, floor).join('|')})(/wording|/signed-out)?$)`,
      message: "Import only a lower feature, through its index.ts. To show a higher one's part, offer a slot.",
    },
    {
      regex: `^(\\.\\./)+(features/|(${FLOORS.join('|')})(/|$))`,
      message: 'Import another feature as @/features/<name>.',
    },
  ),
}));

const clientFloorRules = FLOORS.map((feature, floor) => ({
  files: [`client/features/${feature}/**`],
  rules: forbidImports(...importRules.client, {
    regex: `^(@eme/client/features/|(\\.\\./)+(features/|session$|(${FLOORS.slice(floor).join('|')})$|(${FLOORS.join('|')})/))`,
    message: 'Import only a lower feature, through its index.ts.',
  }),
}));

const hermesLacks = 'Hermes does not have it.';

export default defineConfig(
  globalIgnores(['app/{dist,ios,android,.expo}', 'data', 'dist', '.programs', 'test-results']),
  js.configs.recommended,
  ts.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
  },
  { files: UNTYPED, extends: [ts.configs.disableTypeChecked], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['app/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },

  ...Object.entries(importRules).flatMap(([name, patterns]) => [
    { files: [`${name}/**`], ignores: TESTS, rules: forbidImports(...patterns) },
    { files: [`${name}/{core,components}/**`], rules: forbidImports(...patterns, features) },
  ]),
  ...appFloorRules,
  ...clientFloorRules,
  {
    files: ['{protocol,client,server,app}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'app' })],
    },
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['{protocol,client,app}/**/*.{ts,tsx}'],
    ignores: [...TESTS, ...WEB_ONLY],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['WebAssembly', 'crypto', 'Buffer'].map((name) => ({ name, message: hermesLacks })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter', message: hermesLacks },
        { property: 'toSorted', message: hermesLacks },
        { object: 'Math', property: 'random', message: "Use the platform's random bytes." },
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'app/core/theme/themes.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Use a colour role from the theme.' },
        {
          selector: "MemberExpression[property.name='core'], ObjectPattern > Property[key.name='core']",
          message: "Use a feature's actions and stores, or a named part of the session.",
        },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Use a translation key.' },
        {
          selector: 'JSXAttribute[name.name=/^(label|title|hint|placeholder|aria-label)$/] > Literal[value=/[A-Za-z]/]',
          message: 'Use a translation key.',
        },
      ],
    },
  },
);
