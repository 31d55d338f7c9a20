import { type Course, courseCollection } from '@sopan/domain/courses/types';
import { termCollection } from '@sopan/domain/institution/types';
import { formatPerson, markRemoved } from '@sopan/domain/people/memberships';
import { type Membership, membershipCollection, ROLE_LABELS } from '@sopan/domain/people/types';
import { formatCount, formatList } from '@sopan/domain/text';
import { isCourseOpen } from '@sopan/domain/institution/terms';
import { compact, partition, uniq } from 'es-toolkit';

import { createLastAdminError, isLastAdmin } from '../access/queryMemberships';
import { saveMembershipEdits } from '../access/saveMembershipEdits';
import type { CommandContext } from '../commands/types';
import { getCollection, readDocuments, requireDocument } from '../database';

interface MembershipInput {
  membershipId: string;
}

function readPerson(context: CommandContext, membershipId: string): Promise<Membership> {
  const path = membershipCollection.getDocumentPath(context.institution.id, membershipId);
  return requireDocument(context.transaction, path, 'person');
}

async function readRemovablePerson(
  context: CommandContext,
  membershipId: string,
): Promise<Membership> {
  const person = await readPerson(context, membershipId);
  if (await isLastAdmin(context.transaction, person)) {
    throw createLastAdminError(person, "The last admin can't be removed.");
  }
  return person;
}

async function readOpenCourses(
  { transaction, institution }: CommandContext,
  facultyId: string,
): Promise<Course[]> {
  const { docs } = await transaction.get(
    getCollection(courseCollection.getPath(institution.id)).where(
      'facultyIds',
      'array-contains',
      facultyId,
    ),
  );
  const courses = docs.map((document) => document.data());
  const termPaths = uniq(courses.map(({ termId }) => termId)).map((termId) =>
    termCollection.getDocumentPath(institution.id, termId),
  );
  const terms = compact(await readDocuments(transaction, termPaths));
  return courses.filter(({ id, termId }) =>
    terms.some((term) => term.id === termId && isCourseOpen(term, id)),
  );
}

async function describeFacultyRemoval(
  context: CommandContext,
  { id, role, menteeIds }: Membership,
): Promise<string[]> {
  if (role !== 'faculty') return [];
  const [soleCourses, sharedCourses] = partition(
    await readOpenCourses(context, id),
    ({ facultyIds }) => facultyIds.length === 1,
  );
  const formatCourses = (courses: Course[]): string =>
    formatList(
      courses.map(({ code, title }) => `${code} ${title}`),
      10,
    );
  return compact([
    soleCourses.length > 0 && `${formatCourses(soleCourses)} will have no faculty.`,
    sharedCourses.length > 0 && `${formatCourses(sharedCourses)} will go on with other faculty.`,
    menteeIds.length > 0 && `${formatCount(menteeIds.length, 'student')} will have no mentor.`,
  ]);
}

export async function previewRemoval(
  context: CommandContext,
  { membershipId }: MembershipInput,
): Promise<{ consequences: string[] }> {
  const person = await readRemovablePerson(context, membershipId);
  const isStaff = person.role === 'admin' || person.role === 'faculty';
  return {
    consequences: compact([
      person.id === context.actor.id ? 'You lose access at once.' : 'They lose access at once.',
      person.role === 'student' &&
        'They leave their current courses. Their marks, attendance and fees are kept.',
      person.parentIds.length > 0 && 'Their parents stop seeing their records.',
      ...(await describeFacultyRemoval(context, person)),
      isStaff && 'Leave requests waiting for them go to another approver.',
    ]),
  };
}

export async function removePerson(
  context: CommandContext,
  { membershipId }: MembershipInput,
): Promise<null> {
  const previous = await readRemovablePerson(context, membershipId);
  if (previous.status === 'removed') return null;
  const consequences = await describeFacultyRemoval(context, previous);
  await saveMembershipEdits(context.transaction, context.institution.id, [
    { previous, next: markRemoved(previous) },
  ]);
  const summary = `Removed ${formatPerson(previous)} as ${ROLE_LABELS[previous.role].toLowerCase()}.`;
  context.recordAudit('people', [summary, ...consequences].join(' '));
  return null;
}

export async function restorePerson(
  context: CommandContext,
  { membershipId }: MembershipInput,
): Promise<null> {
  const previous = await readPerson(context, membershipId);
  if (previous.status !== 'removed') return null;
  await saveMembershipEdits(context.transaction, context.institution.id, [
    { previous, next: { ...previous, status: 'invited' } },
  ]);
  const roleText = ROLE_LABELS[previous.role].toLowerCase();
  context.recordAudit('people', `Restored ${formatPerson(previous)} as ${roleText}.`);
  return null;
}
