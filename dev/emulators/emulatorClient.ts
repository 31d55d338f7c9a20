import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@sopan/domain/region';
import { createFirebaseClient, type FirebaseClient } from '@sopan/app/src/services/firebaseClient';

export interface EmulatorClientOptions {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
  persistence: Persistence;
  appName?: string;
}

export function createEmulatorClient(options: EmulatorClientOptions): FirebaseClient {
  const { host, authPort, firestorePort, functionsPort, persistence, appName } = options;
  const client = createFirebaseClient({
    options: { projectId: 'demo-sopan', apiKey: 'demo-api-key' },
    functionsRegion: FUNCTIONS_REGION,
    persistence,
    appName,
  });
  connectAuthEmulator(client.auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, firestorePort);
  connectFunctionsEmulator(client.functions, host, functionsPort);
  return client;
}
