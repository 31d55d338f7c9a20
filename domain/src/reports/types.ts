import type { AssessmentKind, BloomLevel, MappingStrength } from '../courses/types';
import type { CalendarDate } from '../dates';
import type { CalculationSettings, ProgrammeOutcome } from '../institution/types';
import { defineInstitutionCollection } from '../paths';
import type { PersonReference } from '../people/types';

export type Level = 0 | 1 | 2 | 3;

export interface MarksTotal {
  earnedMarks: number;
  maxMarks: number;
}

export interface AttendanceTotal {
  presentCount: number;
  sessionCount: number;
}

/** A level that has no scored item has no key. */
export type BloomProfile = Partial<Record<BloomLevel, MarksTotal>>;

export interface Achievement {
  achievedCount: number;
  scoredCount: number;
  /** Null when `scoredCount` is 0. */
  level: Level | null;
}

/** The counts and `level` pool all of the course's assessments. */
export interface CoResult extends Achievement {
  coId: string;
  code: string;
  strengthByPoId: Record<string, MappingStrength>;
  internal: Achievement;
  endTerm: Achievement;
  /** The 0–3 figure that feeds the POs: `level`, or the blend under the `weighted` method. */
  attainment: number | null;
}

export interface PoResult {
  poId: string;
  code: string;
  target: number;
  status: 'computed' | 'notMapped' | 'noMarks';
  /** 0–3, rounded to two decimals. Null unless `status` is `computed`. */
  attainment: number | null;
}

export interface Prediction {
  projectedPct: number;
  lowPct: number;
  highPct: number;
}

export interface ItemResult {
  itemId: string;
  label: string;
  maxMarks: number;
  coIds: string[];
  bloomLevel: BloomLevel;
  scoredCount: number;
  meanPct: number | null;
}

export interface AssessmentResult {
  assessmentId: string;
  name: string;
  kind: AssessmentKind;
  date: CalendarDate;
  isLocked: boolean;
  /** Students whose row is complete or absent. */
  enteredCount: number;
  /** Over the complete rows, without the absent. */
  meanPct: number | null;
  /** Only the COs that the assessment covers. */
  achievementByCoId: Record<string, Achievement>;
  items: ItemResult[];
}

export interface CourseStudentRow {
  studentId: string;
  name: string;
  rollNumber: string;
  section: string | null;
  /** Earned over maximum marks of everything scored so far. */
  scorePct: number | null;
  prediction: Prediction | null;
  attendance: AttendanceTotal;
}

/** An assessment with items that some students have no complete row for. It may lie ahead. */
export interface PendingAssessment {
  assessmentId: string;
  name: string;
  date: CalendarDate;
  enteredCount: number;
}

/** A course's class-level figures; also its entry in the programme report. */
export interface CourseSummary {
  courseId: string;
  code: string;
  title: string;
  faculty: PersonReference[];
  studentCount: number;
  coResults: CoResult[];
  bloomProfile: BloomProfile;
  attendance: AttendanceTotal;
  /** Students per band of `scorePct`; see `DISTRIBUTION_BANDS`. */
  scoreDistribution: number[];
  atRiskCount: number;
  pendingAssessments: PendingAssessment[];
}

export interface CourseReport extends CourseSummary {
  termId: string;
  programmeId: string;
  facultyIds: string[];
  settings: CalculationSettings;
  poResults: PoResult[];
  assessments: AssessmentResult[];
  /** In roll-number order. */
  students: CourseStudentRow[];
  computedAt: number;
}

export interface StudentAssessmentResult extends MarksTotal {
  assessmentId: string;
  name: string;
  kind: AssessmentKind;
  date: CalendarDate;
  status: 'blank' | 'partial' | 'complete' | 'absent';
  /** Null until the row is complete; 0 when absent. */
  scorePct: number | null;
  /** The weight that counts for this student so far: 0 until complete, or outside the best N. */
  countedWeightPct: number;
}

export interface StudentCoResult extends MarksTotal {
  coId: string;
  code: string;
  statement: string;
  strengthByPoId: Record<string, MappingStrength>;
  /** Null when no item of the CO is scored. */
  isAchieved: boolean | null;
}

export interface StudentCourseResult {
  courseId: string;
  programmeId: string;
  code: string;
  title: string;
  faculty: PersonReference[];
  /** In date order. */
  assessments: StudentAssessmentResult[];
  coResults: StudentCoResult[];
  bloomProfile: BloomProfile;
  total: MarksTotal;
  /** Weighted mean of the completed assessments other than the end-term. */
  internalPct: number | null;
  prediction: Prediction | null;
  attendance: AttendanceTotal;
}

/** Keyed by `getStudentReportId`. `summarizeStudentReport` derives the term's figures. */
export interface StudentReport {
  studentId: string;
  termId: string;
  name: string;
  rollNumber: string;
  resultByCourseId: Record<string, StudentCourseResult>;
}

export interface AtRiskStudent {
  studentId: string;
  name: string;
  rollNumber: string;
  projectedPct: number;
}

export interface ProgrammeCourseEntry extends CourseSummary {
  /** Only the students who have a projection. */
  projectedPctByStudentId: Record<string, number>;
  atRiskStudents: AtRiskStudent[];
}

/** A programme's figures; also its entry in the institution report. */
export interface ProgrammeSummary {
  programmeId: string;
  name: string;
  code: string;
  courseCount: number;
  poResults: PoResult[];
  /** The number of COs at levels 0, 1, 2 and 3; a blended figure is rounded down. */
  coCountByLevel: number[];
  bloomProfile: BloomProfile;
  attendance: AttendanceTotal;
  /** Enrolments per band of `scorePct`. */
  scoreDistribution: number[];
  /** Students per band of their mean course projection. */
  projectionDistribution: number[];
  /** Students at risk in at least one course, each once. */
  atRiskStudentIds: string[];
}

/** Keyed by `getProgrammeReportId`. */
export interface ProgrammeReport {
  programmeId: string;
  termId: string;
  settings: CalculationSettings;
  /** The programme's outcomes as they were while the term was open. */
  outcomes: ProgrammeOutcome[];
  summary: ProgrammeSummary;
  entryByCourseId: Record<string, ProgrammeCourseEntry>;
}

/** Keyed by term id. `summarizeInstitutionReport` derives the institution's figures. */
export interface InstitutionReport {
  termId: string;
  summaryByProgrammeId: Record<string, ProgrammeSummary>;
}

export function getStudentReportId(termId: string, studentId: string): string {
  return `${termId}_${studentId}`;
}

export function getProgrammeReportId(termId: string, programmeId: string): string {
  return `${termId}_${programmeId}`;
}

/** Keyed by course id. */
export const courseReportCollection = defineInstitutionCollection<CourseReport>('courseReports');
export const studentReportCollection = defineInstitutionCollection<StudentReport>('studentReports');
export const programmeReportCollection =
  defineInstitutionCollection<ProgrammeReport>('programmeReports');
export const institutionReportCollection =
  defineInstitutionCollection<InstitutionReport>('institutionReports');
