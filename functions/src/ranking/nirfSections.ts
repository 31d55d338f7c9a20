import { formatDate } from '@sopan/domain/dates';
import { formatAcademicYear } from '@sopan/domain/fees/academicYears';
import { formatRupees, toRupees } from '@sopan/domain/fees/money';
import { FACULTY_FIELDS } from '@sopan/domain/ranking/faculty';
import {
  type FigureSources,
  findScopeFigures,
  formatTableYear,
  getAdmissionYear,
  getNumber,
  listEntries,
  listProgrammeIdsOfType,
  listScopes,
} from '@sopan/domain/ranking/figures';
import { NIRF_TABLES, NIRF_TITLES } from '@sopan/domain/ranking/nirfTables';
import type {
  FigureField,
  FigureTable,
  FigureValue,
  ProgrammeType,
} from '@sopan/domain/ranking/types';
import { range, sum } from 'es-toolkit';

import { formatAmountInWords } from '../pdf/amountInWords';
import type { ReportCell, ReportColumn, ReportRow, ReportTable } from '../pdf/report/types';

const INTAKE_YEAR_COUNT = 6;
const COHORT_COUNT = 3;
const FACULTY_COLUMN_WIDTHS = [2.6, 0.6, 1.7, 1, 1.7, 1.4, 1.25, 1.55, 1.55, 1.5];

export interface NirfSection {
  number: number;
  title: string;
  tables: ReportTable[];
}

function buildLabelColumn(heading: string, width = 1): ReportColumn {
  return { heading, width, align: 'left' };
}

function buildCell({ kind }: Pick<FigureField, 'kind'>, value: FigureValue): ReportCell {
  if (value === null) return null;
  if (kind === 'date') return { value, text: formatDate(String(value)) };
  if (kind !== 'amount') return value;
  return { value: toRupees(Number(value)), text: formatRupees(Number(value)) };
}

function formatWords(amountPaise: FigureValue): string | null {
  return amountPaise === null ? null : formatAmountInWords(Number(amountPaise));
}

/** Null while a programme lacks the figure, so that a partial sum is never passed off as the total. */
function sumProgrammes(
  sources: FigureSources,
  type: string,
  year: number,
  fieldId: string,
  defaultValue: number | null = null,
): number | null {
  const values = listProgrammeIdsOfType(sources, type).map(
    (id) => getNumber(findScopeFigures(sources, id)[year], fieldId) ?? defaultValue,
  );
  return values.every((value) => value !== null) ? sum(values) : null;
}

function buildIntakeTable(sources: FigureSources, reportingYear: number): ReportTable {
  const years = range(INTAKE_YEAR_COUNT).map((age) => reportingYear - age);
  return {
    kind: 'table',
    columns: [
      buildLabelColumn('Programme type', 2),
      ...years.map((year) => ({ heading: formatAcademicYear(year) })),
    ],
    rows: listScopes('programmeType', sources).map(({ id, label }) => ({
      cells: [label, ...years.map((year) => sumProgrammes(sources, id, year, 'sanctionedIntake'))],
    })),
  };
}

function buildPlacementTable(sources: FigureSources, reportingYear: number): ReportTable {
  const rows = listScopes('programmeType', sources).flatMap(({ id: type, label }) =>
    range(reportingYear - COHORT_COUNT + 1, reportingYear + 1).map((finalYear): ReportRow => {
      const admissionYear = getAdmissionYear(type as ProgrammeType, finalYear);
      const salaryPaise = getNumber(
        findScopeFigures(sources, type)[finalYear],
        'medianSalaryPaise',
      );
      const cells = [
        formatAcademicYear(admissionYear),
        sumProgrammes(sources, type, admissionYear, 'sanctionedIntake'),
        sumProgrammes(sources, type, admissionYear, 'admittedCount'),
        sumProgrammes(sources, type, admissionYear, 'lateralEntryCount', 0),
        formatAcademicYear(finalYear),
        sumProgrammes(sources, type, finalYear, 'graduatedCount'),
        sumProgrammes(sources, type, finalYear, 'placedCount'),
        sumProgrammes(sources, type, finalYear, 'higherStudiesCount'),
        buildCell({ kind: 'amount' }, salaryPaise),
        formatWords(salaryPaise),
      ];
      return { group: label, cells };
    }),
  );
  const headings = ['First year', 'Intake', 'Admitted', 'Lateral entry', 'Final year'];
  const outcomeHeadings = ['Graduated on time', 'Placed', 'Higher studies', 'Median salary (₹)'];
  const columns = [...headings, ...outcomeHeadings].map((heading) => ({ heading }));
  return {
    kind: 'table',
    groupHeading: 'Programme type',
    columns: [...columns, buildLabelColumn('Median salary in words', 2.4)],
    rows,
  };
}

/** One row per field, and one column per year or programme type. An amount also gets its words. */
function buildFieldTable(
  table: FigureTable,
  sources: FigureSources,
  reportingYear: number,
): ReportTable {
  const entries = listEntries(table, sources, reportingYear);
  const rows = table.fields.flatMap((field): ReportRow[] => {
    const { id, label, kind, group } = field;
    const values = entries.map((entry) => entry.values[id] ?? null);
    const cells = values.map((value) => buildCell(field, value));
    if (kind !== 'amount') return [{ group, cells: [label, ...cells] }];
    return [
      { group, cells: [`${label} (₹)`, ...cells] },
      { group, cells: [`${label}, in words`, ...values.map(formatWords)] },
    ];
  });
  const entryColumns = entries.map(({ scope, year }) => ({
    heading: table.scope === 'college' ? formatTableYear(table, year) : scope.label,
  }));
  return {
    kind: 'table',
    groupHeading: table.fields.some(({ group }) => group) ? 'Group' : undefined,
    columns: [buildLabelColumn(table.title), ...entryColumns],
    rows,
  };
}

export function buildFacultyTable({ facultyRecords }: FigureSources): ReportTable {
  return {
    kind: 'table',
    columns: FACULTY_FIELDS.map(({ label, kind }, index) => ({
      heading: label,
      width: FACULTY_COLUMN_WIDTHS[index],
      align: kind === 'text' ? 'left' : undefined,
    })),
    rows: facultyRecords.map(({ values }) => ({
      cells: FACULTY_FIELDS.map((field) => buildCell(field, values[field.id] ?? null)),
    })),
  };
}

/** Tables 1 and 3 add up the programmes of each type, and table 11 is the faculty table. */
const BUILDER_BY_NUMBER: Record<number, typeof buildIntakeTable> = {
  1: buildIntakeTable,
  3: buildPlacementTable,
  11: buildFacultyTable,
};

export function buildNirfSections(sources: FigureSources, reportingYear: number): NirfSection[] {
  return NIRF_TITLES.map((title, index) => {
    const number = index + 1;
    const buildTable = BUILDER_BY_NUMBER[number];
    const tables = buildTable
      ? [buildTable(sources, reportingYear)]
      : NIRF_TABLES.filter(({ nirfNumber }) => nirfNumber === number).map((table) =>
          buildFieldTable(table, sources, reportingYear),
        );
    return { number, title, tables };
  });
}
