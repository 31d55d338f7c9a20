const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Packages that publish ES modules, JSX or Flow, by name prefix.
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@gluestack',
  '@legendapp',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'expo',
  'gifted-charts-core',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['/dist/', '/\\.cache/'],
};

function defineNodeProject(displayName, testMatch) {
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    setupFiles: ['<rootDir>/tests/support/jest/setUpEnvironment.ts'],
  };
}

function defineNativeProject(displayName, preset, testMatch) {
  const { watchPlugins, ...presetOptions } = preset;
  const { '\\.[jt]sx?$': babelTransform, ...assetTransforms } = preset.transform;
  return {
    ...presetOptions,
    ...sharedOptions,
    displayName,
    testMatch,
    resolver: '<rootDir>/tests/support/jest/resolveNativeModule.js',
    transform: {
      ...assetTransforms,
      '\\.m?[jt]sx?$': ['babel-jest', { ...babelTransform[1], presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')}|.*\\.mjs$)`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: ['<rootDir>/tests/support/jest/setUpEnvironment.ts', ...preset.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpNativeModules.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    defineNodeProject('unit', ['<rootDir>/{domain,functions,dev}/**/*.test.ts']),
    defineNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
    defineNodeProject('functions', ['<rootDir>/tests/functions/**/*.test.ts']),
    defineNativeProject('app', iosPreset, ['<rootDir>/app/**/*.test.{ts,tsx}']),
    defineNativeProject('ios', iosPreset, ['<rootDir>/tests/{acceptance,screens}/**/*.test.tsx']),
    defineNativeProject('android', androidPreset, ['<rootDir>/tests/acceptance/**/*.test.tsx']),
  ],
};
