import { getEmulatorEnvironment } from '../../../dev/emulators/addresses';

Object.assign(process.env, getEmulatorEnvironment(), {
  // Expo's own fetch is a native module; this keeps Node's.
  EXPO_PUBLIC_USE_RN_FETCH: '1',
});

// A test can block its event loop past the emulator's keep-alive timeout, and would then send its
// next request on a socket that is already closed.
const fetchWithKeepAlive = globalThis.fetch;
globalThis.fetch = (input, init) => {
  const headers = new Headers(init?.headers ?? (input instanceof Request ? input.headers : {}));
  headers.set('Connection', 'close');
  return fetchWithKeepAlive(input, { ...init, headers });
};
