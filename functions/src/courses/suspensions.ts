import { defineInstitutionCollection } from '@sopan/domain/paths';

import { getReference, readDocument, type Reader, type Writer } from '../database';

/** Who left a course only by being removed from the institution, and returns to it if restored. */
interface CourseSuspensions {
  membershipIds: string[];
}

/** Keyed by course id; exists only while it lists someone. No client can read it. */
export const courseSuspensionsCollection =
  defineInstitutionCollection<CourseSuspensions>('courseSuspensions');

export async function readSuspendedIds(
  reader: Reader,
  institutionId: string,
  courseId: string,
): Promise<string[]> {
  const path = courseSuspensionsCollection.getDocumentPath(institutionId, courseId);
  return (await readDocument(reader, path))?.membershipIds ?? [];
}

export function writeSuspendedIds(
  writer: Writer,
  institutionId: string,
  courseId: string,
  membershipIds: string[],
): void {
  const reference = getReference(
    courseSuspensionsCollection.getDocumentPath(institutionId, courseId),
  );
  if (membershipIds.length > 0) writer.set(reference, { membershipIds });
  else writer.delete(reference);
}
