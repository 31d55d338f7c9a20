import type { CoursePlan } from '@sopan/domain/courses/types';
import { type ScoredStudent, scoreStudent } from '@sopan/domain/reports/studentCourseResult';
import type { CourseReport } from '@sopan/domain/reports/types';
import { useMemo } from 'react';

import { combineResults, mapResult, type ReadResult } from '../../../hooks/readResult';
import { useCoursePlan, useCourseStudents } from '../../../hooks/useCourseData';
import { useDocument } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { describeCourseReport } from '../../../services/reports';

export interface ScoredClass {
  report: CourseReport;
  plan: CoursePlan;
  students: ScoredStudent[];
}

/** A course's report with every student scored question by question, for the drill-downs. */
export function useScoredClass(courseId: string): ReadResult<ScoredClass> {
  const report = useDocument(describeCourseReport(useSession().institutionId, courseId));
  const plan = useCoursePlan(courseId);
  const students = useCourseStudents(courseId);
  return useMemo(
    () =>
      mapResult(combineResults({ report, plan, students }), (data) => {
        const definition = {
          course: { ...data.report, id: courseId },
          plan: data.plan,
          settings: data.report.settings,
        };
        return {
          ...data,
          students: data.students.map(({ enrolment, cells }) =>
            scoreStudent(definition, enrolment, cells),
          ),
        };
      }),
    [courseId, report, plan, students],
  );
}
