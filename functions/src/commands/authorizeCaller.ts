import type { CommandDefinition } from '@sopan/domain/commands/defineCommand';
import { RefusalError } from '@sopan/domain/errors';
import { institutionCollection } from '@sopan/domain/institution/types';
import { accessGrantCollection, membershipCollection, type Role } from '@sopan/domain/people/types';
import { getFirestore } from 'firebase-admin/firestore';

import { readDocument, requireDocument } from '../database';
import type { CommandContext } from './types';

export function createAccessError(message: string): RefusalError {
  return new RefusalError('permission-denied', message, {
    userMessage: "You don't have access to do this.",
  });
}

export async function authorizeCaller(
  definition: CommandDefinition,
  { userId, institutionId, role }: { userId: string; institutionId: string; role: Role },
): Promise<Pick<CommandContext, 'institution' | 'actor' | 'grant'>> {
  if (!definition.roles.includes(role)) {
    throw createAccessError(`role=${role} is not in roles=${definition.roles.join(',')}`);
  }
  const database = getFirestore();
  const [grant, institution] = await Promise.all([
    readDocument(database, accessGrantCollection.getDocumentPath(institutionId, userId)),
    readDocument(database, institutionCollection.getDocumentPath(institutionId)),
  ]);
  const membershipId = grant?.membershipIdByRole[role];
  if (!grant || !institution || !membershipId) {
    throw createAccessError(`caller has no role=${role} in institutionId=${institutionId}`);
  }
  if (definition.moduleName && !institution.enabledModules.includes(definition.moduleName)) {
    throw new RefusalError('failed-precondition', `module=${definition.moduleName} is disabled`, {
      userMessage: 'Your college has switched this feature off.',
    });
  }
  const actorPath = membershipCollection.getDocumentPath(institutionId, membershipId);
  return { institution, grant, actor: await requireDocument(database, actorPath, 'member') };
}
