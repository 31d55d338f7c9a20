import type { CalendarDate, TimeZone } from '../dates';
import { defineCollection, defineInstitutionCollection } from '../paths';
import type { Role } from '../people/types';

/** The version of every document stored under an institution. */
export const DATA_FORMAT_VERSION = 1;

export const MODULE_NAMES = [
  'attendance',
  'actions',
  'fees',
  'eligibility',
  'leave',
  'feedback',
  'notices',
  'accreditation',
] as const;

export type ModuleName = (typeof MODULE_NAMES)[number];

export interface LevelThresholds {
  level3Pct: number;
  level2Pct: number;
  level1Pct: number;
}

/** Every setting that a result depends on. Closing a term stores a copy. */
export interface CalculationSettings extends LevelThresholds {
  coThresholdPct: number;
  minAttendancePct: number;
  isPredictionDamped: boolean;
  /** `weighted` blends the internal and end-term levels by `internalWeightPct`. */
  coMethod: 'pooled' | 'weighted';
  internalWeightPct: number;
  poMethod: 'weightedMean' | 'strengthScaled';
  /** The share of direct attainment in a pack's overall attainment. */
  directWeightPct: number;
}

export const DEFAULT_SETTINGS: CalculationSettings = {
  coThresholdPct: 60,
  level3Pct: 70,
  level2Pct: 60,
  level1Pct: 50,
  minAttendancePct: 75,
  isPredictionDamped: true,
  coMethod: 'pooled',
  internalWeightPct: 40,
  poMethod: 'weightedMean',
  directWeightPct: 80,
};

export interface Institution {
  id: string;
  formatVersion: number;
  name: string;
  /** The `FileStore` path of a PNG. A new logo gets a new path. */
  logoPath: string | null;
  /** `#RRGGBB`; null uses Sopan's indigo. */
  brandColor: string | null;
  timeZone: TimeZone;
  settings: CalculationSettings;
  /** True once an admin has saved the name or thresholds; completes the first checklist step. */
  isReviewed: boolean;
  enabledModules: ModuleName[];
  /** Home card ids. Cards that are not listed follow in their default order. */
  cardOrderByRole: Partial<Record<Role, string[]>>;
  createdAt: number;
}

export interface Term {
  id: string;
  name: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  status: 'open' | 'closed';
  /** The settings at closing; null while the term is open. */
  frozenSettings: CalculationSettings | null;
  /** Courses of a closed term that accept changes again. */
  reopenedCourseIds: string[];
}

export const DEFAULT_PO_TARGET = 2;

export interface ProgrammeOutcome {
  id: string;
  kind: 'po' | 'pso';
  code: string;
  statement: string;
  /** On the 0–3 attainment scale. */
  target: number;
}

export interface Programme {
  id: string;
  name: string;
  code: string;
  outcomes: ProgrammeOutcome[];
}

export const institutionCollection = defineCollection<Institution, []>(() => 'institutions');
export const termCollection = defineInstitutionCollection<Term>('terms');
export const programmeCollection = defineInstitutionCollection<Programme>('programmes');
