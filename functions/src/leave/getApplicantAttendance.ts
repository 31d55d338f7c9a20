import type { ApplicantAttendance } from '@sopan/domain/leave/commands';
import { getStudentReportId, studentReportCollection } from '@sopan/domain/reports/types';
import { compareNaturally } from '@sopan/domain/text';
import { compact, uniq } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import type { CommandContext } from '../commands/types';
import { readDocuments } from '../database';
import { readStudentCourses } from './applicantCourses';
import { requireDecidableRequest } from './closeLeave';

/** Returns attendance counts only, because the rest of a student's report is not the approver's. */
export async function getApplicantAttendance(
  context: CommandContext,
  { leaveRequestId }: { leaveRequestId: string },
): Promise<ApplicantAttendance> {
  const { institution, today } = context;
  const { applicant } = await requireDecidableRequest(context, leaveRequestId);
  const enrolledCourses = await readStudentCourses(institution.id, applicant.id, today);
  const reportPaths = uniq(enrolledCourses.map(({ termId }) => termId)).map((termId) =>
    studentReportCollection.getDocumentPath(
      institution.id,
      getStudentReportId(termId, applicant.id),
    ),
  );
  const courses = compact(await readDocuments(getFirestore(), reportPaths))
    .flatMap(({ resultByCourseId }) => Object.values(resultByCourseId))
    .filter(({ attendance }) => attendance.sessionCount > 0)
    .map(({ courseId, code, title, attendance }) => ({ courseId, code, title, attendance }))
    .sort((left, right) => compareNaturally(left.code, right.code));
  return { minAttendancePct: institution.settings.minAttendancePct, courses };
}
