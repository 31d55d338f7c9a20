import { maxBy, range, sumBy, uniq } from 'es-toolkit';

import type { CalendarDate } from '../dates';
import { formatAcademicYear, getAcademicYear } from '../fees/academicYears';
import type { Programme } from '../institution/types';
import { getPercentage } from '../numbers';
import { FACULTY_FIELDS } from './faculty';
import { FIGURE_TABLES } from './tables';
import {
  COLLEGE_SCOPE_ID,
  type FacultyRecord,
  type FigureField,
  type FigureTable,
  type FigureValues,
  PROGRAMME_TYPES,
  type ProgrammeType,
  type YearlyFigures,
} from './types';

/** Everything that an institution has entered. */
export interface FigureSources {
  programmes: Pick<Programme, 'id' | 'code' | 'name'>[];
  figures: YearlyFigures[];
  facultyRecords: FacultyRecord[];
}

export interface FigureScope {
  id: string;
  label: string;
}

/** One form's worth of a table. */
export interface FigureEntry {
  scope: FigureScope;
  year: number;
  values: FigureValues;
  enteredCount: number;
  requiredCount: number;
}

export interface Completeness {
  completeCount: number;
  totalCount: number;
}

/** The last academic year that has ended, which is the one that a submission reports. */
export function getDefaultReportingYear(today: CalendarDate): number {
  return getAcademicYear(today) - 1;
}

export function formatTableYear({ yearKind }: FigureTable, year: number): string {
  return yearKind === 'calendar' ? String(year) : formatAcademicYear(year);
}

/** Newest first. */
export function listTableYears({ yearCount }: FigureTable, reportingYear: number): number[] {
  return range(yearCount).map((age) => reportingYear - age);
}

export function findScopeFigures(
  { figures }: Pick<FigureSources, 'figures'>,
  scopeId: string,
): YearlyFigures['valuesByYear'] {
  return figures.find((entry) => entry.scopeId === scopeId)?.valuesByYear ?? {};
}

export function getNumber(values: FigureValues | undefined, fieldId: string): number | null {
  const value = values?.[fieldId];
  return typeof value === 'number' ? value : null;
}

/** The type that the latest year states; a four-year degree until one does. */
export function getProgrammeType(valuesByYear: YearlyFigures['valuesByYear']): ProgrammeType {
  const typedYears = Object.entries(valuesByYear).filter(([, values]) => values.programmeType);
  const [, latestValues] = maxBy(typedYears, ([year]) => Number(year)) ?? [];
  return (latestValues?.programmeType ?? 'ug4') as ProgrammeType;
}

export function getAdmissionYear(type: ProgrammeType, finalYear: number): number {
  return finalYear - PROGRAMME_TYPES[type].durationYears + 1;
}

export function listProgrammeIdsOfType(sources: FigureSources, type: string): string[] {
  return sources.programmes
    .map(({ id }) => id)
    .filter((id) => getProgrammeType(findScopeFigures(sources, id)) === type);
}

export function listScopes(kind: FigureTable['scope'], sources: FigureSources): FigureScope[] {
  if (kind === 'college') return [{ id: COLLEGE_SCOPE_ID, label: 'Whole college' }];
  const programmes = sources.programmes.map(({ id, name }) => ({
    scope: { id, label: name },
    type: getProgrammeType(findScopeFigures(sources, id)),
  }));
  if (kind === 'programmeType') {
    const types = uniq(programmes.map(({ type }) => type));
    return types.map((id) => ({ id, label: PROGRAMME_TYPES[id].label }));
  }
  return programmes
    .filter(({ type }) => kind === 'programme' || PROGRAMME_TYPES[type].isUndergraduate)
    .map(({ scope }) => scope);
}

export function listMissingFields(fields: FigureField[], values: FigureValues): FigureField[] {
  return fields.filter(({ id, isOptional }) => !isOptional && (values[id] ?? null) === null);
}

/** By scope, then newest year first. */
export function listEntries(
  table: FigureTable,
  sources: FigureSources,
  reportingYear: number,
): FigureEntry[] {
  const requiredCount = listMissingFields(table.fields, {}).length;
  return listScopes(table.scope, sources).flatMap((scope) => {
    const valuesByYear = findScopeFigures(sources, scope.id);
    return listTableYears(table, reportingYear).map((year) => {
      const values = Object.fromEntries(
        table.fields.map(({ id }) => [id, valuesByYear[year]?.[id] ?? null]),
      );
      const enteredCount = requiredCount - listMissingFields(table.fields, values).length;
      return { scope, year, values, enteredCount, requiredCount };
    });
  });
}

export function getTableCompleteness(
  table: FigureTable,
  sources: FigureSources,
  reportingYear: number,
): Completeness {
  const entries = listEntries(table, sources, reportingYear);
  const completeEntries = entries.filter((entry) => entry.enteredCount === entry.requiredCount);
  return { completeCount: completeEntries.length, totalCount: entries.length };
}

export function getFacultyCompleteness(records: FacultyRecord[]): Completeness {
  const completeRecords = records.filter(
    ({ values }) => listMissingFields(FACULTY_FIELDS, values).length === 0,
  );
  return { completeCount: completeRecords.length, totalCount: records.length };
}

/** A table with nothing to fill in yet, such as an empty faculty table, is at 0. */
export function getCompletePct({ completeCount, totalCount }: Completeness): number {
  return getPercentage(completeCount, totalCount) ?? 0;
}

/** Every table weighs the same. Rounded down, so that 100 means complete. */
export function getOverallCompleteness(
  sources: FigureSources,
  reportingYear: number,
): { completePct: number; incompleteTableCount: number } {
  const tablePcts = [
    ...FIGURE_TABLES.map((table) => getTableCompleteness(table, sources, reportingYear)),
    getFacultyCompleteness(sources.facultyRecords),
  ].map(getCompletePct);
  return {
    completePct: Math.floor(sumBy(tablePcts, (pct) => pct) / tablePcts.length),
    incompleteTableCount: tablePcts.filter((pct) => pct < 100).length,
  };
}
