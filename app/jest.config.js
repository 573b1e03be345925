// Modules that ship only as ES modules or as untranspiled source.
const TRANSPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@noble|@gorhom|@shopify|lucide|rn-emoji|standard-navigation|unicode-case-folding|@scure';
/** Those that mail's HTML goes through. */
const HTML_TOOLS =
  'hast-util|unist-util|property-information|\\w+-separated-tokens|stringify-entities|character-entities|html-void|ccount|zwitch|@ungap';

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
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED}|${HTML_TOOLS})`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, silent: true };
