import {
  type Course,
  courseCollection,
  courseRosterCollection,
  type Enrolment,
} from '@sopan/domain/courses/types';
import { type Cohort, cohortCollection, listPopulatedCohorts } from '@sopan/domain/people/cohorts';
import {
  type Membership,
  membershipCollection,
  type PersonReference,
} from '@sopan/domain/people/types';
import { compact } from 'es-toolkit';
import { getFirestore, type Query, type Transaction } from 'firebase-admin/firestore';

import { getCollection, readDocuments, type Reader, requireDocument } from '../database';

export function queryTermCourses(institutionId: string, termId: string): Query<Course> {
  return getCollection(courseCollection.getPath(institutionId)).where('termId', '==', termId);
}

/** Only students have a programme. The query includes those who were removed. */
export function queryBatchStudents(
  institutionId: string,
  programmeId: string,
  batch: string | null,
): Query<Membership> {
  const memberships = getCollection(membershipCollection.getPath(institutionId));
  return memberships.where('programmeId', '==', programmeId).where('batch', '==', batch);
}

export async function readAll<Data>(query: Query<Data>): Promise<Data[]> {
  return (await query.get()).docs.map((document) => document.data());
}

export async function readCohorts(institutionId: string): Promise<Cohort[]> {
  return listPopulatedCohorts(
    await readAll(getCollection(cohortCollection.getPath(institutionId))),
  );
}

export function isCurrentMember({ status }: Pick<Membership, 'status'>): boolean {
  return status !== 'removed';
}

/** Includes the withdrawn. */
export async function readEnrolments(
  reader: Reader,
  institutionId: string,
  courseId: string,
): Promise<Enrolment[]> {
  const path = courseRosterCollection.getDocumentPath(institutionId, courseId);
  return Object.values((await requireDocument(reader, path, 'course')).enrolmentByStudentId);
}

/** Takes no lock. The enrolments include the withdrawn. */
export async function attachEnrolments(
  institutionId: string,
  courses: Course[],
): Promise<(Course & { enrolments: Enrolment[] })[]> {
  const paths = courses.map(({ id }) => courseRosterCollection.getDocumentPath(institutionId, id));
  const rosters = await readDocuments(getFirestore(), paths);
  return courses.map((course, index) => ({
    ...course,
    enrolments: Object.values(rosters[index]?.enrolmentByStudentId ?? {}),
  }));
}

/** A code is unique among one programme's courses of one term. */
export async function findCourseByCode(
  transaction: Transaction,
  institutionId: string,
  { termId, programmeId, code }: Pick<Course, 'termId' | 'programmeId' | 'code'>,
): Promise<Course | undefined> {
  const query = queryTermCourses(institutionId, termId)
    .where('programmeId', '==', programmeId)
    .where('code', '==', code);
  return (await transaction.get(query.limit(1))).docs[0]?.data();
}

/** Leaves out the ids that are unknown, removed or of another role. */
export async function readCurrentMembers(
  reader: Reader,
  institutionId: string,
  { role, ids }: { role: Membership['role']; ids: string[] },
): Promise<Membership[]> {
  const paths = ids.map((id) => membershipCollection.getDocumentPath(institutionId, id));
  return compact(await readDocuments(reader, paths)).filter(
    (membership) => membership.role === role && isCurrentMember(membership),
  );
}

export async function readCurrentFaculty(
  reader: Reader,
  institutionId: string,
  ids: string[],
): Promise<PersonReference[]> {
  const faculty = await readCurrentMembers(reader, institutionId, { role: 'faculty', ids });
  return faculty.map(({ id, name }) => ({ id, name }));
}

export type ReadBatchStudents = (
  programmeId: string,
  batch: string | null,
) => Promise<Membership[]>;

/** Reads each batch once, however many courses it takes. Includes students who were removed. */
export function createBatchReader(institutionId: string): ReadBatchStudents {
  const studentsByKey = new Map<string, Promise<Membership[]>>();
  return (programmeId, batch) => {
    const key = JSON.stringify([programmeId, batch]);
    const students =
      studentsByKey.get(key) ?? readAll(queryBatchStudents(institutionId, programmeId, batch));
    studentsByKey.set(key, students);
    return students;
  };
}
