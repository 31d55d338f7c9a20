import { pickBy } from 'es-toolkit';

import type { CourseRoster, Enrolment } from '../courses/types';
import type { OutcomeSurvey, PackScope } from './types';

export function formatBatch(batch: string): string {
  return `Batch ${batch}`;
}

/** A batch pack leaves out other batches, and other programmes' students in an elective. */
export function filterRoster(
  roster: CourseRoster,
  { programmeId, batch }: PackScope,
): CourseRoster {
  if (batch === null) return roster;
  const enrolmentByStudentId = pickBy(
    roster.enrolmentByStudentId,
    (enrolment) => enrolment.batch === batch && enrolment.programmeId === programmeId,
  ) as Record<string, Enrolment>;
  const isIncluded = (studentId: string): boolean => studentId in enrolmentByStudentId;
  return {
    ...roster,
    enrolmentByStudentId,
    studentIds: roster.studentIds.filter(isIncluded),
    enrolledStudentIds: roster.enrolledStudentIds.filter(isIncluded),
  };
}

export function isSurveyInScope(survey: OutcomeSurvey, { termId, batch }: PackScope): boolean {
  return batch === null ? survey.termId === termId : survey.batch === batch;
}
