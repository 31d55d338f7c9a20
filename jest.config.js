const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Jest loads only CommonJS, so these packages are transformed. Each entry is a name prefix.
const SERVER_ESM_PACKAGES = [
  '@noble',
  'brotli',
  'dfa',
  'fontkit',
  'linebreak',
  'png-js',
  'unicode-properties',
  'unicode-trie',
  'compress-commons',
  'crc32-stream',
  'is-stream',
  'zip-stream',
];
const UNTRANSPILED_PACKAGES = [
  ...SERVER_ESM_PACKAGES,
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

function getIgnorePattern(packageNames) {
  return `^(?!.*/node_modules/(${packageNames.join('|')})).*/node_modules/.*(?<!\\.mjs)$`;
}

function defineNodeProject(displayName, testMatch, setupFiles = []) {
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [getIgnorePattern(SERVER_ESM_PACKAGES)],
    setupFiles: ['<rootDir>/tests/support/jest/setUpEnvironment.ts', ...setupFiles],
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
    // Names the cache directory, which would otherwise depend on the checkout's path.
    id: `sopan-${displayName}`,
    resolver: '<rootDir>/tests/support/jest/resolveNativeModule.js',
    transform: {
      ...assetTransforms,
      '\\.m?[jt]sx?$': [
        '<rootDir>/tests/support/jest/babelTransformer.js',
        { ...babelTransform[1], presets: ['babel-preset-expo'] },
      ],
    },
    transformIgnorePatterns: [
      getIgnorePattern(UNTRANSPILED_PACKAGES),
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: ['<rootDir>/tests/support/jest/setUpEnvironment.ts', ...preset.setupFiles],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpNativeModules.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    defineNodeProject('unit', ['<rootDir>/{domain,functions,dev,tests/adapters}/**/*.test.ts']),
    defineNodeProject(
      'rules',
      ['<rootDir>/tests/rules/**/*.test.ts'],
      ['<rootDir>/tests/support/jest/setUpRulesProject.ts'],
    ),
    defineNodeProject('functions', ['<rootDir>/tests/functions/**/*.test.ts']),
    defineNativeProject('app', iosPreset, ['<rootDir>/app/**/*.test.{ts,tsx}']),
    defineNativeProject('ios', iosPreset, ['<rootDir>/tests/{acceptance,screens}/**/*.test.tsx']),
    defineNativeProject('android', androidPreset, ['<rootDir>/tests/acceptance/**/*.test.tsx']),
  ],
};
