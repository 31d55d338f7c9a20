import { timingSafeEqual } from 'node:crypto';

import { RefusalError } from '@sopan/domain/errors';
import {
  MAX_CODE_ATTEMPT_COUNT,
  type VerifyCodeInput,
  type VerifyCodeResult,
  verifyCodeSchema,
} from '@sopan/domain/signIn/contract';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { validateInput } from '../callable';
import { getReference, readDocument } from '../database';
import type { Dependencies } from '../dependencies';
import { activateUser } from './activateUser';
import { getSignInCodePath, hashSignInCode } from './signInCodes';

const REFUSAL_MESSAGES = {
  wrong: "That code isn't right. Check the e-mail and try again.",
  expired: 'That code has expired. Send a new one.',
  exhausted: 'Too many wrong tries. Send a new code.',
};

type AttemptOutcome = 'accepted' | keyof typeof REFUSAL_MESSAGES;

/** Returns the outcome and does not throw it, because a throw would roll the count back. */
function recordAttempt(
  { getNow, getHashKey }: Dependencies,
  { email, code }: VerifyCodeInput,
): Promise<AttemptOutcome> {
  const path = getSignInCodePath(getHashKey(), email);
  const codeHash = hashSignInCode(getHashKey(), email, code);
  return getFirestore().runTransaction(async (transaction) => {
    const storedCode = await readDocument(transaction, path);
    if (!storedCode || storedCode.expiresAt.toMillis() <= getNow()) return 'expired';
    if (storedCode.attemptCount >= MAX_CODE_ATTEMPT_COUNT) return 'exhausted';
    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash))) {
      transaction.delete(getReference(path));
      return 'accepted';
    }
    const attemptCount = storedCode.attemptCount + 1;
    transaction.update(getReference(path), { attemptCount });
    return attemptCount < MAX_CODE_ATTEMPT_COUNT ? 'wrong' : 'exhausted';
  });
}

export async function verifyCode(
  dependencies: Dependencies,
  payload: unknown,
): Promise<VerifyCodeResult> {
  const input = validateInput(verifyCodeSchema, payload);
  const outcome = await recordAttempt(dependencies, input);
  if (outcome !== 'accepted') {
    throw new RefusalError('invalid-argument', `code was refused with outcome=${outcome}`, {
      userMessage: REFUSAL_MESSAGES[outcome],
      fieldName: 'code',
    });
  }
  const userId = await activateUser(input.email);
  return { customToken: await getAuth().createCustomToken(userId) };
}
