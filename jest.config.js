const expoPreset = require('jest-expo/jest-preset');

// Packages that ship JSX or ES modules.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'lucide',
  'iso-3166',
  'standard-navigation',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,device}/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeSetup.js'],
    transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    clearMocks: true,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'core',
      testMatch: ['<rootDir>/test/{config,core,http,store}/*.test.js'],
      testEnvironment: '<rootDir>/test/support/zoneEnvironment.js',
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
