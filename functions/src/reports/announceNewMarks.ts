import { isCourseOpen } from '@sopan/domain/institution/terms';
import { buildLinkPath } from '@sopan/domain/links';

import type { Writer } from '../database';
import { writeNotificationEvent } from '../notifications/writeNotificationEvent';
import type { CourseInputs } from './readCourseSnapshot';
import type { RecomputeState } from './recomputeState';

type StudentStates = RecomputeState['stateByStudentId'];

/** Tells each student once per assessment, when their row first becomes complete. */
export function announceNewMarks(
  writer: Writer,
  { institutionId, now }: { institutionId: string; now: number },
  { course, plan, term }: CourseInputs,
  { previous, next }: { previous: StudentStates; next: StudentStates },
): void {
  if (!isCourseOpen(term, course.id)) return;
  for (const assessment of plan.assessments) {
    const isAnnounced = (states: StudentStates, studentId: string): boolean =>
      states[studentId]?.announcedAssessmentIds.includes(assessment.id) ?? false;
    const studentIds = Object.keys(next).filter(
      (studentId) => isAnnounced(next, studentId) && !isAnnounced(previous, studentId),
    );
    writeNotificationEvent(writer, institutionId, {
      deduplicationKey: `marks_${course.id}_${assessment.id}`,
      kind: 'marks',
      moduleName: null,
      title: 'New marks are in',
      body: `${assessment.name} · ${course.title}`,
      recipients: studentIds.map((studentId) => ({
        membershipId: studentId,
        linkPath: buildLinkPath('StudentCourse', { studentId, courseId: course.id }),
      })),
      includesParents: true,
      createdAt: now,
    });
  }
}
