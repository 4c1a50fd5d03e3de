const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Packages that publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'culori',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'expo',
  'get-port',
  'htmlparser2',
  'p-queue',
  'p-timeout',
  'pretty-bytes',
  'react-native',
  'standard-navigation',
  'uuid',
];

function createProject(displayName, preset, caller) {
  return {
    displayName,
    roots: ['<rootDir>/src', '<rootDir>/desktop', '<rootDir>/dev'],
    modulePathIgnorePatterns: ['<rootDir>/dev/(dist|\\.data)'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      // As in Metro. The worklets of the CommonJS build capture all of `react-native`.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transform: {
      ...preset.transform,
      [SCRIPT_PATTERN]: [
        'babel-jest',
        {
          presets: ['expo/internal/babel-preset'],
          caller: { name: 'metro', bundler: 'jest', ...caller },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

function createPlatformProject(platform, preset) {
  return {
    ...createProject(platform, preset, { platform }),
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/dev/jest/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...createProject('node', iosPreset, { platform: 'web', isServer: true }),
      testMatch: ['**/*.test.ts'],
      testEnvironment: 'node',
    },
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
  ],
};
