import { roundTo } from '../numbers';

/** NBA requires one faculty member per this many students. */
const STUDENTS_PER_FACULTY = 20;
const MAX_LATERAL_ENTRY_SHARE = 0.1;

type Band = readonly [limit: number, marks: number];

const ENROLMENT_BANDS: Band[] = [
  [0.9, 20],
  [0.8, 17],
  [0.7, 14],
  [0.6, 11],
  [0.5, 8],
  [0.4, 5],
];

const STUDENT_FACULTY_BANDS: Band[] = [
  [15, 30],
  [17, 27],
  [19, 24],
  [21, 21],
  [23, 18],
  [25, 15],
];

export interface Batch {
  sanctionedIntake: number;
  /** First-year admissions, including the supernumerary. */
  admittedCount: number;
  lateralEntryCount: number;
}

export interface Cadres {
  professorCount: number;
  associateCount: number;
  assistantCount: number;
}

function divide(dividend: number, divisor: number): number | null {
  return divisor === 0 ? null : dividend / divisor;
}

export function getEnrolmentRatio({ admittedCount, sanctionedIntake }: Batch): number | null {
  return divide(admittedCount, sanctionedIntake);
}

export function getEnrolmentMarks(ratio: number): number {
  return ENROLMENT_BANDS.find(([minRatio]) => roundTo(ratio, 2) >= minRatio)?.[1] ?? 0;
}

/** The success rate and the placement index: a class smaller than its seats counts as full. */
export function getBatchSharePct(count: number, classSize: number, batch: Batch): number | null {
  return divide(100 * count, Math.max(classSize, batch.sanctionedIntake + batch.lateralEntryCount));
}

export function getPerformanceIndex(
  meanGpa: number,
  promotedCount: number,
  appearedCount: number,
): number | null {
  return divide(meanGpa * promotedCount, appearedCount);
}

/** A batch's part of S, the student count of the faculty indices. */
export function countBatchSeats({ sanctionedIntake, lateralEntryCount }: Batch): number {
  const maxLateralEntryCount = Math.floor(roundTo(sanctionedIntake * MAX_LATERAL_ENTRY_SHARE, 2));
  return sanctionedIntake + Math.min(lateralEntryCount, maxLateralEntryCount);
}

export function getStudentFacultyRatio(seatCount: number, cadres: Cadres): number | null {
  return divide(seatCount, cadres.professorCount + cadres.associateCount + cadres.assistantCount);
}

export function getStudentFacultyMarks(ratio: number): number {
  return STUDENT_FACULTY_BANDS.find(([maxRatio]) => roundTo(ratio, 2) <= maxRatio)?.[1] ?? 0;
}

export function getQualificationIndex(
  seatCount: number,
  doctorateCount: number,
  mastersCount: number,
): number | null {
  return divide(2.5 * (10 * doctorateCount + 4 * mastersCount), seatCount / STUDENTS_PER_FACULTY);
}

/** The required faculty are split 1:2:6 among professors, associates and assistants. */
export function getCadreIndex(seatCount: number, cadres: Cadres): number | null {
  const { professorCount, associateCount, assistantCount } = cadres;
  if (professorCount === 0 && associateCount === 0) return 0;
  const requiredProfessorCount = seatCount / STUDENTS_PER_FACULTY / 9;
  const weightedCount = professorCount + (0.6 * associateCount) / 2 + (0.4 * assistantCount) / 6;
  return divide(12.5 * weightedCount, requiredProfessorCount);
}
