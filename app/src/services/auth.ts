import type {
  RequestCodeInput,
  VerifyCodeInput,
  VerifyCodeResult,
} from '@sopan/domain/signIn/contract';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import { callFunction, OFFLINE_FAILURE, type Outcome } from './callables';
import type { DeviceServices, Unsubscribe } from './deviceServices';
import type { FirebaseClient } from './firebaseClient';

const SIGN_IN_TIMEOUT_MS = 25_000;

export interface SignedInUser {
  id: string;
  email: string;
}

async function callSignInFunction<Result>(
  { firebase, network }: DeviceServices,
  functionName: string,
  input: RequestCodeInput,
): Promise<Outcome<Result>> {
  if (!network.isOnline()) return { isOk: false, failure: OFFLINE_FAILURE };
  return callFunction(firebase.functions, functionName, input, SIGN_IN_TIMEOUT_MS);
}

export function requestCode(
  services: DeviceServices,
  input: RequestCodeInput,
): Promise<Outcome<unknown>> {
  return callSignInFunction(services, 'requestCode', input);
}

export function verifyCode(
  services: DeviceServices,
  input: VerifyCodeInput,
): Promise<Outcome<VerifyCodeResult>> {
  return callSignInFunction(services, 'verifyCode', input);
}

export async function signInWithToken(
  { auth }: FirebaseClient,
  customToken: string,
): Promise<Outcome<null>> {
  try {
    await signInWithCustomToken(auth, customToken);
    return { isOk: true, result: null };
  } catch {
    const message = 'Check your connection and try again.';
    return { isOk: false, failure: { kind: 'unreachable', message } };
  }
}

export function signOutUser({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}

/** Firebase keeps the stored user when its start-up check fails for lack of a network. */
export function subscribeToUser(
  { auth }: FirebaseClient,
  onChange: (user: SignedInUser | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, (user) =>
    onChange(user && { id: user.uid, email: user.email ?? '' }),
  );
}
