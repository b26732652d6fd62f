const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Name prefixes of the packages that ship ES modules, JSX or Flow. */
const UNCOMPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@backpackapp-io',
  '@gorhom',
  '@react-navigation',
  '@shopify',
  'kdbush',
  'lucide-react-native',
  'standard-navigation',
  'supercluster',
  'uuid',
];

/** `*.test.ts` runs on plain Node; `*.test.tsx` runs on the React Native preset. */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          { configFile: false, presets: ['babel-preset-expo'] },
        ],
      },
      transformIgnorePatterns: [
        '/node_modules/(?!(supercluster|kdbush|expo/virtual)/)',
      ],
    },
    {
      displayName: 'component',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      moduleNameMapper,
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/component-setup.ts'],
      transform: {
        '\\.mjs$': 'babel-jest',
        '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js',
      },
      transformIgnorePatterns: [
        `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};
