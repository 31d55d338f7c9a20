import type { CalculationSettings } from '@sopan/domain/institution/types';
import type { ScoredStudent } from '@sopan/domain/reports/studentCourseResult';
import { getStudentReportId, studentReportCollection } from '@sopan/domain/reports/types';
import { union } from 'es-toolkit';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';

import { getReference, type Writer } from '../database';
import { getDigest } from '../hashing';
import type { StudentState } from './recomputeState';

interface CourseLocation {
  institutionId: string;
  termId: string;
  courseId: string;
}

export function buildStudentState(
  { enrolment: { name, rollNumber, section, programmeId }, result }: ScoredStudent,
  { minAttendancePct }: CalculationSettings,
  previousState: StudentState | undefined,
): StudentState {
  const completedIds = result.assessments
    .filter(({ status }) => status === 'complete')
    .map(({ assessmentId }) => assessmentId);
  return {
    digest: getDigest([name, rollNumber, result]),
    attendanceDigest: getDigest([
      result.code,
      result.attendance,
      minAttendancePct,
      section,
      programmeId,
    ]),
    internalPct: result.internalPct,
    announcedAssessmentIds: union(previousState?.announcedAssessmentIds ?? [], completedIds),
  };
}

/** Replaces only this course's entry, so that courses which share the student never conflict. */
export function writeStudentResult(
  writer: Writer,
  { institutionId, termId, courseId }: CourseLocation,
  { enrolment: { studentId, name, rollNumber }, result }: ScoredStudent,
): void {
  const reportId = getStudentReportId(termId, studentId);
  const fields = { studentId, termId, name, rollNumber };
  writer.set(
    getReference(studentReportCollection.getDocumentPath(institutionId, reportId)),
    { ...fields, resultByCourseId: { [courseId]: result } },
    { mergeFields: [...Object.keys(fields), new FieldPath('resultByCourseId', courseId)] },
  );
}

export function deleteStudentResult(
  writer: Writer,
  { institutionId, termId, courseId }: CourseLocation,
  studentId: string,
): void {
  const reportId = getStudentReportId(termId, studentId);
  writer.set(
    getReference(studentReportCollection.getDocumentPath(institutionId, reportId)),
    { resultByCourseId: { [courseId]: FieldValue.delete() } },
    { merge: true },
  );
}
