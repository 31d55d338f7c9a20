import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { type Firestore, setLogLevel } from 'firebase/firestore';

import { ROOT_DIRECTORY } from '../../dev/directories';

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

let environment: RulesTestEnvironment;
const databaseByUserId = new Map<string | undefined, Firestore>();

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: process.env.SOPAN_PROJECT_ID,
    firestore: { rules: readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8') },
  });
});

afterAll(() => environment.cleanup());

/** A client that the rules apply to, for the modular `firebase/firestore` API. Null is signed out. */
export function getDatabaseAs(user: { userId: string } | null): Firestore {
  const database =
    databaseByUserId.get(user?.userId) ??
    ((user
      ? environment.authenticatedContext(user.userId)
      : environment.unauthenticatedContext()
    ).firestore() as unknown as Firestore);
  databaseByUserId.set(user?.userId, database);
  return database;
}
