import { applyMembershipChanges } from '@sopan/domain/courses/membershipChanges';
import { courseCollection, courseRosterCollection } from '@sopan/domain/courses/types';
import { type Institution, termCollection } from '@sopan/domain/institution/types';
import { type Membership, membershipCollection } from '@sopan/domain/people/types';
import { chunk, compact, isEqual, uniq, xor } from 'es-toolkit';
import { getFirestore, type Query } from 'firebase-admin/firestore';

import { getCollection, readDocument, readDocuments } from '../database';
import type { Dependencies } from '../dependencies';
import { MAX_IN_FILTER_SIZE } from '../firestoreLimits';
import { readOpenTermIds } from '../institution/institutionDocuments';
import { writeCourseWithRoster } from './courseDocuments';
import { queryTermCourses, readEnrolments } from './courseReads';
import { courseSuspensionsCollection, readSuspendedIds, writeSuspendedIds } from './suspensions';

const TYPICAL_COURSES_PER_MEMBER = 6;
const CONCURRENT_COURSE_COUNT = 10;

async function findIdsListingAny(
  query: Query,
  fieldName: string,
  ids: string[],
): Promise<string[]> {
  if (ids.length > MAX_IN_FILTER_SIZE) {
    const documentCount = (await query.count().get()).data().count;
    // Past this size, one pass over every document costs fewer reads than the filtered queries.
    if (ids.length * TYPICAL_COURSES_PER_MEMBER >= documentCount) {
      const idSet = new Set(ids);
      const { docs } = await query.select(fieldName).get();
      return docs
        .filter((document) => document.get(fieldName).some((id: string) => idSet.has(id)))
        .map(({ id }) => id);
    }
  }
  const foundIds: string[] = [];
  for (const values of chunk(ids, MAX_IN_FILTER_SIZE)) {
    const { docs } = await query.where(fieldName, 'array-contains-any', values).select().get();
    foundIds.push(...docs.map(({ id }) => id));
  }
  return foundIds;
}

async function findCourseIds(institutionId: string, memberships: Membership[]): Promise<string[]> {
  const getIds = (role: Membership['role']): string[] =>
    memberships.filter((membership) => membership.role === role).map(({ id }) => id);
  const rosters = getCollection(courseRosterCollection.getPath(institutionId));
  const suspensions = getCollection(courseSuspensionsCollection.getPath(institutionId));
  const openTermIds = await readOpenTermIds(institutionId);
  const idLists = await Promise.all([
    findIdsListingAny(suspensions, 'membershipIds', getIds('faculty')),
    ...openTermIds.flatMap((termId) => [
      findIdsListingAny(rosters.where('termId', '==', termId), 'studentIds', getIds('student')),
      findIdsListingAny(queryTermCourses(institutionId, termId), 'facultyIds', getIds('faculty')),
    ]),
  ]);
  return uniq(idLists.flat());
}

/** Reads the memberships again in the transaction, so that reordered triggers leave the newest. */
function updateCourse(
  institutionId: string,
  courseId: string,
  changedIds: Set<string>,
): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const course = await readDocument(
      transaction,
      courseCollection.getDocumentPath(institutionId, courseId),
    );
    if (!course) return;
    const [term, enrolments, suspendedIds] = await Promise.all([
      readDocument(transaction, termCollection.getDocumentPath(institutionId, course.termId)),
      readEnrolments(transaction, institutionId, courseId),
      readSuspendedIds(transaction, institutionId, courseId),
    ]);
    if (term?.status !== 'open') return;
    const studentIds = enrolments.map(({ studentId }) => studentId);
    const paths = uniq([...course.facultyIds, ...studentIds, ...suspendedIds])
      .filter((id) => changedIds.has(id))
      .map((id) => membershipCollection.getDocumentPath(institutionId, id));
    const memberships = compact(await readDocuments(transaction, paths));
    const next = applyMembershipChanges(
      { faculty: course.faculty, enrolments, suspendedIds },
      memberships,
    );

    if (!isEqual([next.faculty, next.enrolments], [course.faculty, enrolments])) {
      writeCourseWithRoster(
        transaction,
        institutionId,
        { ...course, faculty: next.faculty },
        next.enrolments,
      );
    }
    if (xor(next.suspendedIds, suspendedIds).length > 0) {
      writeSuspendedIds(transaction, institutionId, courseId, next.suspendedIds);
    }
  });
}

/** Copies changed memberships into the courses of open terms, with one write per course. */
export async function updateCourseMembers(
  _dependencies: Dependencies,
  institution: Institution,
  memberships: Membership[],
): Promise<void> {
  const changedIds = new Set(memberships.map(({ id }) => id));
  const courseIds = await findCourseIds(institution.id, memberships);
  for (const ids of chunk(courseIds, CONCURRENT_COURSE_COUNT)) {
    await Promise.all(ids.map((courseId) => updateCourse(institution.id, courseId, changedIds)));
  }
}
