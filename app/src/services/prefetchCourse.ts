import { type OfflineCourse, offlineCourseCollection } from '@sopan/domain/courses/offlineCourse';
import { unpackRecords } from '@sopan/domain/records/packedRecords';
import { once } from 'es-toolkit';
import type { Firestore } from 'firebase/firestore';

import { describeCourse, describeCoursePlan, describeCourseRoster } from './courses';
import { describeDocument, type ReadDescriptor } from './reads/descriptors';
import { fetchRead } from './reads/firestoreReads';
import type { ReadStore } from './reads/ReadStore';
import { describeCourseRecords } from './studentRecords';

interface CourseLocation {
  firestore: Firestore;
  institutionId: string;
  courseId: string;
}

async function fetchOfflineCourse({
  firestore,
  institutionId,
  courseId,
}: CourseLocation): Promise<OfflineCourse | null> {
  const path = offlineCourseCollection.getDocumentPath(institutionId, courseId);
  const document = await fetchRead(firestore, describeDocument(path));
  return document && JSON.parse(document.json);
}

/** Caches what the marks and attendance screens read: with one read, or else part by part. */
export async function prefetchCourse(
  store: ReadStore,
  location: CourseLocation,
  maxAgeMs: number,
): Promise<void> {
  const { firestore, institutionId, courseId } = location;
  const fetchOnce = once(() => fetchOfflineCourse(location));
  const prefetchPart = (
    descriptor: ReadDescriptor,
    selectPart: (offlineCourse: OfflineCourse) => unknown,
  ): Promise<void> =>
    store.prefetch(descriptor, maxAgeMs, async () => {
      const offlineCourse = await fetchOnce();
      return offlineCourse ? selectPart(offlineCourse) : fetchRead(firestore, descriptor);
    });
  await Promise.all([
    prefetchPart(describeCourse(institutionId, courseId), ({ course }) => course),
    prefetchPart(describeCoursePlan(institutionId, courseId), ({ plan }) => plan),
    prefetchPart(describeCourseRoster(institutionId, courseId), ({ roster }) => roster),
    prefetchPart(describeCourseRecords(institutionId, courseId), ({ records }) =>
      unpackRecords(records),
    ),
  ]);
}
