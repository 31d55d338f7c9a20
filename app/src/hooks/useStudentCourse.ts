import { type ScoredAssessment, scoreCells } from '@sopan/domain/reports/studentCourseResult';
import type { StudentCourseResult } from '@sopan/domain/reports/types';

import { describeCoursePlan } from '../services/courses';
import { describeMembership } from '../services/memberships';
import { describeStudentHistory } from '../services/reports';
import { describeStudentRecord } from '../services/studentRecords';
import { combineResults, mapResult, type ReadResult } from './readResult';
import { useCourse, useCourseRoster } from './useCourseData';
import { useDocument, useOptionalDocument, useQuery } from './useRead';
import { useTermSettings } from './useReports';
import { useSession } from './useSession';

export interface StudentCourse {
  student: { name: string; rollNumber: string | null };
  termId: string;
  result: StudentCourseResult;
  /** Question by question. Null for a mentor, who reads only the student's report. */
  scores: ScoredAssessment[] | null;
}

function requireData<Data>(result: ReadResult<Data | undefined>): ReadResult<Data> {
  return result.status === 'ready' && result.data === undefined
    ? { status: 'missing' }
    : (result as ReadResult<Data>);
}

/** One student's part of one course, from whichever documents the user's role may read. */
export function useStudentCourse(studentId: string, courseId: string): ReadResult<StudentCourse> {
  const { institutionId, role, membership } = useSession();
  const course = useCourse(courseId);
  const settings = useTermSettings(course.data?.termId);
  const readsAsMentor = course.status === 'noAccess' && membership.menteeIds.includes(studentId);
  const readsRoster = role === 'faculty';

  const history = useQuery(readsAsMentor ? describeStudentHistory(institutionId, studentId) : null);
  const plan = useDocument(readsAsMentor ? null : describeCoursePlan(institutionId, courseId));
  const record = useOptionalDocument(
    readsAsMentor ? null : describeStudentRecord(institutionId, courseId, studentId),
  );
  const roster = useCourseRoster(readsRoster && !readsAsMentor ? courseId : null);
  const member = useDocument(readsRoster ? null : describeMembership(institutionId, studentId));

  if (readsAsMentor) {
    return requireData(
      mapResult(history, (reports) => {
        const report = reports.find(({ resultByCourseId }) => courseId in resultByCourseId);
        const result = report?.resultByCourseId[courseId];
        return report && result && { student: report, termId: report.termId, result, scores: null };
      }),
    );
  }
  const student: ReadResult<StudentCourse['student']> = readsRoster
    ? requireData(mapResult(roster, ({ enrolmentByStudentId }) => enrolmentByStudentId[studentId]))
    : member;
  return mapResult(combineResults({ course, plan, record, student }), (data) => ({
    student: data.student,
    termId: data.course.termId,
    ...scoreCells({ course: data.course, plan: data.plan, settings }, data.record?.cells ?? {}),
  }));
}
