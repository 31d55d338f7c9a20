import { cohortCollection, type CohortKey } from '@sopan/domain/people/cohorts';
import type { Membership } from '@sopan/domain/people/types';
import { FieldValue } from 'firebase-admin/firestore';

import { getReference, type Writer } from '../database';
import { getDigest } from '../hashing';

/** Moves each student's count from the cohort of their stored version to that of their next one. */
export function writeCohortCounts(
  writer: Writer,
  institutionId: string,
  previousVersions: Membership[],
  nextVersions: Membership[],
): void {
  const changeById = new Map<
    string,
    { key: CohortKey; studentDelta: number; mentoredDelta: number }
  >();
  const addChange = (membership: Membership, delta: number): void => {
    const { role, status, programmeId, batch, section, mentor } = membership;
    if (role !== 'student' || status === 'removed') return;
    const key = { programmeId, batch, section };
    const id = getDigest(key);
    const change = changeById.get(id) ?? { key, studentDelta: 0, mentoredDelta: 0 };
    change.studentDelta += delta;
    if (mentor) change.mentoredDelta += delta;
    changeById.set(id, change);
  };
  previousVersions.forEach((membership) => addChange(membership, -1));
  nextVersions.forEach((membership) => addChange(membership, 1));

  for (const [id, { key, studentDelta, mentoredDelta }] of changeById) {
    if (studentDelta === 0 && mentoredDelta === 0) continue;
    writer.set(
      getReference(cohortCollection.getDocumentPath(institutionId, id)),
      {
        id,
        ...key,
        studentCount: FieldValue.increment(studentDelta),
        mentoredCount: FieldValue.increment(mentoredDelta),
      },
      { merge: true },
    );
  }
}
