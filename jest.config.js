const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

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
    },
  ],
};
