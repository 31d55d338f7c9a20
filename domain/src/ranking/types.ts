import { defineInstitutionCollection } from '../paths';

export const MAX_FACULTY_RECORD_COUNT = 1500;

export const PROGRAMME_TYPES = {
  ug4: { label: 'UG, 4 years', durationYears: 4, isUndergraduate: true },
  ug3: { label: 'UG, 3 years', durationYears: 3, isUndergraduate: true },
  ug5: { label: 'UG, 5 years', durationYears: 5, isUndergraduate: true },
  pg2: { label: 'PG, 2 years', durationYears: 2, isUndergraduate: false },
} as const;

export type ProgrammeType = keyof typeof PROGRAMME_TYPES;

/** An amount is in paise, and a date is a `CalendarDate`. Null is "not entered", never 0. */
export type FigureValue = number | string | null;

/** Keyed by field id. */
export type FigureValues = Record<string, FigureValue>;

export interface FigureOption {
  value: string;
  label: string;
}

export type FigureField = {
  /** Unique among all tables, which share one record per scope and year. */
  id: string;
  label: string;
  hint?: string;
  /** Successive fields with the same group share a heading. */
  group?: string;
  /** A table is complete without it. */
  isOptional?: true;
  /** Rarely changes, so a new year starts with the nearest year's value. */
  isCarriedOver?: true;
} & (
  | { kind: 'count' | 'decimal'; max?: number }
  | { kind: 'amount' | 'text' | 'date' }
  | { kind: 'choice'; options: FigureOption[] }
);

/** Compares two sums, once every field of both is entered. */
export interface SumCheck {
  partIds: string[];
  totalIds: string[];
  relation: 'equals' | 'atMost';
  /** Completes "These add up to 470, but … 480." */
  totalDescription: string;
}

export interface FigureTable {
  id: string;
  title: string;
  /** The NIRF data table that it fills; null when only NBA asks for it. */
  nirfNumber: number | null;
  /** What one set of figures describes. */
  scope: 'college' | 'programmeType' | 'programme' | 'undergraduateProgramme';
  /** The reporting year and those before it. */
  yearCount: number;
  yearKind: 'academic' | 'financial' | 'calendar';
  fields: FigureField[];
  checks?: SumCheck[];
}

export const COLLEGE_SCOPE_ID = 'college';

/** Keyed by `scopeId`: `COLLEGE_SCOPE_ID`, a `ProgrammeType` or a programme id. */
export interface YearlyFigures {
  scopeId: string;
  /** Keyed by the year in which the academic or financial year starts. */
  valuesByYear: Record<string, FigureValues>;
}

export interface FacultyRecord {
  id: string;
  /** The programme whose NBA faculty figures count this person. */
  programmeId: string | null;
  /** The values of `FACULTY_FIELDS`. */
  values: FigureValues;
}

export interface FacultyTable {
  records: FacultyRecord[];
}

export const yearlyFiguresCollection = defineInstitutionCollection<YearlyFigures>('yearlyFigures');
export const facultyTableCollection = defineInstitutionCollection<FacultyTable>('facultyTables');

/** An institution has one faculty table. */
export const FACULTY_TABLE_ID = 'current';
