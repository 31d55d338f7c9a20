import { MAX_STUDENTS_PER_COURSE } from '@sopan/domain/courses/types';
import { type StudentRecord, studentRecordCollection } from '@sopan/domain/records/types';

import {
  describeDocument,
  describeQuery,
  type DocumentDescriptor,
  type QueryDescriptor,
} from './reads/descriptors';

/** Withdrawn students keep their records, so a course can hold more records than students. */
const MAX_RECORDS_PER_COURSE = 2 * MAX_STUDENTS_PER_COURSE;

export function describeCourseRecords(
  institutionId: string,
  courseId: string,
): QueryDescriptor<StudentRecord> {
  const path = studentRecordCollection.getPath(institutionId, courseId);
  return {
    ...describeQuery(path, { limit: MAX_RECORDS_PER_COURSE }),
    cacheCodec: 'studentRecords',
  };
}

export function describeStudentRecord(
  institutionId: string,
  courseId: string,
  studentId: string,
): DocumentDescriptor<StudentRecord> {
  return describeDocument(
    studentRecordCollection.getDocumentPath(institutionId, courseId, studentId),
  );
}
