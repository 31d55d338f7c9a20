import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { programmeCollection } from '@sopan/domain/institution/types';
import { type Notice, noticeCollection, ROLE_AUDIENCE_LABELS } from '@sopan/domain/notices/types';
import type { Role } from '@sopan/domain/people/types';

import { createAccessError } from '../commands/authorizeCaller';
import type { CommandContext } from '../commands/types';
import { requireStaffCourse } from '../courses/courseAccess';
import { createId, getReference, requireDocument } from '../database';
import { startJob } from '../jobs/defineJob';
import { deliverNoticeJob } from './deliverNoticeJob';

type Input = CommandInput<'postNotice'>;

async function resolveAudience(
  context: CommandContext,
  { audienceKind: kind, audienceId }: Input,
): Promise<Pick<Notice, 'audience' | 'audienceLabel'>> {
  const { transaction, institution, actor } = context;
  if (kind !== 'course' && actor.role !== 'admin') {
    throw createAccessError(`audienceKind=${kind} requires role=admin`);
  }
  // The schema requires `audienceId` for every other kind.
  if (kind === 'institution' || audienceId === null) {
    return { audience: { kind: 'institution' }, audienceLabel: 'Everyone' };
  }
  if (kind === 'role') {
    const role = audienceId as Role;
    return { audience: { kind, role }, audienceLabel: ROLE_AUDIENCE_LABELS[role] };
  }
  if (kind === 'programme') {
    const path = programmeCollection.getDocumentPath(institution.id, audienceId);
    const programme = await requireDocument(transaction, path, 'programme');
    return { audience: { kind, programmeId: programme.id }, audienceLabel: programme.name };
  }
  const { id, code, title } = await requireStaffCourse(context, audienceId);
  return { audience: { kind, courseId: id }, audienceLabel: `${code} ${title}` };
}

export async function postNotice(
  context: CommandContext,
  input: Input,
): Promise<{ noticeId: string }> {
  const { transaction, institution, actor, now } = context;
  const audienceFields = await resolveAudience(context, input);
  const noticeId = createId();
  const { jobId } = startJob(context, deliverNoticeJob, { noticeId });
  transaction.create(getReference(noticeCollection.getDocumentPath(institution.id, noticeId)), {
    ...audienceFields,
    id: noticeId,
    title: input.title,
    body: input.body,
    requiresAcknowledgement: input.requiresAcknowledgement,
    author: { id: actor.id, name: actor.name },
    deliveryJobId: jobId,
    createdAt: now,
  });
  return { noticeId };
}
