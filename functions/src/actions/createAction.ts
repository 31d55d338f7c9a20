import type { FindingSource } from '@sopan/domain/actions/commands';
import { canActOnRecommendation, canViewAction } from '@sopan/domain/actions/permissions';
import { type Action, actionCollection } from '@sopan/domain/actions/types';
import type { CommandInput, CommandResult } from '@sopan/domain/commands/commandTable';
import { RefusalError } from '@sopan/domain/errors';
import { findCurrentTerm } from '@sopan/domain/institution/terms';
import { termCollection } from '@sopan/domain/institution/types';
import { listFindings } from '@sopan/domain/recommendations/openFindings';
import {
  type Finding,
  type Recommendation,
  recommendationCollection,
} from '@sopan/domain/recommendations/types';
import { FieldPath } from 'firebase-admin/firestore';

import { createAccessError } from '../commands/authorizeCaller';
import type { CommandContext } from '../commands/types';
import { createId, getCollection, getReference, readDocument, requireDocument } from '../database';
import { getDigest } from '../hashing';
import { assertDueDateAhead, requireOwner, requireOwnSubject } from './actionAccess';
import { readSubjectFigure } from './readSubjectFigure';
import { getViewerIds, writeAction } from './writeAction';

type Input = CommandInput<'createAction'>;

async function requireFinding(
  { transaction, institution, actor }: CommandContext,
  { recommendationId, findingId }: FindingSource,
): Promise<{ recommendation: Recommendation; finding: Finding }> {
  const path = recommendationCollection.getDocumentPath(institution.id, recommendationId);
  const recommendation = await requireDocument(transaction, path, 'recommendation');
  if (!canActOnRecommendation(actor, recommendation)) {
    throw createAccessError(
      `recommendationId=${recommendationId} is not for membershipId=${actor.id}`,
    );
  }
  const finding = listFindings(recommendation).find(({ id }) => id === findingId);
  if (!finding) {
    throw new RefusalError('failed-precondition', `findingId=${findingId} has ended`, {
      userMessage: 'This recommendation no longer applies: its figures have changed.',
    });
  }
  return { recommendation, finding };
}

async function readCurrentTermId({ institution, today }: CommandContext): Promise<string | null> {
  const { docs } = await getCollection(termCollection.getPath(institution.id)).get();
  return (
    findCurrentTerm(
      docs.map((document) => document.data()),
      today,
    )?.id ?? null
  );
}

async function openAction(
  context: CommandContext,
  { title, description, dueDate, ownerId }: Input,
  origin: Pick<Action, 'id' | 'subject' | 'sourceRuleCode'>,
): Promise<void> {
  const { institution, actor, now } = context;
  assertDueDateAhead(context, dueDate);
  const subject = await requireOwnSubject(context, origin.subject);
  const people = {
    owner: await requireOwner(context, subject, ownerId),
    createdBy: { id: actor.id, name: actor.name },
  };
  const action: Action = {
    ...origin,
    ...people,
    title,
    description,
    dueDate,
    status: 'open',
    subjectLabel: subject.label,
    termId: subject.termId ?? (await readCurrentTermId(context)),
    programmeId: subject.programmeId,
    openingFigure: await readSubjectFigure(institution, origin.subject),
    viewerMembershipIds: getViewerIds(people, subject.viewerIds),
    commentCount: 0,
    createdAt: now,
    closedAt: null,
  };
  writeAction(context, { previous: null, next: action }, 'A new action was opened');
}

/** The id follows from the finding, so a student and their mentor cannot open one each. */
async function openFindingAction(
  context: CommandContext,
  input: Input,
  source: FindingSource,
): Promise<CommandResult<'createAction'>> {
  const { transaction, institution, actor } = context;
  const { recommendation, finding } = await requireFinding(context, source);
  const id = getDigest([recommendation.termId, finding.id]);
  const existingAction = await readDocument(
    transaction,
    actionCollection.getDocumentPath(institution.id, id),
  );
  if (existingAction && !canViewAction(actor, existingAction)) {
    throw new RefusalError('failed-precondition', `findingId=${finding.id} has actionId=${id}`, {
      userMessage: `${existingAction.owner.name} already has an action for this.`,
    });
  }
  if (!existingAction) {
    await openAction(context, input, {
      id,
      subject: finding.subject,
      sourceRuleCode: recommendation.ruleCode,
    });
  }
  transaction.update(
    getReference(recommendationCollection.getDocumentPath(institution.id, recommendation.id)),
    new FieldPath('actionIdByFindingId', finding.id),
    id,
  );
  return { actionId: id, isNew: !existingAction };
}

export async function createAction(
  context: CommandContext,
  input: Input,
): Promise<CommandResult<'createAction'>> {
  if (input.source) return openFindingAction(context, input, input.source);
  const id = createId();
  await openAction(context, input, { id, subject: input.subject, sourceRuleCode: null });
  return { actionId: id, isNew: true };
}
