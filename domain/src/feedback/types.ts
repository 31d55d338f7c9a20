import type { CalendarDate } from '../dates';
import { defineInstitutionCollection } from '../paths';
import type { PersonReference } from '../people/types';

export const RATING_VALUES = [1, 2, 3, 4, 5] as const;
export const MAX_RATING = 5;

/** Two successive averages would reveal one response, so results change only in steps of this. */
export const PUBLICATION_BATCH_SIZE = 5;

/** `course` is filled in by students; `skills` is the rubric on which faculty rate students. */
export const FEEDBACK_FORM_KINDS = ['course', 'skills'] as const;

export type FeedbackFormKind = (typeof FEEDBACK_FORM_KINDS)[number];

export interface FeedbackItem {
  /** Changes with the wording, so that ratings of different questions are never pooled. */
  id: string;
  /** A word or two, for charts: "Clarity". */
  label: string;
  statement: string;
}

/** Keyed by kind. `DEFAULT_FORM_ITEMS` applies until an admin saves one. */
export interface FeedbackForm {
  kind: FeedbackFormKind;
  items: FeedbackItem[];
}

export interface RatedItem extends FeedbackItem {
  rating: number;
}

export interface RatingAverage {
  /** 1–5, not rounded. */
  average: number;
  ratingCount: number;
}

export interface ItemAverage extends FeedbackItem, RatingAverage {}

/**
 * The published aggregate of one course, keyed by course id. It does not exist below
 * `PUBLICATION_BATCH_SIZE` responses, and no client can learn the count between two publications.
 */
export interface FeedbackReport {
  courseId: string;
  programmeId: string;
  termId: string;
  termStartDate: CalendarDate;
  code: string;
  title: string;
  faculty: PersonReference[];
  facultyIds: string[];
  /** The responses covered: a multiple of `PUBLICATION_BATCH_SIZE`. */
  responseCount: number;
  items: ItemAverage[];
  /** The students' confidence in each CO. A CO with too few ratings has no key. */
  confidenceByCoId: Record<string, RatingAverage>;
}

/** The comments of a course's published responses, keyed by course id. */
export interface FeedbackComments {
  courseId: string;
  /** Everyone who has taught the course at a publication; the rules refuse them as admins too. */
  facultyUserIds: string[];
  /** Sorted by text, so that the order says nothing about when each was written. */
  comments: string[];
}

/** One course's rating of one student on the skills rubric. */
export interface SkillRating {
  courseId: string;
  termId: string;
  studentId: string;
  ratedBy: PersonReference;
  /** Without the skills that the faculty member skipped. */
  items: RatedItem[];
  updatedAt: number;
}

export const feedbackFormCollection = defineInstitutionCollection<FeedbackForm>('feedbackForms');
export const feedbackReportCollection =
  defineInstitutionCollection<FeedbackReport>('feedbackReports');
export const feedbackCommentsCollection =
  defineInstitutionCollection<FeedbackComments>('feedbackComments');
/** Keyed by `{courseId}_{studentId}`. */
export const skillRatingCollection = defineInstitutionCollection<SkillRating>('skillRatings');
