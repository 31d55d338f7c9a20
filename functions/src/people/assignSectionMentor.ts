import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { createNotFoundError } from '@sopan/domain/errors';
import { formatCohort } from '@sopan/domain/people/cohorts';
import { MAX_MENTEE_COUNT, toPersonReference } from '@sopan/domain/people/links';
import { formatCount } from '@sopan/domain/text';

import { getMemberships, requireCurrentMember } from '../access/queryMemberships';
import { saveMembershipEdits } from '../access/saveMembershipEdits';
import type { CommandContext } from '../commands/types';

export async function assignSectionMentor(
  { transaction, institution, recordAudit }: CommandContext,
  { programmeId, batch, section, mentorId }: CommandInput<'assignSectionMentor'>,
): Promise<{ studentCount: number }> {
  const mentor = toPersonReference(
    await requireCurrentMember(transaction, institution.id, {
      membershipId: mentorId,
      role: 'faculty',
    }),
  );
  const { docs } = await transaction.get(
    getMemberships(institution.id)
      .where('role', '==', 'student')
      .where('status', 'in', ['invited', 'active'])
      .where('programmeId', '==', programmeId)
      .where('batch', '==', batch)
      .where('section', '==', section)
      // One more than a mentor may have, so that a larger section is refused and not truncated.
      .limit(MAX_MENTEE_COUNT + 1),
  );
  if (docs.length === 0) {
    throw createNotFoundError(
      'section',
      `programmeId=${programmeId} batch=${batch} section=${section}`,
    );
  }
  const edits = docs.map((document) => ({
    previous: document.data(),
    next: { ...document.data(), mentor },
  }));
  await saveMembershipEdits(transaction, institution.id, edits);
  const students = `${formatCount(docs.length, 'student')} (${formatCohort({ batch, section })})`;
  recordAudit('people', `Made ${mentor.name} the mentor of ${students}.`);
  return { studentCount: docs.length };
}
