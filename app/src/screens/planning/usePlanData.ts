import type { Assessment, Course, CoursePlan, CourseRoster } from '@sopan/domain/courses/types';
import { isCourseOpen } from '@sopan/domain/institution/terms';
import type { StudentRecord } from '@sopan/domain/records/types';
import { useMemo } from 'react';

import { combineResults, mapResult, type ReadResult } from '../../hooks/readResult';
import {
  useCourse,
  useCoursePlan,
  useCourseRoster,
  useCourseStudents,
} from '../../hooks/useCourseData';
import { useQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { useSyncState } from '../../hooks/useSyncQueue';
import { describeCourseRecords } from '../../services/studentRecords';
import { countPendingEdits } from '../../store/syncQueueSelectors';

export interface PlanData {
  course: Course;
  plan: CoursePlan;
  /** False once a closed term has frozen the course. */
  isOpen: boolean;
}

export interface MarksData {
  roster: CourseRoster;
  /** With this phone's queued edits, and with the withdrawn students' records. */
  records: Pick<StudentRecord, 'studentId' | 'cells'>[];
}

export interface AssessmentData extends PlanData, MarksData {
  assessment: Assessment;
}

export function usePlanData(courseId: string): ReadResult<PlanData> {
  const { terms } = useSession();
  const course = useCourse(courseId);
  const plan = useCoursePlan(courseId);
  return useMemo(
    () =>
      mapResult(combineResults({ course, plan }), (data) => ({
        ...data,
        isOpen: terms.some(
          (term) => term.id === data.course.termId && isCourseOpen(term, courseId),
        ),
      })),
    [course, plan, terms, courseId],
  );
}

export function useMarksData(courseId: string): ReadResult<MarksData> {
  const roster = useCourseRoster(courseId);
  const students = useCourseStudents(courseId);
  const storedRecords = useQuery(describeCourseRecords(useSession().institutionId, courseId));
  return useMemo(
    () =>
      mapResult(combineResults({ roster, students, storedRecords }), (data) => ({
        roster: data.roster,
        records: [
          ...data.students.map(({ enrolment, cells }) => ({
            studentId: enrolment.studentId,
            cells,
          })),
          ...data.storedRecords.filter(
            ({ studentId }) => data.roster.enrolmentByStudentId[studentId]?.status === 'withdrawn',
          ),
        ],
      })),
    [roster, students, storedRecords],
  );
}

export function useAssessmentData(
  courseId: string,
  assessmentId: string,
): ReadResult<AssessmentData> {
  const planData = usePlanData(courseId);
  const marksData = useMarksData(courseId);
  return useMemo(() => {
    const result = combineResults({ planData, marksData });
    if (result.status !== 'ready') return result;
    const assessment = result.data.planData.plan.assessments.find(({ id }) => id === assessmentId);
    if (!assessment) return { status: 'missing' };
    return mapResult(result, (data) => ({ ...data.planData, ...data.marksData, assessment }));
  }, [planData, marksData, assessmentId]);
}

/** The server locks, imports and exports stored marks, so these edits must reach it first. */
export function usePendingEditCount(courseId: string): number {
  return useSyncState((state) => countPendingEdits(state, courseId));
}
