import { compact, isEqual, uniq } from 'es-toolkit';

import type { Membership, PersonReference } from './types';

/** These lists are copied into the access grant that every rule reads. */
export const MAX_MENTEE_COUNT = 500;
export const MAX_CHILDREN_PER_PARENT = 10;
export const MAX_PARENTS_PER_STUDENT = 4;

export interface MembershipEdit {
  /** Null for a new membership. */
  previous: Membership | null;
  next: Membership;
}

export function toPersonReference({ id, name }: PersonReference): PersonReference {
  return { id, name };
}

function changesMentorReference({ previous, next }: MembershipEdit): boolean {
  return next.status === 'removed' || previous?.name !== next.name;
}

/** The other memberships that `applyEdits` may have to change for `edit`. */
export function getLinkedIds(edit: MembershipEdit): string[] {
  const linkedIds = compact([edit.previous, edit.next]).flatMap((version) => [
    version.mentor?.id,
    ...version.parentIds,
    ...(changesMentorReference(edit) ? version.menteeIds : []),
  ]);
  return uniq(compact(linkedIds));
}

function linkParentToStudent(parent: Membership, student: Membership): Membership {
  const isLinked = student.status !== 'removed' && student.parentIds.includes(parent.id);
  const child = toPersonReference(student);
  const otherChildren = parent.linkedStudents.filter(({ id }) => id !== child.id);
  if (!isLinked) return { ...parent, linkedStudents: otherChildren };
  if (otherChildren.length === parent.linkedStudents.length) {
    return { ...parent, linkedStudents: [...otherChildren, child] };
  }
  const linkedStudents = parent.linkedStudents.map((item) => (item.id === child.id ? child : item));
  return { ...parent, linkedStudents };
}

function linkMentorToStudent(mentor: Membership, student: Membership): Membership {
  const menteeIds =
    student.mentor?.id === mentor.id
      ? uniq([...mentor.menteeIds, student.id])
      : mentor.menteeIds.filter((id) => id !== student.id);
  return { ...mentor, menteeIds };
}

function linkStudentToMentor(student: Membership, mentor: Membership): Membership {
  if (student.mentor?.id !== mentor.id) return student;
  return { ...student, mentor: mentor.status === 'removed' ? null : toPersonReference(mentor) };
}

const LINKERS_BY_ROLE = {
  parent: linkParentToStudent,
  faculty: linkMentorToStudent,
  student: linkStudentToMentor,
};

/**
 * A student's `mentor` and `parentIds` are the source of a link; this updates the other side.
 * `linkedMemberships` are those of `getLinkedIds`. Returns every membership that changed.
 */
export function applyEdits(edits: MembershipEdit[], linkedMemberships: Membership[]): Membership[] {
  const storedById = new Map(
    [...linkedMemberships, ...compact(edits.map(({ previous }) => previous))].map((item) => [
      item.id,
      item,
    ]),
  );
  const nextById = new Map(
    [...linkedMemberships, ...edits.map(({ next }) => next)].map((item) => [item.id, item]),
  );
  for (const edit of edits) {
    for (const linkedId of getLinkedIds(edit)) {
      const linked = nextById.get(linkedId);
      if (!linked || linked.role === 'admin') continue;
      nextById.set(linkedId, LINKERS_BY_ROLE[linked.role](linked, edit.next));
    }
  }
  return [...nextById.values()].filter((item) => !isEqual(item, storedById.get(item.id)));
}

/** The user's message for the first link limit that `membership` exceeds. */
export function findLinkLimitMessage(membership: Membership): string | null {
  const { name, menteeIds, linkedStudents, parentIds } = membership;
  if (menteeIds.length > MAX_MENTEE_COUNT) {
    return `${name} can mentor at most ${MAX_MENTEE_COUNT} students.`;
  }
  if (linkedStudents.length > MAX_CHILDREN_PER_PARENT) {
    return `${name} can be linked to at most ${MAX_CHILDREN_PER_PARENT} students.`;
  }
  if (parentIds.length > MAX_PARENTS_PER_STUDENT) {
    return `${name} can have at most ${MAX_PARENTS_PER_STUDENT} linked parents.`;
  }
  return null;
}
