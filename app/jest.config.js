const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

/** These ship untranspiled source. */
const UNTRANSPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@gorhom|@shopify|lucide|rn-emoji|standard-navigation';

/** Jest cannot load an ES module as it is, so every package that says it is one is transpiled too. */
const ES_MODULES = Object.entries(require('../package-lock.json').packages)
  .filter(([path, { dev }]) => path.includes('node_modules/') && !dev)
  .map(([path]) => join(__dirname, '..', path, 'package.json'))
  .flatMap((file) => (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : []))
  .flatMap(({ name, type }) => (type === 'module' ? `${name}/` : []))
  .join('|');

// Leaves Node's fetch in place of Expo's native one, so that the tests reach a real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', 'react-native-unistyles/mocks', './tests/native-modules.ts'],
    transform: {
      '\\.(m?js|tsx?)$': [
        'babel-jest',
        {
          ...preset.transform['\\.[jt]sx?$'][1],
          configFile: `${__dirname}/babel.config.js`,
          plugins: ['dynamic-import-node'],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED}|${ES_MODULES}|.*\\.mjs$)`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, silent: true };
