import { weakMapMemoize } from '@reduxjs/toolkit';
import { getEnrolledStudents } from '@sopan/domain/courses/roster';
import type { Course, CoursePlan, CourseRoster, Enrolment } from '@sopan/domain/courses/types';
import { isCourseOpen } from '@sopan/domain/institution/terms';
import { buildLocalRecord, type LocalRecord } from '@sopan/domain/records/cells';
import { getRecordKey } from '@sopan/domain/records/queueTypes';
import { compareNaturally } from '@sopan/domain/text';
import { keyBy } from 'es-toolkit';
import { useMemo } from 'react';

import {
  describeCourse,
  describeCoursePlan,
  describeCourseRoster,
  describeFacultyCourses,
} from '../services/courses';
import { describeCourseRecords } from '../services/studentRecords';
import { combineResults, mapResult, type ReadResult } from './readResult';
import { useDocument, useQuery } from './useRead';
import { useSession } from './useSession';
import { useSyncState } from './useSyncQueue';

/** An enrolled student with the stored cells and, over them, this phone's queued edits. */
export interface CourseStudent extends LocalRecord {
  enrolment: Enrolment;
}

export function useCourse(courseId: string): ReadResult<Course> {
  return useDocument(describeCourse(useSession().institutionId, courseId));
}

export function useCoursePlan(courseId: string): ReadResult<CoursePlan> {
  return useDocument(describeCoursePlan(useSession().institutionId, courseId));
}

/** For the course's faculty and the admins. */
export function useCourseRoster(courseId: string | null): ReadResult<CourseRoster> {
  const { institutionId } = useSession();
  return useDocument(courseId ? describeCourseRoster(institutionId, courseId) : null);
}

/** The active faculty member's courses of one term, in code order. Skipped for other roles. */
export function useFacultyCourses(termId: string | null): ReadResult<Course[]> {
  const { institutionId, membershipId, role } = useSession();
  const result = useQuery(
    termId && role === 'faculty'
      ? describeFacultyCourses(institutionId, membershipId, termId)
      : null,
  );
  return useMemo(
    () =>
      mapResult(result, (courses) =>
        [...courses].sort((left, right) => compareNaturally(left.code, right.code)),
      ),
    [result],
  );
}

/** Why the active member cannot change the course's marks and attendance; null when they can. */
export function useReadOnlyReason(course: Course): 'notFaculty' | 'termClosed' | null {
  const { membershipId, terms } = useSession();
  if (!course.facultyIds.includes(membershipId)) return 'notFaculty';
  const term = terms.find(({ id }) => id === course.termId);
  return term && isCourseOpen(term, course.id) ? null : 'termClosed';
}

// Memoized by argument identity, so that an edit changes the object of one student only.
const getSortedEnrolments = weakMapMemoize(getEnrolledStudents);
const buildCourseStudent = weakMapMemoize(
  (enrolment: Enrolment, ...layers: Parameters<typeof buildLocalRecord>): CourseStudent => ({
    enrolment,
    ...buildLocalRecord(...layers),
  }),
);

/** In roll-number order. For the course's faculty and the admins. */
export function useCourseStudents(courseId: string | null): ReadResult<CourseStudent[]> {
  const { institutionId, membershipId } = useSession();
  const roster = useCourseRoster(courseId);
  const records = useQuery(courseId ? describeCourseRecords(institutionId, courseId) : null);
  const isQueueLoaded = useSyncState((state) => state.isLoaded);
  const queuedRecordByKey = useSyncState((state) => state.recordByKey);
  const syncedCellsByKey = useSyncState((state) => state.syncedCellsByKey);

  return useMemo(() => {
    if (!courseId) return { status: 'skipped' };
    if (!isQueueLoaded) return { status: 'loading' };
    return mapResult(combineResults({ roster, records }), (data) => {
      const recordByStudentId = keyBy(data.records, ({ studentId }) => studentId);
      return getSortedEnrolments(data.roster).map((enrolment) => {
        const { studentId } = enrolment;
        const recordKey = getRecordKey({ institutionId, membershipId, courseId, studentId });
        return buildCourseStudent(
          enrolment,
          recordByStudentId[studentId]?.cells,
          syncedCellsByKey[recordKey],
          queuedRecordByKey[recordKey],
        );
      });
    });
  }, [
    institutionId,
    membershipId,
    courseId,
    roster,
    records,
    isQueueLoaded,
    queuedRecordByKey,
    syncedCellsByKey,
  ]);
}
