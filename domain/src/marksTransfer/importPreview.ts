import { uniq } from 'es-toolkit';

import type { Assessment, CourseOutcome, CourseRoster } from '../courses/types';
import type { Worksheet } from '../files/types';
import { findDuplicateLabelIndex } from '../planning/itemLabels';
import { itemFieldsSchema, MAX_ITEM_LABEL_LENGTH } from '../planning/schemas';
import type { StudentRecord } from '../records/types';
import { detectLayout } from './detectLayout';
import { type EitherOrPair, findEitherOrPairs } from './eitherOr';
import { findImportChanges, type ImportChanges } from './importChanges';
import {
  applyColumns,
  buildLayoutHints,
  type CorrectionByColumnIndex,
  findOutcome,
  type ImportColumn,
  type ItemDraft,
  resolveColumns,
} from './importColumns';
import { getMarksColumns, readMarkRows } from './readMarkRows';
import { findLayoutProblem } from './worksheets';

export interface ImportOptions {
  rollNumberColumnIndex?: number;
  corrections: CorrectionByColumnIndex;
  erasesBlanks: boolean;
}

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = { corrections: {}, erasesBlanks: false };

export interface ImportCourse {
  assessment: Assessment;
  outcomes: CourseOutcome[];
  roster: CourseRoster;
  records: Pick<StudentRecord, 'studentId' | 'cells'>[];
}

export interface ImportPreview extends ImportChanges {
  columns: ImportColumn[];
  /** Why nothing can be imported as the columns stand. */
  problem: string | null;
  /** Empty when the assessment already has items. */
  drafts: ItemDraft[];
  /** Indexes into `drafts`. */
  eitherOrPairs: EitherOrPair[];
  /** Codes in the sheet that a draft needs and the course lacks. */
  unknownCoCodes: string[];
}

/** What the user must supply before `draft` can be created: "maximum marks", "Bloom level". */
export function listDraftGaps(draft: ItemDraft, drafts: ItemDraft[]): string[] {
  const isDuplicate = drafts.some(
    (other) => other !== draft && findDuplicateLabelIndex([other.label, draft.label]) >= 0,
  );
  const hasMaxMarks = itemFieldsSchema.pick(['maxMarks']).isValidSync(draft);
  return [
    ...(isDuplicate ? ['a label of its own'] : []),
    ...(draft.label.length > MAX_ITEM_LABEL_LENGTH ? ['a shorter label'] : []),
    ...(hasMaxMarks ? [] : ['maximum marks']),
    ...(draft.coIds.length > 0 ? [] : ['an outcome']),
    ...(draft.bloomLevel === null ? ['a Bloom level'] : []),
  ];
}

/** Everything that the user sees before confirming. */
export function buildImportPreview(
  worksheet: Worksheet,
  { assessment: { items }, outcomes, roster, records }: ImportCourse,
  { rollNumberColumnIndex, corrections, erasesBlanks }: ImportOptions,
): ImportPreview {
  const hints = { ...buildLayoutHints(roster, items), rollNumberColumnIndex };
  const detectedLayout = detectLayout(worksheet.rows, hints) ?? {
    firstStudentRowIndex: worksheet.rows.length,
    columns: [],
  };
  const columns = resolveColumns(detectedLayout, { items, outcomes }, corrections);
  const layout = applyColumns(detectedLayout, columns);
  const sheet = readMarkRows(worksheet.rows, layout, hints.rollNumbers);
  const createsItems = items.length === 0;
  const isUnmatched =
    getMarksColumns(layout).length === 0 && getMarksColumns(detectedLayout).length > 0;
  const unknownCoCodes = columns
    .flatMap(({ detected, item }) => (item?.coIds.length === 0 ? detected.coCodes : []))
    .filter((coCode) => !findOutcome(outcomes, coCode));
  return {
    ...findImportChanges(sheet, { roster, records, columns, erasesBlanks }),
    columns,
    problem: isUnmatched
      ? 'No column is matched to a question yet. Tap a column to say what it holds.'
      : findLayoutProblem(worksheet, layout, hints),
    drafts: createsItems ? columns.flatMap(({ item }) => item ?? []) : [],
    eitherOrPairs: createsItems ? findEitherOrPairs(getMarksColumns(layout), sheet.rows) : [],
    unknownCoCodes: uniq(unknownCoCodes),
  };
}
