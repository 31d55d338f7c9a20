import { callFunction, type Outcome } from './callables';
import type { FirebaseClient } from './firebaseClient';

const DELETE_TIMEOUT_MS = 60_000;

export function deleteAccount({ functions }: FirebaseClient): Promise<Outcome<null>> {
  return callFunction(functions, 'deleteAccount', {}, DELETE_TIMEOUT_MS);
}
