import { randomInt } from 'node:crypto';

import { RefusalError } from '@sopan/domain/errors';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  requestCodeSchema,
} from '@sopan/domain/signIn/contract';
import { Timestamp } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

import { validateInput } from '../callable';
import { getReference } from '../database';
import type { Dependencies } from '../dependencies';
import { countCodeRequest } from './requestLimits';
import { getSignInCodePath, hashSignInCode } from './signInCodes';

/** Never looks the e-mail up, so that known and unknown addresses get the same answer. */
export async function requestCode(
  dependencies: Dependencies,
  payload: unknown,
  ipAddress: string,
): Promise<null> {
  const { email } = validateInput(requestCodeSchema, payload);
  await countCodeRequest(dependencies, { email, ipAddress });

  const hashKey = dependencies.getHashKey();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await getReference(getSignInCodePath(hashKey, email)).set({
    codeHash: hashSignInCode(hashKey, email, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(dependencies.getNow() + CODE_LIFETIME_MINUTES * 60_000),
  });

  try {
    await dependencies.mailer.sendMail({
      to: email,
      subject: `${code} is your Sopan sign-in code`,
      text: `Your Sopan sign-in code is ${code}. It works for ${CODE_LIFETIME_MINUTES} minutes.\n\nIf you did not ask for it, you can ignore this e-mail.`,
    });
  } catch (error) {
    logger.error('sendMail failed for a sign-in code', error);
    throw new RefusalError('unavailable', 'sendMail failed', {
      userMessage: "We couldn't send the e-mail. Check the address and try again.",
    });
  }
  return null;
}
