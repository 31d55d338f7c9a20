import type { CalendarDate } from '../dates';
import { defineInstitutionCollection } from '../paths';
import type { PersonReference } from '../people/types';

export const MAX_STUDENTS_PER_COURSE = 500;
export const MAX_ITEMS_PER_ASSESSMENT = 100;
export const MAX_ASSESSMENTS_PER_COURSE = 20;
export const MAX_OUTCOMES_PER_COURSE = 12;

export interface Course {
  id: string;
  programmeId: string;
  termId: string;
  code: string;
  title: string;
  faculty: PersonReference[];
  /** The ids of `faculty`, for rules and `array-contains` queries. */
  facultyIds: string[];
  /** Enrolled students, without the withdrawn. */
  studentCount: number;
  sections: string[];
  /** For `array-contains` search on the code and title. */
  searchPrefixes: string[];
}

export type MappingStrength = 1 | 2 | 3;

export interface CourseOutcome {
  id: string;
  code: string;
  statement: string;
  /** An unmapped PO has no key. */
  strengthByPoId: Record<string, MappingStrength>;
}

export const BLOOM_LEVELS = [1, 2, 3, 4, 5, 6] as const;

export type BloomLevel = (typeof BLOOM_LEVELS)[number];

export const BLOOM_LABELS: Record<BloomLevel, string> = {
  1: 'Remember',
  2: 'Understand',
  3: 'Apply',
  4: 'Analyse',
  5: 'Evaluate',
  6: 'Create',
};

export const ASSESSMENT_KINDS = ['quiz', 'midterm', 'endterm', 'assignment', 'lab'] as const;

export type AssessmentKind = (typeof ASSESSMENT_KINDS)[number];

export const ASSESSMENT_KIND_LABELS: Record<AssessmentKind, string> = {
  quiz: 'Quiz',
  midterm: 'Midterm',
  endterm: 'End-term',
  assignment: 'Assignment',
  lab: 'Lab',
};

export interface AssessmentItem {
  /** Unique in the course and never reused, because it is the id of the students' mark cells. */
  id: string;
  label: string;
  maxMarks: number;
  /** The marks are split equally among several COs. */
  coIds: string[];
  bloomLevel: BloomLevel;
}

/** Counts the best `bestCount` questions. A question's items are its sub-parts. */
export interface ChoiceGroup {
  id: string;
  bestCount: number;
  questions: { itemIds: string[] }[];
}

export interface Assessment {
  id: string;
  name: string;
  kind: AssessmentKind;
  date: CalendarDate;
  /** 0 when `groupId` is set: the group carries the weight. */
  weightPct: number;
  groupId: string | null;
  isLocked: boolean;
  items: AssessmentItem[];
  choiceGroups: ChoiceGroup[];
}

/** Assessments whose best `bestCount` share one weight, such as the best two of three tests. */
export interface AssessmentGroup {
  id: string;
  name: string;
  weightPct: number;
  bestCount: number;
}

export interface CoursePlan {
  courseId: string;
  outcomes: CourseOutcome[];
  assessments: Assessment[];
  assessmentGroups: AssessmentGroup[];
  /** The items of unlocked assessments, for the rules. `writeCoursePlan` derives it. */
  maxMarksByOpenItemId: Record<string, number>;
}

export interface Enrolment {
  studentId: string;
  name: string;
  rollNumber: string;
  status: 'enrolled' | 'withdrawn';
  section: string | null;
  labBatch: string | null;
  programmeId: string | null;
  batch: string | null;
  mentorId: string | null;
}

export interface CourseRoster {
  courseId: string;
  termId: string;
  enrolmentByStudentId: Record<string, Enrolment>;
  /** Everyone in `enrolmentByStudentId`, for `array-contains` queries. */
  studentIds: string[];
  /** Without the withdrawn, for the rules. `writeCourseWithRoster` derives both lists. */
  enrolledStudentIds: string[];
}

export const courseCollection = defineInstitutionCollection<Course>('courses');
/** Keyed by course id; exists for every course. */
export const coursePlanCollection = defineInstitutionCollection<CoursePlan>('coursePlans');
/** Keyed by course id; exists for every course. */
export const courseRosterCollection = defineInstitutionCollection<CourseRoster>('courseRosters');
