import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { formatPerson } from '@sopan/domain/people/memberships';
import { membershipCollection } from '@sopan/domain/people/types';

import { requireCurrentMember } from '../access/queryMemberships';
import { saveMembershipEdits } from '../access/saveMembershipEdits';
import type { CommandContext } from '../commands/types';
import { requireDocument } from '../database';

export async function linkParent(
  { transaction, institution, recordAudit }: CommandContext,
  { studentId, parentId }: CommandInput<'linkParent'>,
): Promise<null> {
  const [student, parent] = await Promise.all([
    requireCurrentMember(transaction, institution.id, { membershipId: studentId, role: 'student' }),
    requireCurrentMember(transaction, institution.id, { membershipId: parentId, role: 'parent' }),
  ]);
  if (student.parentIds.includes(parentId)) return null;
  await saveMembershipEdits(transaction, institution.id, [
    { previous: student, next: { ...student, parentIds: [...student.parentIds, parentId] } },
  ]);
  recordAudit('people', `Linked ${parent.name} as a parent of ${formatPerson(student)}.`);
  return null;
}

/** Also accepts a removed student or parent, whose link would otherwise return with a restore. */
export async function unlinkParent(
  { transaction, institution, recordAudit }: CommandContext,
  { studentId, parentId }: CommandInput<'unlinkParent'>,
): Promise<null> {
  const studentPath = membershipCollection.getDocumentPath(institution.id, studentId);
  const parentPath = membershipCollection.getDocumentPath(institution.id, parentId);
  const student = await requireDocument(transaction, studentPath, 'student');
  const parent = await requireDocument(transaction, parentPath, 'parent');
  if (!student.parentIds.includes(parentId)) return null;
  const parentIds = student.parentIds.filter((id) => id !== parentId);
  await saveMembershipEdits(transaction, institution.id, [
    { previous: student, next: { ...student, parentIds } },
  ]);
  recordAudit('people', `Unlinked ${parent.name} from ${formatPerson(student)}.`);
  return null;
}
