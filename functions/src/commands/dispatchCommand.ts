import { auditEntryCollection } from '@sopan/domain/audit/types';
import { type CommandName, commandTable } from '@sopan/domain/commands/commandTable';
import type { CommandDefinition } from '@sopan/domain/commands/defineCommand';
import { getCalendarDate } from '@sopan/domain/dates';
import { RefusalError } from '@sopan/domain/errors';
import { ROLES } from '@sopan/domain/people/types';
import { idSchema } from '@sopan/domain/schemas';
import { getFirestore } from 'firebase-admin/firestore';
import * as yup from 'yup';

import { validateInput } from '../callable';
import { createId, getReference } from '../database';
import type { Dependencies } from '../dependencies';
import { commandHandlers } from '../features';
import { getDigest } from '../hashing';
import { authorizeCaller } from './authorizeCaller';
import { refuseStorageFailures } from './refuseStorageFailures';
import { runInQueue } from './runInQueue';
import { runOnce } from './storedResults';
import type { CommandContext } from './types';

/** Commands that share a counter, such as payments, queue behind each other by retrying. */
const MAX_TRANSACTION_ATTEMPT_COUNT = 15;

type UntypedHandler = (context: CommandContext, input: unknown) => Promise<unknown>;

const requestSchema = yup.object({
  commandName: yup
    .string()
    .required()
    .oneOf(Object.keys(commandTable) as CommandName[], 'Update the app and try again.'),
  institutionId: idSchema,
  role: yup.string().required().oneOf(ROLES),
  requestId: idSchema,
  input: yup.mixed(),
});

/** Authenticates, authorizes and validates a `CommandRequest`, then runs it in one transaction. */
export async function dispatchCommand(
  dependencies: Dependencies,
  userId: string | undefined,
  payload: unknown,
): Promise<unknown> {
  if (userId === undefined) {
    throw new RefusalError('unauthenticated', 'request.auth is missing', {
      userMessage: 'Sign in again to continue.',
    });
  }
  const request = validateInput(requestSchema, payload);
  const { commandName, institutionId, role, requestId } = request;
  const definition: CommandDefinition = commandTable[commandName];
  const caller = await authorizeCaller(definition, { userId, institutionId, role });
  const input: unknown = validateInput(definition.schema, request.input);
  const handleCommand = commandHandlers[commandName] as UntypedHandler;

  const runTransaction = (): Promise<unknown> =>
    getFirestore().runTransaction(
      (transaction) => {
        const now = dependencies.getNow();
        const context: CommandContext = {
          ...caller,
          dependencies: {
            ...dependencies,
            fileStore: refuseStorageFailures(dependencies.fileStore),
          },
          transaction,
          userId,
          now,
          today: getCalendarDate(now, caller.institution.timeZone),
          recordAudit: (category, summary) => {
            const id = createId();
            const actor = { id: caller.actor.id, name: caller.actor.name };
            const path = auditEntryCollection.getDocumentPath(institutionId, id);
            const entry = { id, category, summary, commandName, actor, createdAt: now };
            transaction.create(getReference(path), entry);
          },
        };
        if (definition.storesResult === false) return handleCommand(context, input);
        const requestDigest = getDigest([commandName, input]);
        return runOnce(context, { requestId, requestDigest }, () => handleCommand(context, input));
      },
      { maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT },
    );
  const { queueName } = definition;
  return queueName ? runInQueue(`${institutionId}/${queueName}`, runTransaction) : runTransaction();
}
