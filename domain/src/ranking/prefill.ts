import { minBy, pickBy, sumBy } from 'es-toolkit';

import type { Cohort } from '../people/cohorts';
import { countProgrammeFaculty } from './faculty';
import {
  type FigureEntry,
  type FigureSources,
  findScopeFigures,
  getAdmissionYear,
  getProgrammeType,
  listProgrammeIdsOfType,
} from './figures';
import type { FigureTable, FigureValues } from './types';

export interface PrefillSources extends FigureSources {
  cohorts: Pick<Cohort, 'programmeId' | 'batch' | 'studentCount'>[];
}

/** A batch is taken to be named after its year of admission: "2024", "2024–28". */
function countStudents(
  { cohorts }: PrefillSources,
  programmeIds: string[],
  includesYear: (admissionYear: number) => boolean,
): number | null {
  const includedCohorts = cohorts.filter(
    ({ programmeId, batch }) =>
      programmeIds.includes(programmeId ?? '') && includesYear(Number(batch?.match(/20\d\d/)?.[0])),
  );
  return sumBy(includedCohorts, ({ studentCount }) => studentCount) || null;
}

function getKnownValues(
  table: FigureTable,
  { scope, year }: FigureEntry,
  sources: PrefillSources,
): FigureValues {
  const programmeType = getProgrammeType(findScopeFigures(sources, scope.id));
  const countBatch = (batchYear: number): number | null =>
    countStudents(sources, [scope.id], (admissionYear) => admissionYear === batchYear);
  switch (table.id) {
    case 'intake':
      return { programmeType, admittedCount: countBatch(year) };
    case 'placement':
      return { finalYearCount: countBatch(getAdmissionYear(programmeType, year)) };
    case 'strength': {
      const programmeIds = listProgrammeIdsOfType(sources, scope.id);
      const isOnRoll = (admissionYear: number): boolean => admissionYear <= year;
      return { studentCount: countStudents(sources, programmeIds, isOnRoll) };
    }
    case 'facultyStrength':
      return countProgrammeFaculty(sources.facultyRecords, scope.id, year);
    default:
      return {};
  }
}

function getCarriedValues(
  table: FigureTable,
  { scope, year }: FigureEntry,
  sources: PrefillSources,
): FigureValues {
  const years = Object.entries(findScopeFigures(sources, scope.id));
  const carriedFields = table.fields.filter(({ isCarriedOver }) => isCarriedOver);
  return Object.fromEntries(
    carriedFields.map(({ id }) => {
      const enteredYears = years.filter(([, values]) => (values[id] ?? null) !== null);
      const [, values] = minBy(enteredYears, ([other]) => Math.abs(Number(other) - year)) ?? [];
      return [id, values?.[id] ?? null];
    }),
  );
}

/** Suggestions for the entry's empty fields. They count only once the admin saves them. */
export function getPrefill(
  table: FigureTable,
  entry: FigureEntry,
  sources: PrefillSources,
): FigureValues {
  const suggestions = {
    ...getCarriedValues(table, entry, sources),
    ...getKnownValues(table, entry, sources),
  };
  return pickBy(
    suggestions,
    (value, fieldId) => value !== null && entry.values[fieldId] === null,
  ) as FigureValues;
}
