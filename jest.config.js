const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  '@shopify',
  '@zip.js',
  'nativewind',
  'standard-navigation',
  'uuid',
];

const common = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/__tests__/support/empty.js',
    // Its exports offer this entry to ES modules only.
    '^@zip.js/zip.js/(lib/.*)$': '<rootDir>/node_modules/@zip.js/zip.js/$1',
    '^@/(.*)$': '<rootDir>/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
  ],
};

const phone = platform => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: '<rootDir>/__tests__/support/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/phoneSetup.js'],
  testMatch: ['<rootDir>/__tests__/phone/**/*.test.{js,jsx}'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'logic',
      testMatch: ['<rootDir>/__tests__/logic/**/*.test.js'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {caller: {name: 'metro', bundler: 'metro', platform: 'ios'}},
        ],
      },
    },
    phone('ios'),
    phone('android'),
  ],
};
