import type { Assessment, CourseRoster, Enrolment } from '../courses/types';
import { getEnrolledStudents } from '../courses/roster';
import type { StudentRecord } from '../records/types';
import { scoreAssessment } from '../scoring/assessmentScore';

type Records = Pick<StudentRecord, 'studentId' | 'cells'>[];

export interface PartialRow {
  student: Enrolment;
  blankItemIds: string[];
}

export interface EntryProgress {
  studentCount: number;
  /** Students whose row is complete or absent. */
  enteredCount: number;
  partialRows: PartialRow[];
  blankStudents: Enrolment[];
}

/** The students, withdrawn ones included, who have a mark or an absence on any of the items. */
export function countScoredStudents(records: Records, itemIds: string[]): number {
  return records.filter(({ cells }) => itemIds.some((id) => (cells[id]?.value ?? null) !== null))
    .length;
}

export function getEntryProgress(
  assessment: Assessment,
  roster: CourseRoster,
  records: Records,
): EntryProgress {
  const cellsByStudentId = new Map(records.map(({ studentId, cells }) => [studentId, cells]));
  const rows = getEnrolledStudents(roster).map((student) => ({
    student,
    score: scoreAssessment(assessment, cellsByStudentId.get(student.studentId) ?? {}),
  }));
  return {
    studentCount: rows.length,
    enteredCount: rows.filter(({ score }) => score.scorePct !== null).length,
    partialRows: rows
      .filter(({ score }) => score.status === 'partial')
      .map(({ student, score }) => ({ student, blankItemIds: score.blankRequiredItemIds })),
    blankStudents: rows
      .filter(({ score }) => score.status === 'blank')
      .map(({ student }) => student),
  };
}
