import {
  type CourseReport,
  courseReportCollection,
  getProgrammeReportId,
  getStudentReportId,
  type InstitutionReport,
  institutionReportCollection,
  type ProgrammeReport,
  programmeReportCollection,
  type StudentReport,
  studentReportCollection,
} from '@sopan/domain/reports/types';

import {
  describeDocument,
  describeQuery,
  type DocumentDescriptor,
  type Filter,
  type QueryDescriptor,
} from './reads/descriptors';

const MAX_FACULTY_REPORT_COUNT = 50;
const MAX_TERMS_PER_STUDENT = 16;
const MAX_OFFERINGS_PER_COURSE = 12;

export function describeCourseReport(
  institutionId: string,
  courseId: string,
): DocumentDescriptor<CourseReport> {
  return describeDocument(courseReportCollection.getDocumentPath(institutionId, courseId));
}

/** The same course in every term. Faculty pass their id, because they read only their own. */
export function describeCourseOfferings(
  institutionId: string,
  { code, programmeId }: Pick<CourseReport, 'code' | 'programmeId'>,
  facultyId: string | null,
): QueryDescriptor<CourseReport> {
  const where: Filter<CourseReport>[] = [
    ['code', '==', code],
    ['programmeId', '==', programmeId],
  ];
  if (facultyId !== null) where.push(['facultyIds', 'array-contains', facultyId]);
  return describeQuery(courseReportCollection.getPath(institutionId), {
    where,
    limit: MAX_OFFERINGS_PER_COURSE,
  });
}

/** One student's reports of every term. */
export function describeStudentHistory(
  institutionId: string,
  studentId: string,
): QueryDescriptor<StudentReport> {
  return describeQuery(studentReportCollection.getPath(institutionId), {
    where: [['studentId', '==', studentId]],
    limit: MAX_TERMS_PER_STUDENT,
  });
}

export function describeProgrammeReport(
  institutionId: string,
  termId: string,
  programmeId: string,
): DocumentDescriptor<ProgrammeReport> {
  const reportId = getProgrammeReportId(termId, programmeId);
  return describeDocument(programmeReportCollection.getDocumentPath(institutionId, reportId));
}

export function describeInstitutionReport(
  institutionId: string,
  termId: string,
): DocumentDescriptor<InstitutionReport> {
  return describeDocument(institutionReportCollection.getDocumentPath(institutionId, termId));
}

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
