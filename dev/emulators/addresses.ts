/** The `demo-` prefix keeps the Firebase tools from contacting a real project. */
export const PROJECT_ID = 'demo-sopan';
/** The functions belong to `PROJECT_ID`, so no trigger changes the fixtures of a rules test. */
export const RULES_PROJECT_ID = `${PROJECT_ID}-rules`;
export const LOOPBACK_HOST = '127.0.0.1';

const MAX_PORT_OFFSET = 20_000;

function readPortOffset(): number {
  const portOffset = Number(process.env.SOPAN_PORT_OFFSET ?? 0);
  if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > MAX_PORT_OFFSET) {
    throw new Error(
      `SOPAN_PORT_OFFSET=${process.env.SOPAN_PORT_OFFSET} is not an integer from 0 to ${MAX_PORT_OFFSET}`,
    );
  }
  return portOffset;
}

/** Added to every port, so that several checkouts can run side by side. Use multiples of 100. */
export const PORT_OFFSET = readPortOffset();

export const PORTS = {
  metro: 8081 + PORT_OFFSET,
  auth: 9400 + PORT_OFFSET,
  firestore: 9401 + PORT_OFFSET,
  firestoreWebsocket: 9402 + PORT_OFFSET,
  functions: 9403 + PORT_OFFSET,
  hub: 9404 + PORT_OFFSET,
  logging: 9405 + PORT_OFFSET,
  eventarc: 9406 + PORT_OFFSET,
  tasks: 9407 + PORT_OFFSET,
  smtp: 9408 + PORT_OFFSET,
  files: 9409 + PORT_OFFSET,
};

export type PortName = keyof typeof PORTS;

/** The variables that point the Admin SDK at the emulators. */
export function getEmulatorEnvironment(): Record<string, string> {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
    // Without it, Google's libraries look for a cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
  };
}
