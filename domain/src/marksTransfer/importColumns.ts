import { uniq } from 'es-toolkit';

import type { AssessmentItem, BloomLevel, CourseOutcome, CourseRoster } from '../courses/types';
import { getColumnLetter } from '../files/columns';
import { normalizeRollNumber } from '../files/rollNumbers';
import { normalizeItemLabel } from '../planning/itemLabels';
import { isSameName } from '../planning/planEditing';
import type { ColumnRole, LayoutHints, SheetColumn, SheetLayout } from './types';

/** An item to create from a column. Null or empty where the user still has to supply a value. */
export interface ItemDraft {
  label: string;
  maxMarks: number | null;
  coIds: string[];
  bloomLevel: BloomLevel | null;
}

/** What the user changed about one detected column. */
export interface ColumnCorrection {
  role?: ColumnRole;
  /** The existing item that the column holds. */
  itemId?: string;
  draft?: Partial<ItemDraft>;
}

export type CorrectionByColumnIndex = Record<number, ColumnCorrection>;

export interface ImportColumn {
  /** The column as the sheet describes it. */
  detected: SheetColumn;
  role: ColumnRole;
  /** Set for a marks column: an existing item, or a draft when the assessment has no items. */
  item: (ItemDraft & { id?: string }) | null;
}

export function buildLayoutHints(roster: CourseRoster, items: AssessmentItem[]): LayoutHints {
  const enrolments = Object.values(roster.enrolmentByStudentId);
  return {
    rollNumbers: new Set(enrolments.map(({ rollNumber }) => normalizeRollNumber(rollNumber))),
    itemLabels: items.map(({ label }) => label),
  };
}

/** By code, or else by the final number, so that "CO2" finds "CS301.2". */
export function findOutcome(outcomes: CourseOutcome[], coCode: string): CourseOutcome | undefined {
  const getNumber = (code: string): number => Number(/\d+$/.exec(code)?.[0]);
  const numberedOutcomes = outcomes.filter(({ code }) => getNumber(code) === getNumber(coCode));
  return (
    outcomes.find(({ code }) => isSameName(code, coCode)) ??
    (numberedOutcomes.length === 1 ? numberedOutcomes[0] : undefined)
  );
}

function buildDraft(column: SheetColumn, outcomes: CourseOutcome[]): ItemDraft {
  const coIds = column.coCodes.flatMap((coCode) => findOutcome(outcomes, coCode)?.id ?? []);
  return {
    label: column.label || `Column ${getColumnLetter(column.columnIndex)}`,
    maxMarks: column.maxMarks,
    // A partial match would credit the whole item to the COs that happen to exist.
    coIds: coIds.length === column.coCodes.length ? uniq(coIds) : [],
    bloomLevel: column.bloomLevel,
  };
}

/** Gives each item at most one column: the user's choice, or else the one with its label. */
function matchItems(
  columns: SheetColumn[],
  items: AssessmentItem[],
  corrections: CorrectionByColumnIndex,
): Map<SheetColumn, AssessmentItem> {
  const itemByColumn = new Map<SheetColumn, AssessmentItem>();
  const freeColumns = columns.filter(
    ({ role, columnIndex }) => role === 'marks' && corrections[columnIndex] === undefined,
  );
  for (const item of items) {
    const labelledColumns = freeColumns.filter(
      ({ label }) => normalizeItemLabel(label) === normalizeItemLabel(item.label),
    );
    const candidates =
      items.length === 1 && labelledColumns.length === 0 ? freeColumns : labelledColumns;
    const column =
      columns.find(({ columnIndex }) => corrections[columnIndex]?.itemId === item.id) ??
      (candidates.length === 1 ? candidates[0] : undefined);
    if (column) itemByColumn.set(column, item);
  }
  return itemByColumn;
}

/** Applies the user's corrections. A marks column that matches no existing item is ignored. */
export function resolveColumns(
  { columns }: SheetLayout,
  { items, outcomes }: { items: AssessmentItem[]; outcomes: CourseOutcome[] },
  corrections: CorrectionByColumnIndex,
): ImportColumn[] {
  const itemByColumn = matchItems(columns, items, corrections);
  return columns.map((detected) => {
    const correction =
      detected.role === 'rollNumber' ? undefined : corrections[detected.columnIndex];
    const role = correction?.role ?? detected.role;
    if (role !== 'marks') return { detected, role, item: null };
    const item =
      items.length === 0
        ? { ...buildDraft(detected, outcomes), ...correction?.draft }
        : (itemByColumn.get(detected) ?? null);
    return { detected, role: item ? role : 'ignored', item };
  });
}

/** The layout that the rows are read with: an item's label and maximum replace the sheet's. */
export function applyColumns(layout: SheetLayout, columns: ImportColumn[]): SheetLayout {
  return {
    ...layout,
    columns: columns.map(({ detected, role, item }) => ({
      ...detected,
      role,
      ...(item && { label: item.label, maxMarks: item.maxMarks }),
    })),
  };
}
