import type { AssessmentItem } from '@sopan/domain/courses/types';
import { RefusalError } from '@sopan/domain/errors';
import type { Worksheet } from '@sopan/domain/files/types';
import { DEFAULT_SETTINGS } from '@sopan/domain/institution/types';
import { detectLayout } from '@sopan/domain/marksTransfer/detectLayout';
import { findEitherOrPairs } from '@sopan/domain/marksTransfer/eitherOr';
import { getMarksColumns, readMarkRows } from '@sopan/domain/marksTransfer/readMarkRows';
import {
  type ItemDescription,
  type MarkRow,
  NO_LAYOUT_HINTS,
  type ValidationError,
} from '@sopan/domain/marksTransfer/types';
import {
  findBestWorksheetIndex,
  findLayoutProblem,
  NO_ROLL_NUMBER_COLUMN_MESSAGE,
  selectMarksWorksheets,
} from '@sopan/domain/marksTransfer/worksheets';
import type { MarkValue } from '@sopan/domain/records/types';
import type { Achievement } from '@sopan/domain/reports/types';
import { scoreAssessment } from '@sopan/domain/scoring/assessmentScore';
import { getAchievement } from '@sopan/domain/scoring/attainment';
import { getCoTotal } from '@sopan/domain/scoring/marksTotals';
import { compareNaturally } from '@sopan/domain/text';
import { pick, uniq } from 'es-toolkit';

export interface MarksInspection {
  items: ItemDescription[];
  /** A cell with a validation error is null. */
  rows: { rollNumber: string; marks: MarkValue[] }[];
  /** With the default thresholds. An item without a maximum is left out. */
  attainment: (Achievement & { coCode: string })[];
  validationErrors: ValidationError[];
  /** Present when the workbook has several worksheets of marks. */
  worksheets?: { selected: string; names: string[] };
}

function computeAttainment(
  descriptions: ItemDescription[],
  rows: MarkRow[],
): MarksInspection['attainment'] {
  // CO attainment does not depend on the Bloom level, so a missing one can take any value.
  const items = descriptions.flatMap(
    ({ label, maxMarks, coCodes, bloomLevel }, index): AssessmentItem[] =>
      maxMarks === null
        ? []
        : [{ id: String(index), label, maxMarks, coIds: coCodes, bloomLevel: bloomLevel ?? 1 }],
  );
  const choiceGroups = findEitherOrPairs(descriptions, rows).map((pair, index) => ({
    id: String(index),
    bestCount: 1,
    questions: pair.map((indexes) => ({ itemIds: indexes.map(String) })),
  }));
  const scores = rows.map(({ marks }) => {
    const cells = marks.map((value, index) => [
      index,
      { value: value ?? null, editedAt: 0, editedBy: '' },
    ]);
    return scoreAssessment({ items, choiceGroups, isLocked: false }, Object.fromEntries(cells));
  });
  const coCodes = uniq(descriptions.flatMap((description) => description.coCodes));
  return coCodes.sort(compareNaturally).map((coCode) => {
    const totals = scores.map(({ countedItems }) => getCoTotal(countedItems, coCode));
    return { coCode, ...getAchievement(totals, DEFAULT_SETTINGS) };
  });
}

function createRefusal(userMessage: string): RefusalError {
  return new RefusalError('invalid-argument', userMessage, { userMessage });
}

/** What an import into an assessment without items makes of a file, with no roster to match. */
export function inspectMarks(allWorksheets: Worksheet[]): MarksInspection {
  const worksheets = selectMarksWorksheets(allWorksheets, NO_LAYOUT_HINTS);
  const worksheet = worksheets[findBestWorksheetIndex(worksheets, NO_LAYOUT_HINTS)];
  const layout = worksheet && detectLayout(worksheet.rows, NO_LAYOUT_HINTS);
  if (!worksheet || !layout) throw createRefusal(NO_ROLL_NUMBER_COLUMN_MESSAGE);
  const problem = findLayoutProblem(worksheet, layout, NO_LAYOUT_HINTS);
  if (problem) throw createRefusal(problem);

  const items = getMarksColumns(layout).map((column) =>
    pick(column, ['label', 'maxMarks', 'coCodes', 'bloomLevel']),
  );
  const { rows, validationErrors } = readMarkRows(
    worksheet.rows,
    layout,
    NO_LAYOUT_HINTS.rollNumbers,
  );
  const names = worksheets.map(({ name }) => name);
  return {
    items,
    rows: rows.map(({ rollNumber, marks }) => ({
      rollNumber,
      marks: marks.map((value) => value ?? null),
    })),
    attainment: computeAttainment(items, rows),
    validationErrors,
    ...(names.length > 1 && { worksheets: { selected: worksheet.name, names } }),
  };
}
