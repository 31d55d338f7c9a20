import { getEnrolledStudents } from '../courses/roster';
import type { Enrolment } from '../courses/types';
import type { ExportTable } from '../files/types';
import { scoreAssessment } from '../scoring/assessmentScore';
import { ABSENT_TEXT } from './cellText';
import type { ImportCourse } from './importPreview';

export const STUDENT_HEADINGS = ['Roll No', 'Name', 'Section'];

export function getStudentCells({ rollNumber, name, section }: Enrolment): (string | null)[] {
  return [rollNumber, name, section];
}

/** The sheet of one assessment, in a layout that imports unchanged. No records give a template. */
export function buildMarksSheetRows({
  assessment,
  outcomes,
  roster,
  records,
}: ImportCourse): ExportTable['rows'] {
  const { items } = assessment;
  const hasTotal =
    records.length > 0 && items.length > 1 && items.every(({ label }) => label !== 'Total');
  const cellsByStudentId = new Map(records.map(({ studentId, cells }) => [studentId, cells]));
  const formatCoCodes = (coIds: string[]): string =>
    outcomes.flatMap(({ id, code }) => (coIds.includes(id) ? [code] : [])).join(' & ');

  const studentRows = getEnrolledStudents(roster).map((student) => {
    const cells = cellsByStudentId.get(student.studentId) ?? {};
    const marks = items.map(({ id }) => {
      const value = cells[id]?.value ?? null;
      return value === 'absent' ? ABSENT_TEXT : value;
    });
    const { countedItems, earnedMarks } = scoreAssessment(assessment, cells);
    const total = countedItems.length > 0 ? earnedMarks : null;
    return [...getStudentCells(student), ...marks, ...(hasTotal ? [total] : [])];
  });
  return [
    [...STUDENT_HEADINGS, ...items.map(({ label }) => label), ...(hasTotal ? ['Total'] : [])],
    ['Max marks', null, null, ...items.map(({ maxMarks }) => maxMarks)],
    ['CO', null, null, ...items.map(({ coIds }) => formatCoCodes(coIds))],
    ['Bloom', null, null, ...items.map(({ bloomLevel }) => bloomLevel)],
    ...studentRows,
  ];
}
