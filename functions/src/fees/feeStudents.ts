import { createNotFoundError, RefusalError } from '@sopan/domain/errors';
import type { FeeStudent, Justification } from '@sopan/domain/fees/types';
import { type Membership, membershipCollection } from '@sopan/domain/people/types';
import { pick } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';

import type { CommandContext } from '../commands/types';
import { getCollection, readDocument } from '../database';

const BILLING_FIELDS = ['id', 'name', 'rollNumber', 'programmeId', 'status'] as const;

export type BillableStudent = Pick<Membership, (typeof BILLING_FIELDS)[number]>;

export function toFeeStudent({ id, name, rollNumber }: BillableStudent): FeeStudent {
  return { studentId: id, studentName: name, rollNumber: rollNumber ?? '' };
}

/** For the audit log: "Aditi Rao (CS001)". */
export function describeStudent({ studentName, rollNumber }: FeeStudent): string {
  return `${studentName} (${rollNumber})`;
}

/** The students who are not removed, with only the fields that a due copies. */
export function queryBillableStudents(institutionId: string): Query<BillableStudent> {
  return getCollection(membershipCollection.getPath(institutionId))
    .where('role', '==', 'student')
    .where('status', 'in', ['invited', 'active'])
    .select(...BILLING_FIELDS) as Query<BillableStudent>;
}

/** Includes a removed student, who may still owe arrears. */
export async function requireStudent(
  { transaction, institution }: CommandContext,
  studentId: string,
): Promise<Membership> {
  const path = membershipCollection.getDocumentPath(institution.id, studentId);
  const student = await readDocument(transaction, path);
  if (student?.role !== 'student') throw createNotFoundError('student', `studentId=${studentId}`);
  return student;
}

export function assertFeeAccess({ actor }: CommandContext, studentId: string): void {
  const isAllowed =
    actor.role === 'admin' ||
    actor.id === studentId ||
    actor.linkedStudents.some(({ id }) => id === studentId);
  if (isAllowed) return;
  throw new RefusalError(
    'permission-denied',
    `membershipId=${actor.id} is not linked to studentId=${studentId}`,
    { userMessage: "You don't have access to this student's fees." },
  );
}

export function buildJustification({ actor, now }: CommandContext, reason: string): Justification {
  return { reason, author: pick(actor, ['id', 'name']), createdAt: now };
}
