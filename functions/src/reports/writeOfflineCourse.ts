import { type OfflineCourse, offlineCourseCollection } from '@sopan/domain/courses/offlineCourse';
import { packRecords } from '@sopan/domain/records/packedRecords';

import { getReference, type Writer } from '../database';
import type { CourseInputs } from './readCourseSnapshot';

/** A document holds 1 MiB, with its name. */
const MAX_JSON_SIZE_BYTES = 1_000_000;

/** `inputs` is null for a deleted course. */
export function writeOfflineCourse(
  writer: Writer,
  { institutionId, courseId }: { institutionId: string; courseId: string },
  inputs: CourseInputs | null,
): void {
  const reference = getReference(offlineCourseCollection.getDocumentPath(institutionId, courseId));
  const offlineCourse: OfflineCourse | null = inputs && {
    course: inputs.course,
    plan: inputs.plan,
    roster: inputs.roster,
    records: packRecords(inputs.records),
  };
  const json = offlineCourse && JSON.stringify(offlineCourse);
  if (json && Buffer.byteLength(json) <= MAX_JSON_SIZE_BYTES) writer.set(reference, { json });
  else writer.delete(reference);
}
