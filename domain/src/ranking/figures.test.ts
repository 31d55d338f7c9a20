import { uniq } from 'es-toolkit';
import * as yup from 'yup';

import { getOverallCompleteness, getTableCompleteness, listEntries } from './figures';
import { getPrefill, type PrefillSources } from './prefill';
import { createTableSchema } from './schemas';
import { FIGURE_TABLES, findFigureTable } from './tables';
import type { FacultyRecord, FigureValues } from './types';

const YEAR = 2025;

function buildSources(fields: Partial<PrefillSources> = {}): PrefillSources {
  const programmes = [{ id: 'cse', code: 'CSE', name: 'Computer Science' }];
  return { programmes, figures: [], facultyRecords: [], cohorts: [], ...fields };
}

function prefillTable(tableId: string, sources: PrefillSources): FigureValues {
  const table = findFigureTable(tableId)!;
  return getPrefill(table, listEntries(table, sources, YEAR)[0]!, sources);
}

function listStrengthErrors(values: FigureValues): string[] {
  const schema = yup.object({ values: createTableSchema(findFigureTable('strength')!) });
  try {
    schema.validateSync({ values }, { abortEarly: false });
    return [];
  } catch (error) {
    return (error as yup.ValidationError).errors;
  }
}

function buildRecord(values: FigureValues): FacultyRecord {
  const defaults = { designation: 'Asst. Prof.', qualification: 'M.E.', joiningDate: '2020-07-01' };
  return { id: 'record', programmeId: 'cse', values: { ...defaults, ...values } };
}

test('no two tables share a field id', () => {
  const fieldIds = FIGURE_TABLES.flatMap(({ fields }) => fields.map(({ id }) => id));

  expect(uniq(fieldIds)).toEqual(fieldIds);
});

describe('sum checks', () => {
  test('the regions must add up to the total', () => {
    const regions = { withinStateCount: 80, outsideStateCount: 15, outsideCountryCount: 0 };

    expect(listStrengthErrors({ studentCount: 100, ...regions })).toEqual([
      'These add up to 95, but the total is 100.',
    ]);
  });

  test('the reimbursements must add up to the two categories', () => {
    const errors = listStrengthErrors({
      economicallyBackwardCount: 10,
      sociallyChallengedCount: 20,
      governmentFundedCount: 20,
      institutionFundedCount: 5,
      privatelyFundedCount: 0,
      unfundedCount: 6,
    });

    expect(errors).toEqual(['These add up to 31, but the two categories add up to 30.']);
  });

  test('a partly filled table can be saved', () => {
    expect(listStrengthErrors({ studentCount: 100, maleCount: 60 })).toEqual([]);
  });
});

describe('completeness', () => {
  test('a year counts once each required figure is entered, even as 0', () => {
    const valuesByYear = {
      [YEAR]: { publishedPatentCount: 0, grantedPatentCount: 0 },
      [YEAR - 1]: { publishedPatentCount: 4 },
    };
    const sources = buildSources({ figures: [{ scopeId: 'college', valuesByYear }] });

    const completeness = getTableCompleteness(findFigureTable('patents')!, sources, YEAR);

    expect(completeness).toEqual({ completeCount: 1, totalCount: 3 });
  });

  test('a new college is at 0%', () => {
    expect(getOverallCompleteness(buildSources(), YEAR).completePct).toBe(0);
  });
});

describe('prefill', () => {
  const cohorts = [
    { programmeId: 'cse', batch: '2025–29', studentCount: 58 },
    { programmeId: 'cse', batch: '2025–29', studentCount: 60 },
    { programmeId: 'cse', batch: '2024–28', studentCount: 90 },
  ];

  test("admissions come from the batch, and the intake from the nearest year's", () => {
    const valuesByYear = { 2021: { sanctionedIntake: 60 }, 2024: { sanctionedIntake: 120 } };
    const sources = buildSources({ cohorts, figures: [{ scopeId: 'cse', valuesByYear }] });

    expect(prefillTable('intake', sources)).toEqual({
      programmeType: 'ug4',
      sanctionedIntake: 120,
      admittedCount: 118,
    });
  });

  test('an entered figure is never replaced', () => {
    const figures = [{ scopeId: 'ug4', valuesByYear: { [YEAR]: { studentCount: 0 } } }];

    expect(prefillTable('strength', buildSources({ cohorts, figures }))).toEqual({});
  });

  test('faculty strength counts those who served the whole year', () => {
    const facultyRecords = [
      buildRecord({ designation: 'Professor & HOD', qualification: 'M.Tech, Ph.D' }),
      buildRecord({ designation: 'Assoc. Professor', leavingDate: '2026-04-30' }),
      buildRecord({}),
      buildRecord({ joiningDate: '2025-09-01' }),
      buildRecord({ leavingDate: '2026-01-15' }),
      buildRecord({ associationType: 'Visiting' }),
    ];

    expect(prefillTable('facultyStrength', buildSources({ facultyRecords }))).toEqual({
      professorCount: 1,
      associateCount: 1,
      assistantCount: 1,
      doctorateCount: 1,
      mastersCount: 2,
    });
  });
});
