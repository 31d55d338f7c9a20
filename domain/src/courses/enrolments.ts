import { compact, groupBy, uniq } from 'es-toolkit';

import { RefusalError } from '../errors';
import type { Membership } from '../people/types';
import { compareNaturally } from '../text';
import { type Enrolment, MAX_STUDENTS_PER_COURSE } from './types';

export function buildEnrolment(student: Membership): Enrolment {
  return {
    studentId: student.id,
    name: student.name,
    rollNumber: student.rollNumber ?? '',
    status: 'enrolled',
    section: student.section,
    labBatch: null,
    programmeId: student.programmeId,
    batch: student.batch,
    mentorId: student.mentor?.id ?? null,
  };
}

/** Copies the student's current details. A lab batch belongs to a section, so a move ends it. */
export function refreshEnrolment(enrolment: Enrolment, student: Membership): Enrolment {
  return {
    ...buildEnrolment(student),
    status: enrolment.status,
    labBatch: enrolment.section === student.section ? enrolment.labBatch : null,
  };
}

/** Adds the students who are not on the roster. A withdrawn student stays withdrawn. */
export function addEnrolments(enrolments: Enrolment[], students: Membership[]): Enrolment[] {
  const knownIds = new Set(enrolments.map(({ studentId }) => studentId));
  const newStudents = students.filter(({ id }) => !knownIds.has(id));
  const studentCount = enrolments.length + newStudents.length;
  if (studentCount > MAX_STUDENTS_PER_COURSE) {
    throw new RefusalError(
      'failed-precondition',
      `studentCount=${studentCount} exceeds ${MAX_STUDENTS_PER_COURSE}`,
      {
        userMessage: `A course holds at most ${MAX_STUDENTS_PER_COURSE} students, and this makes ${studentCount}. Split it into two courses.`,
      },
    );
  }
  return [...enrolments, ...newStudents.map(buildEnrolment)];
}

export function setEnrolmentStatus(
  enrolments: Enrolment[],
  studentIds: string[],
  status: Enrolment['status'],
): Enrolment[] {
  return enrolments.map((enrolment) =>
    studentIds.includes(enrolment.studentId) ? { ...enrolment, status } : enrolment,
  );
}

export function countEnrolled(enrolments: Enrolment[]): number {
  return enrolments.filter(({ status }) => status === 'enrolled').length;
}

export function listLabBatches(enrolments: Enrolment[]): string[] {
  return uniq(compact(enrolments.map(({ labBatch }) => labBatch))).sort(compareNaturally);
}

/** The most lab batches that any one section has; 1 when there are none. */
export function countLabBatchesPerSection(enrolments: Enrolment[]): number {
  const sections = groupBy(enrolments, ({ section }) => JSON.stringify(section));
  return Math.max(1, ...Object.values(sections).map((section) => listLabBatches(section).length));
}

/** "A1"; "2-1" for a section that ends in a digit; "L1" without a section. */
export function getLabBatchName(section: string | null, index: number): string {
  return `${section ?? 'L'}${/\d$/.test(section ?? '') ? '-' : ''}${index + 1}`;
}

function splitSection(section: Enrolment[], labBatchCount: number): [string, string][] {
  const keepsLabBatches = listLabBatches(section).length === labBatchCount;
  return [...section]
    .sort((left, right) => compareNaturally(left.rollNumber, right.rollNumber))
    .map(({ studentId, section: sectionName, labBatch }, index) => [
      studentId,
      (keepsLabBatches ? labBatch : null) ??
        getLabBatchName(sectionName, Math.floor((index * labBatchCount) / section.length)),
    ]);
}

/**
 * Adds whole sections, and splits each into `labBatchCount` lab batches in roll-number order. When
 * a section already has that many lab batches, its students keep theirs.
 */
export function enrolSections(
  enrolments: Enrolment[],
  students: Membership[],
  labBatchCount: number,
): Enrolment[] {
  const nextEnrolments = addEnrolments(enrolments, students);
  if (labBatchCount <= 1) return nextEnrolments;
  const studentIds = new Set(students.map(({ id }) => id));
  const sections = groupBy(
    nextEnrolments.filter(
      ({ studentId, status }) => studentIds.has(studentId) && status === 'enrolled',
    ),
    ({ section }) => JSON.stringify(section),
  );
  const labBatchByStudentId = new Map(
    Object.values(sections).flatMap((section) => splitSection(section, labBatchCount)),
  );
  return nextEnrolments.map((enrolment) => ({
    ...enrolment,
    labBatch: labBatchByStudentId.get(enrolment.studentId) ?? enrolment.labBatch,
  }));
}
