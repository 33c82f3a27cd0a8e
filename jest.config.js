const shared = {
  roots: ['<rootDir>/__tests__'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

// Packages published only as ES modules, which Jest has to compile.
const moduleOnly = [
  '@exodus',
  '@squawk',
  'cookie',
  'content-disposition',
  'flatbush',
  'flatqueue',
  'is-network-error',
  'lineclip',
  'metar-taf-parser',
  'p-limit',
  'p-retry',
  'quick-lru',
  'yocto-queue',
];

module.exports = {
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.native\\.test\\.ts$'],
      transform: { '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`^(?!.*/node_modules/(${moduleOnly.join('|')})/).*/node_modules/`],
      // Reading a global through Jest's sandbox is slow enough to dominate numeric code.
      sandboxInjectedGlobals: ['Math'],
    },
    {
      ...shared,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['**/*.native.test.ts?(x)'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transformIgnorePatterns: [
        `/node_modules/(?!@?(react-native|expo)|@react-navigation|standard-navigation|@shopify/react-native-skia/jest|${moduleOnly.join('|')})`,
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};
