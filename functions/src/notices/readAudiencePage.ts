import { courseRosterCollection } from '@sopan/domain/courses/types';
import type { NoticeAudience } from '@sopan/domain/notices/types';
import { type Membership, membershipCollection } from '@sopan/domain/people/types';
import { FieldPath, getFirestore, type Query } from 'firebase-admin/firestore';

import { readCurrentMembers } from '../access/readCurrentMembers';
import { getCollection, readDocument } from '../database';

export const AUDIENCE_PAGE_SIZE = 200;

/** A page of the audience without the students' parents, in id order. */
export interface AudiencePage {
  members: Membership[];
  /** Null on the last page. */
  lastId: string | null;
}

type DirectoryAudience = Exclude<NoticeAudience, { kind: 'course' }>;

function buildMemberQuery(institutionId: string, audience: DirectoryAudience): Query<Membership> {
  const members = getCollection(membershipCollection.getPath(institutionId));
  if (audience.kind === 'institution') return members;
  if (audience.kind === 'role') return members.where('role', '==', audience.role);
  return members.where('role', '==', 'student').where('programmeId', '==', audience.programmeId);
}

async function readEnrolledStudentIds(institutionId: string, courseId: string): Promise<string[]> {
  const path = courseRosterCollection.getDocumentPath(institutionId, courseId);
  return (await readDocument(getFirestore(), path))?.enrolledStudentIds.sort() ?? [];
}

/** The number of members that the pages go through, for the job's progress. */
export async function countAudience(
  institutionId: string,
  audience: NoticeAudience,
): Promise<number> {
  if (audience.kind === 'course') {
    return (await readEnrolledStudentIds(institutionId, audience.courseId)).length;
  }
  return (await buildMemberQuery(institutionId, audience).count().get()).data().count;
}

export async function readAudiencePage(
  institutionId: string,
  audience: NoticeAudience,
  afterId: string | null,
): Promise<AudiencePage> {
  if (audience.kind === 'course') {
    const studentIds = await readEnrolledStudentIds(institutionId, audience.courseId);
    const pageIds = studentIds.filter((id) => id > (afterId ?? '')).slice(0, AUDIENCE_PAGE_SIZE);
    return {
      members: await readCurrentMembers(institutionId, pageIds),
      lastId: pageIds[AUDIENCE_PAGE_SIZE - 1] ?? null,
    };
  }
  const query = buildMemberQuery(institutionId, audience)
    .orderBy(FieldPath.documentId())
    .limit(AUDIENCE_PAGE_SIZE);
  const { docs } = await (afterId === null ? query : query.startAfter(afterId)).get();
  return {
    members: docs.map((document) => document.data()).filter(({ status }) => status !== 'removed'),
    lastId: docs[AUDIENCE_PAGE_SIZE - 1]?.id ?? null,
  };
}
