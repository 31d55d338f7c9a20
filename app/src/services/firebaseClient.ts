import { type FirebaseApp, type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface FirebaseClientOptions {
  options: FirebaseOptions;
  functionsRegion: string;
  persistence: Persistence;
  /** Must differ between clients that share a process. */
  appName?: string;
}

export function createFirebaseClient({
  options,
  functionsRegion,
  persistence,
  appName,
}: FirebaseClientOptions): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
}
