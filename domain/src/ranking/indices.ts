import { meanBy, range, sumBy } from 'es-toolkit';

import { roundTo } from '../numbers';
import { getAdmissionYear, getNumber, getProgrammeType } from './figures';
import {
  type Batch,
  countBatchSeats,
  getBatchSharePct,
  getCadreIndex,
  getEnrolmentMarks,
  getEnrolmentRatio,
  getPerformanceIndex,
  getQualificationIndex,
  getStudentFacultyMarks,
  getStudentFacultyRatio,
} from './indexFormulas';
import { STUDY_YEARS } from './tables';
import { PROGRAMME_TYPES, type YearlyFigures } from './types';

export const AVERAGED_YEAR_COUNT = 3;
const TREND_YEAR_COUNT = 6;

type ValuesByYear = YearlyFigures['valuesByYear'];

interface IndexDefinition {
  title: string;
  formula: string;
  /** The table of yearly figures that is particular to the index. */
  tableId: string;
  maxMarks: number;
  /** Null when a figure that it needs is missing. */
  computeYear: (valuesByYear: ValuesByYear, year: number) => number | null;
  /** By default the index is its own marks. */
  getMarks?: (mean: number) => number;
}

export interface IndexResult extends Omit<IndexDefinition, 'computeYear' | 'getMarks'> {
  /** The years that have a value, oldest first. */
  trend: { year: number; value: number }[];
  /** The part of `trend` that the mean covers: its last year and the two years before that. */
  averagedPoints: { year: number; value: number }[];
  mean: number | null;
  /** Self-assessed. */
  marks: number | null;
}

/** Null unless every one of `fieldIds` is entered. */
function readNumbers<FieldId extends string>(
  valuesByYear: ValuesByYear,
  year: number,
  fieldIds: FieldId[],
): Record<FieldId, number> | null {
  const values = valuesByYear[year];
  const isComplete = fieldIds.every((id) => getNumber(values, id) !== null);
  return isComplete ? (values as Record<FieldId, number>) : null;
}

function readBatch(valuesByYear: ValuesByYear, admissionYear: number): Batch | null {
  const intake = readNumbers(valuesByYear, admissionYear, ['sanctionedIntake', 'admittedCount']);
  return (
    intake && {
      sanctionedIntake: intake.sanctionedIntake,
      admittedCount: intake.admittedCount + (getNumber(intake, 'supernumeraryCount') ?? 0),
      lateralEntryCount: getNumber(intake, 'lateralEntryCount') ?? 0,
    }
  );
}

function readGraduatingBatch(valuesByYear: ValuesByYear, finalYear: number): Batch | null {
  return readBatch(valuesByYear, getAdmissionYear(getProgrammeType(valuesByYear), finalYear));
}

/** S: the seats of every year of study after the first, and the department's PG seats. */
function countSeats(valuesByYear: ValuesByYear, year: number): number | null {
  const { durationYears } = PROGRAMME_TYPES[getProgrammeType(valuesByYear)];
  const batches = range(1, durationYears).map((age) => readBatch(valuesByYear, year - age));
  if (!batches.every((batch) => batch !== null)) return null;
  const postgraduateSeatCount = getNumber(valuesByYear[year], 'postgraduateSeatCount') ?? 0;
  return sumBy(batches, countBatchSeats) + postgraduateSeatCount;
}

function defineFacultyFormula<FieldId extends string>(
  fieldIds: FieldId[],
  compute: (seatCount: number, counts: Record<FieldId, number>) => number | null,
): IndexDefinition['computeYear'] {
  return (valuesByYear, year) => {
    const seatCount = countSeats(valuesByYear, year);
    const counts = readNumbers(valuesByYear, year, fieldIds);
    return seatCount === null || counts === null ? null : compute(seatCount, counts);
  };
}

function definePerformanceIndex(studyYear: number): IndexDefinition {
  return {
    title: `Academic performance, year ${studyYear}`,
    formula: 'Mean GPA of those promoted × promoted ÷ appeared',
    tableId: 'academicPerformance',
    maxMarks: 10,
    computeYear: (valuesByYear, year) => {
      const read = (name: string): number | null =>
        getNumber(valuesByYear[year], `year${studyYear}${name}`);
      const meanGpa = read('MeanGpa');
      const promotedCount = read('PromotedCount');
      const appearedCount = read('AppearedCount');
      if (meanGpa === null || promotedCount === null || appearedCount === null) return null;
      return getPerformanceIndex(meanGpa, promotedCount, appearedCount);
    },
  };
}

const CADRE_FIELD_IDS = ['professorCount', 'associateCount', 'assistantCount'] as const;

const INDEX_DEFINITIONS: IndexDefinition[] = [
  {
    title: 'Enrolment ratio',
    formula: '(First-year admissions + supernumerary) ÷ sanctioned intake',
    tableId: 'intake',
    maxMarks: 20,
    getMarks: getEnrolmentMarks,
    computeYear: (valuesByYear, year) => {
      const batch = readBatch(valuesByYear, year);
      return batch && getEnrolmentRatio(batch);
    },
  },
  {
    title: 'Success rate',
    formula: '100 × on-time graduates ÷ the larger of batch size and intake + lateral entry',
    tableId: 'placement',
    maxMarks: 15,
    getMarks: (mean) => 0.15 * mean,
    computeYear: (valuesByYear, year) => {
      const batch = readGraduatingBatch(valuesByYear, year);
      const counts = readNumbers(valuesByYear, year, ['graduatedCount']);
      if (!batch || !counts) return null;
      const batchSize = batch.admittedCount + batch.lateralEntryCount;
      return getBatchSharePct(counts.graduatedCount, batchSize, batch);
    },
  },
  ...STUDY_YEARS.map(definePerformanceIndex),
  {
    title: 'Placement index',
    formula:
      '100 × (placed + higher studies + entrepreneurs) ÷ the larger of the final year and intake + lateral entry',
    tableId: 'placement',
    maxMarks: 30,
    getMarks: (mean) => 0.3 * mean,
    computeYear: (valuesByYear, year) => {
      const batch = readGraduatingBatch(valuesByYear, year);
      const outcomeIds = ['placedCount', 'higherStudiesCount', 'entrepreneurCount'] as const;
      const counts = readNumbers(valuesByYear, year, ['finalYearCount', ...outcomeIds]);
      if (!batch || !counts) return null;
      const settledCount = sumBy(outcomeIds, (id) => counts[id]);
      return getBatchSharePct(settledCount, counts.finalYearCount, batch);
    },
  },
  {
    title: 'Student-faculty ratio',
    formula:
      'S ÷ faculty, where S is the intake after the first year, lateral entry up to 10%, and PG seats',
    tableId: 'facultyStrength',
    maxMarks: 30,
    getMarks: getStudentFacultyMarks,
    computeYear: defineFacultyFormula([...CADRE_FIELD_IDS], getStudentFacultyRatio),
  },
  {
    title: 'Faculty qualification',
    formula: "2.5 × (10 × PhD + 4 × master's) ÷ (S ÷ 20)",
    tableId: 'facultyStrength',
    maxMarks: 25,
    computeYear: defineFacultyFormula(['doctorateCount', 'mastersCount'], (seatCount, counts) =>
      getQualificationIndex(seatCount, counts.doctorateCount, counts.mastersCount),
    ),
  },
  {
    title: 'Faculty cadre',
    formula:
      '12.5 × (professors + 0.6 × associates + 0.4 × assistants), each as available ÷ required',
    tableId: 'facultyStrength',
    maxMarks: 25,
    computeYear: defineFacultyFormula([...CADRE_FIELD_IDS], getCadreIndex),
  },
];

/** The indices of one programme, from its figures up to `lastYear`. */
export function computeIndices(valuesByYear: ValuesByYear, lastYear: number): IndexResult[] {
  const years = range(lastYear - TREND_YEAR_COUNT + 1, lastYear + 1);
  return INDEX_DEFINITIONS.map(({ computeYear, getMarks = (mean) => mean, ...definition }) => {
    const trend = years.flatMap((year) => {
      const value = computeYear(valuesByYear, year);
      return value === null ? [] : [{ year, value: roundTo(value, 2) }];
    });
    const latestYear = trend.at(-1)?.year ?? lastYear;
    const averagedPoints = trend.filter(({ year }) => year > latestYear - AVERAGED_YEAR_COUNT);
    if (trend.length === 0)
      return { ...definition, trend, averagedPoints, mean: null, marks: null };
    const mean = roundTo(
      meanBy(averagedPoints, ({ value }) => value),
      2,
    );
    const marks = Math.min(roundTo(getMarks(mean), 2), definition.maxMarks);
    return { ...definition, trend, averagedPoints, mean, marks };
  });
}
