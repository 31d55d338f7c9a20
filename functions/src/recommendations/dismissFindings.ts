import { isRecommendationTarget } from '@sopan/domain/actions/permissions';
import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { listFindings } from '@sopan/domain/recommendations/openFindings';
import { recommendationCollection } from '@sopan/domain/recommendations/types';
import { intersection, union } from 'es-toolkit';

import { createAccessError } from '../commands/authorizeCaller';
import type { CommandContext } from '../commands/types';
import { getReference, requireDocument } from '../database';

/** Takes the findings that the user saw, so that one which arrived meanwhile stays visible. */
export async function dismissFindings(
  { transaction, institution, actor }: CommandContext,
  { recommendationId, findingIds }: CommandInput<'dismissFindings'>,
): Promise<null> {
  const path = recommendationCollection.getDocumentPath(institution.id, recommendationId);
  const recommendation = await requireDocument(transaction, path, 'recommendation');
  if (!isRecommendationTarget(actor, recommendation)) {
    throw createAccessError(
      `recommendationId=${recommendationId} is not for membershipId=${actor.id}`,
    );
  }
  const currentIds = listFindings(recommendation).map(({ id }) => id);
  const dismissedIds = union(recommendation.dismissedFindingIds ?? [], findingIds);
  transaction.update(getReference(path), {
    dismissedFindingIds: intersection(dismissedIds, currentIds),
  });
  return null;
}
