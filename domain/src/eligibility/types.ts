import { defineInstitutionCollection } from '../paths';
import type { PersonReference } from '../people/types';
import type { AttendanceTotal } from '../reports/types';

export const MAX_CUSTOM_RULE_COUNT = 5;

export const CUSTOM_METRICS = ['internalMarks', 'courseAttendance'] as const;

export type CustomMetric = (typeof CUSTOM_METRICS)[number];

export const CUSTOM_METRIC_LABELS: Record<CustomMetric, string> = {
  internalMarks: 'Internal marks',
  courseAttendance: 'Attendance',
};

/** A minimum that the student must reach in each course. */
export interface CustomRule {
  name: string;
  metric: CustomMetric;
  minimumPct: number;
}

export const ATTENDANCE_SCOPES = ['term', 'course', 'off'] as const;

export interface EligibilityRules {
  /** Where the institution's minimum attendance applies. */
  attendanceScope: (typeof ATTENDANCE_SCOPES)[number];
  requiresNoOverdue: boolean;
  customRules: CustomRule[];
}

/** These apply until an admin saves others. */
export const DEFAULT_ELIGIBILITY_RULES: EligibilityRules = {
  attendanceScope: 'term',
  requiresNoOverdue: true,
  customRules: [],
};

export interface Figure {
  /** Null for the term's aggregate. */
  courseCode: string | null;
  valuePct: number;
  /** Null for marks. */
  attendance: AttendanceTotal | null;
}

export interface MinimumCheck {
  kind: 'attendance' | 'custom';
  name: string;
  isMet: boolean;
  metric: CustomMetric;
  minimumPct: number;
  /** Lowest first. Empty while nothing is recorded, which meets the rule. */
  figures: Figure[];
}

export interface DuesCheck {
  kind: 'dues';
  name: string;
  isMet: boolean;
  overduePaise: number;
}

export type RuleCheck = MinimumCheck | DuesCheck;

export interface EligibilityOverride {
  isEligible: boolean;
  note: string;
  author: PersonReference;
  createdAt: number;
}

export interface EligibilityDecision {
  /** One per rule that applies. */
  checks: RuleCheck[];
  /** The unmet rules: "attendance", "dues" or a custom rule's name. */
  reasons: string[];
  override: EligibilityOverride | null;
  isEligible: boolean;
}

export interface EligibilityStatus extends EligibilityDecision {
  /** The id of the student's report for the term. */
  id: string;
  termId: string;
  studentId: string;
  name: string;
  rollNumber: string;
  programmeId: string | null;
  section: string | null;
}

/** Null matches every value. */
export interface EligibilityFilter {
  termId: string;
  programmeId: string | null;
  section: string | null;
  isEligible: boolean | null;
}

/** The equality conditions that select the statuses of `filter`. */
export function listFilterConditions(
  filter: EligibilityFilter,
): [fieldName: keyof EligibilityFilter, value: string | boolean][] {
  const fieldNames = ['termId', 'programmeId', 'section', 'isEligible'] as const;
  return fieldNames.flatMap((fieldName) => {
    const value = filter[fieldName];
    return value === null ? [] : [[fieldName, value]];
  });
}

export const ELIGIBILITY_RULES_ID = 'current';

export const eligibilityRulesCollection =
  defineInstitutionCollection<EligibilityRules>('eligibilityRules');
export const eligibilityStatusCollection =
  defineInstitutionCollection<EligibilityStatus>('eligibilityStatuses');
