import { getEmulatorEnvironment } from '../../../dev/emulators/addresses';

Object.assign(process.env, getEmulatorEnvironment(), {
  // Expo's own fetch is a native module; this keeps Node's.
  EXPO_PUBLIC_USE_RN_FETCH: '1',
});
