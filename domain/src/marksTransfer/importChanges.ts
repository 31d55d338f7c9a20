import { chunk, sortBy } from 'es-toolkit';

import { getEnrolledStudents } from '../courses/roster';
import type { CourseRoster, Enrolment } from '../courses/types';
import { normalizeRollNumber } from '../files/rollNumbers';
import type { MarkValue, StudentRecord } from '../records/types';
import { type ImportedMark, MAX_CELLS_PER_IMPORT } from './commands';
import type { ImportColumn } from './importColumns';
import { createValidationError, type MarkRows } from './readMarkRows';
import type { ValidationError } from './types';

export interface MarkChange {
  itemLabel: string;
  oldValue: MarkValue;
  newValue: MarkValue;
}

export interface StudentChanges {
  student: Enrolment;
  changes: MarkChange[];
}

export interface ImportChanges {
  /** The `labels` and `rows` of the `importMarks` command; only students with a change. */
  labels: string[];
  rows: { studentId: string; marks: ImportedMark[] }[];
  changedStudents: StudentChanges[];
  /** Those of every student. */
  changes: MarkChange[];
  unchangedCount: number;
  /** Stored marks whose cell in the sheet is blank. They are in `changes` only when erased. */
  blankedCount: number;
  matchedStudentCount: number;
  /** Enrolled students without a usable row. */
  missingStudents: Enrolment[];
  validationErrors: ValidationError[];
}

interface ImportTarget {
  roster: CourseRoster;
  records: Pick<StudentRecord, 'studentId' | 'cells'>[];
  columns: ImportColumn[];
  /** Otherwise a blank cell leaves the stored mark as it is. */
  erasesBlanks: boolean;
}

function describeUnknownRollNumber(rollNumber: string, students: Enrolment[]): string {
  const paddedStudent = students.find(
    (student) => student.rollNumber.replace(/^0+/, '') === rollNumber,
  );
  const advice = paddedStudent
    ? ` If it is ${paddedStudent.rollNumber}, format the column as Text to keep the zeros.`
    : '';
  return `No student in this course has the roll number ${rollNumber}.${advice}`;
}

/** Matches the sheet's rows to the roster and compares them with the stored marks. */
export function findImportChanges(
  sheet: MarkRows,
  { roster, records, columns, erasesBlanks }: ImportTarget,
): ImportChanges {
  const items = columns.flatMap(({ item }) => item ?? []);
  const rollNumberColumnIndex =
    columns.find(({ role }) => role === 'rollNumber')?.detected.columnIndex ?? 0;
  const enrolledStudents = getEnrolledStudents(roster);
  const studentByRollNumber = new Map(
    // The enrolled come last, so that they win over a withdrawn student's reused roll number.
    [...Object.values(roster.enrolmentByStudentId), ...enrolledStudents].map((student) => [
      normalizeRollNumber(student.rollNumber),
      student,
    ]),
  );
  const cellsByStudentId = new Map(records.map(({ studentId, cells }) => [studentId, cells]));
  const validationErrors = [...sheet.validationErrors];
  const matchedStudents = new Set<Enrolment>();
  const rows: ImportChanges['rows'] = [];
  const changedStudents: StudentChanges[] = [];
  let unchangedCount = 0;
  let blankedCount = 0;

  for (const { rowIndex, rollNumber, marks } of sheet.rows) {
    const student = studentByRollNumber.get(rollNumber);
    if (student?.status !== 'enrolled') {
      const message = student
        ? `${student.name} (${rollNumber}) has withdrawn from this course.`
        : describeUnknownRollNumber(rollNumber, enrolledStudents);
      validationErrors.push(createValidationError(rowIndex, rollNumberColumnIndex, message));
      continue;
    }
    matchedStudents.add(student);
    const cells = cellsByStudentId.get(student.studentId) ?? {};
    const changes: MarkChange[] = [];
    const importedMarks = items.map((item, index): ImportedMark => {
      const newValue = marks[index];
      const oldValue = (cells[item.id ?? '']?.value ?? null) as MarkValue;
      if (newValue === oldValue && oldValue !== null) unchangedCount += 1;
      if (newValue === oldValue || newValue === undefined) return 'unchanged';
      if (newValue === null) blankedCount += 1;
      if (newValue === null && !erasesBlanks) return 'unchanged';
      changes.push({ itemLabel: item.label, oldValue, newValue });
      return newValue;
    });
    if (changes.length > 0) {
      changedStudents.push({ student, changes });
      rows.push({ studentId: student.studentId, marks: importedMarks });
    }
  }
  return {
    labels: items.map(({ label }) => label),
    rows,
    changedStudents,
    changes: changedStudents.flatMap(({ changes }) => changes),
    unchangedCount,
    blankedCount,
    matchedStudentCount: matchedStudents.size,
    missingStudents: enrolledStudents.filter((student) => !matchedStudents.has(student)),
    validationErrors: sortBy(validationErrors, ['row']),
  };
}

/** The `rows` of each `importMarks` command: one, or two for a sheet near both limits. */
export function splitImportRows({
  labels,
  rows,
}: Pick<ImportChanges, 'labels' | 'rows'>): ImportChanges['rows'][] {
  return rows.length === 0 ? [[]] : chunk(rows, Math.floor(MAX_CELLS_PER_IMPORT / labels.length));
}
