import {
  type CourseReport,
  courseReportCollection,
  getStudentReportId,
  type StudentReport,
  studentReportCollection,
} from '@sopan/domain/reports/types';

import {
  describeDocument,
  describeQuery,
  type DocumentDescriptor,
  type QueryDescriptor,
} from './reads/descriptors';

const MAX_FACULTY_REPORT_COUNT = 50;

export function describeFacultyCourseReports(
  institutionId: string,
  facultyId: string,
  termId: string,
  limit = MAX_FACULTY_REPORT_COUNT,
): QueryDescriptor<CourseReport> {
  return describeQuery(courseReportCollection.getPath(institutionId), {
    where: [
      ['facultyIds', 'array-contains', facultyId],
      ['termId', '==', termId],
    ],
    limit,
  });
}

export function describeStudentReport(
  institutionId: string,
  termId: string,
  studentId: string,
): DocumentDescriptor<StudentReport> {
  const reportId = getStudentReportId(termId, studentId);
  return describeDocument(studentReportCollection.getDocumentPath(institutionId, reportId));
}
