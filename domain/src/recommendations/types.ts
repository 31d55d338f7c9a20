import type { ActionSubject } from '../actions/subjects';
import { defineInstitutionCollection } from '../paths';

/** Most urgent first. */
export const RULE_CODES = [
  'atRisk',
  'lowAttendance',
  'poBelowTarget',
  'fallingMarks',
  'missedAssessment',
  'reviseCo',
  'practiseFundamentals',
  'improvementArea',
  'planGap',
] as const;

export type RuleCode = (typeof RULE_CODES)[number];

/** All of an institution's admins share one recommendation per rule and term. */
export const ADMINS_TARGET = { id: 'admins', role: 'admin' } as const;

export interface RecommendationTarget {
  /** A membership id, or `ADMINS_TARGET.id`. */
  id: string;
  role: 'admin' | 'faculty' | 'student';
}

/** One case of a rule's condition. Its id stays the same for as long as the condition holds. */
export interface Finding {
  id: string;
  programmeId: string;
  title: string;
  /** The numbers behind the finding. */
  evidence: string;
  nextStep: string;
  /** Percentage points short of the rule's limit; orders the findings of one rule. */
  shortfall: number;
  subject: ActionSubject;
}

export interface TargetedFinding {
  ruleCode: RuleCode;
  target: RecommendationTarget;
  finding: Finding;
}

/** Keyed by `getRecommendationId`, so a rule has at most one per target and term. */
export interface Recommendation {
  id: string;
  termId: string;
  ruleCode: RuleCode;
  /** The index of `ruleCode` in `RULE_CODES`, for ordered queries. */
  urgencyRank: number;
  targetId: string;
  targetRole: RecommendationTarget['role'];
  /** A source is a course, or a programme for its POs. Each source replaces only its own entry. */
  findingsBySourceId: Record<string, Finding[]>;
  /** The keys of `findingsBySourceId`, for `array-contains` queries. */
  sourceIds: string[];
  /** Every programme that has had a finding here. */
  programmeIds: string[];
  /** Absent until the first dismissal or ended finding. */
  dismissedFindingIds?: string[];
  /** Absent until the first action. */
  actionIdByFindingId?: Record<string, string>;
}

export function getRecommendationId(termId: string, ruleCode: RuleCode, targetId: string): string {
  return `${termId}_${ruleCode}_${targetId}`;
}

export function getRecommendationTargetId(recommendationId: string): string {
  return recommendationId.slice(recommendationId.lastIndexOf('_') + 1);
}

export const recommendationCollection =
  defineInstitutionCollection<Recommendation>('recommendations');
