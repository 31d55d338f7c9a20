const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');
const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

/** Adds the `node` export condition, because only Firebase's Node builds can open sockets here. */
module.exports = (request, options) =>
  resolveWorkletsModule(request, {
    ...options,
    conditions: [...(options.conditions ?? []), 'node'],
    defaultResolver: (innerRequest, innerOptions) =>
      resolveReactNativeModule(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
