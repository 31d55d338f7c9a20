import { weakMapMemoize } from '@reduxjs/toolkit';
import { getEnrolledStudents } from '@sopan/domain/courses/roster';
import type { Assessment, CourseRoster } from '@sopan/domain/courses/types';
import {
  DEFAULT_MARKS_VIEW,
  listVisibleStudentIds,
  type MarksView,
} from '@sopan/domain/records/marksView';
import { type AssessmentScore, scoreAssessment } from '@sopan/domain/scoring/assessmentScore';
import { compact } from 'es-toolkit';
import { useMemo, useState } from 'react';

import type { CourseStudent } from '../../hooks/useCourseData';

export interface ScoredStudent extends CourseStudent {
  score: AssessmentScore;
}

export interface MarksRows {
  rowByStudentId: ReadonlyMap<string, ScoredStudent>;
  visibleRows: ScoredStudent[];
  view: MarksView;
  changeView: (fields: Partial<MarksView>) => void;
}

const scoreStudent = weakMapMemoize(
  (student: CourseStudent, assessment: Assessment): ScoredStudent => ({
    ...student,
    score: scoreAssessment(assessment, student.cells),
  }),
);

/** Sorts and filters by the totals at the last change of view, so that no row moves while typing. */
export function useMarksRows(
  roster: CourseRoster,
  students: CourseStudent[],
  assessment: Assessment,
): MarksRows {
  const [{ view, scoreByStudentId }, setViewState] = useState({
    view: DEFAULT_MARKS_VIEW,
    scoreByStudentId: new Map<string, AssessmentScore>(),
  });
  const rowByStudentId = new Map(
    students.map((student) => [student.enrolment.studentId, scoreStudent(student, assessment)]),
  );
  const visibleIds = useMemo(
    () => listVisibleStudentIds(getEnrolledStudents(roster), scoreByStudentId, view),
    [roster, scoreByStudentId, view],
  );
  return {
    rowByStudentId,
    visibleRows: compact(visibleIds.map((studentId) => rowByStudentId.get(studentId))),
    view,
    changeView: (fields) =>
      setViewState({
        view: { ...view, ...fields },
        scoreByStudentId: new Map([...rowByStudentId].map(([id, { score }]) => [id, score])),
      }),
  };
}
