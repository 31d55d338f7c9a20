import { isEqual, mapValues, pickBy } from 'es-toolkit';

import type { AssessmentItem } from '../courses/types';
import { formatMarks, parseMarks } from '../numbers';
import type { CellsById, CellValue } from './types';

export type TextKey = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | '.' | 'backspace';
export type KeypadKey = TextKey | 'absent' | 'blank' | 'next';
export type Direction = 'across' | 'down';

export interface CellPosition {
  studentId: string;
  itemId: string;
}

type ValueByItemId = Record<string, CellValue>;

/** Values for one student's row. `itemId` is the cell that was selected. */
export interface RowChange extends CellPosition {
  values: ValueByItemId;
}

export interface Selection extends CellPosition {
  /** Null until a key is typed; the first one replaces the cell's value. */
  typedText: string | null;
  errorMessage: string | null;
  /** What the cells held before they were changed from this selection. */
  previousValues: ValueByItemId;
}

export interface EntryState {
  selection: Selection | null;
  undoSteps: RowChange[];
}

export interface EntryGrid {
  items: AssessmentItem[];
  /** In the order shown. */
  studentIds: string[];
  direction: Direction;
  getCells: (studentId: string) => CellsById;
}

export interface EntryResult {
  state: EntryState;
  change?: RowChange;
}

const MAX_UNDO_STEP_COUNT = 200;

export const INITIAL_ENTRY_STATE: EntryState = { selection: null, undoSteps: [] };

export function parseMarkText(
  text: string,
  maxMarks: number,
): { value: number | null } | { errorMessage: string } {
  if (text === '') return { value: null };
  const value = parseMarks(text);
  if (value === null) return { errorMessage: 'Use a number with at most two decimals.' };
  if (value > maxMarks)
    return { errorMessage: `Marks can't be more than ${formatMarks(maxMarks)}.` };
  return { value };
}

/** Everything that was changed from the previous selection becomes one undo step. */
export function selectCell(state: EntryState, position: CellPosition | null): EntryState {
  const { selection, undoSteps } = state;
  const newSteps =
    selection && Object.keys(selection.previousValues).length > 0
      ? [{ ...getPosition(selection), values: selection.previousValues }]
      : [];
  return {
    selection: position && {
      ...getPosition(position),
      typedText: null,
      errorMessage: null,
      previousValues: {},
    },
    undoSteps: [...undoSteps, ...newSteps].slice(-MAX_UNDO_STEP_COUNT),
  };
}

export function canUndo(state: EntryState): boolean {
  return selectCell(state, null).undoSteps.length > 0;
}

export function undoChange(state: EntryState): EntryResult {
  const { undoSteps } = selectCell(state, null);
  const change = undoSteps.at(-1);
  if (!change) return { state };
  return {
    state: selectCell({ selection: null, undoSteps: undoSteps.slice(0, -1) }, change),
    change,
  };
}

function getPosition({ studentId, itemId }: CellPosition): CellPosition {
  return { studentId, itemId };
}

/** Wraps to the next row or column; null after the last cell. */
function getNextPosition(
  { studentId, itemId }: CellPosition,
  { items, studentIds, direction }: EntryGrid,
): CellPosition | null {
  const nextItemId = items[items.findIndex(({ id }) => id === itemId) + 1]?.id;
  const nextStudentId = studentIds[studentIds.indexOf(studentId) + 1];
  const buildPosition = (rowId?: string, columnId?: string): CellPosition | null =>
    rowId && columnId ? { studentId: rowId, itemId: columnId } : null;
  return direction === 'across'
    ? (buildPosition(studentId, nextItemId) ?? buildPosition(nextStudentId, items[0]?.id))
    : (buildPosition(nextStudentId, itemId) ?? buildPosition(studentIds[0], nextItemId));
}

function getRowValues({ items, getCells }: EntryGrid, studentId: string): ValueByItemId {
  const cells = getCells(studentId);
  return Object.fromEntries(items.map(({ id }) => [id, cells[id]?.value ?? null]));
}

function applyValues(
  state: EntryState,
  selection: Selection,
  rowValues: ValueByItemId,
  newValues: ValueByItemId,
): EntryResult {
  const values = pickBy(newValues, (value, itemId) => value !== rowValues[itemId]) as ValueByItemId;
  const previousValues = pickBy(
    { ...mapValues(values, (_, itemId) => rowValues[itemId]), ...selection.previousValues },
    (value, itemId) => value !== { ...rowValues, ...values }[itemId],
  ) as ValueByItemId;
  return {
    state: { ...state, selection: { ...selection, previousValues } },
    change: isEqual(values, {}) ? undefined : { ...getPosition(selection), values },
  };
}

/** A mark or a blank in an absent student's row shows that they were not absent after all. */
function getEnteredValues(
  rowValues: ValueByItemId,
  itemId: string,
  value: CellValue,
): ValueByItemId {
  const isRowAbsent = Object.values(rowValues).every((rowValue) => rowValue === 'absent');
  return { ...(isRowAbsent && mapValues(rowValues, () => null)), [itemId]: value };
}

function editText({ typedText, errorMessage }: Selection, value: CellValue, key: TextKey): string {
  if (key === 'backspace') {
    return (typedText ?? (typeof value === 'number' ? formatMarks(value) : '')).slice(0, -1);
  }
  const text = typedText === null || errorMessage ? '' : typedText;
  if (key === '.') return text.includes('.') ? text : `${text || '0'}.`;
  return text === '0' ? key : text + key;
}

/** Every valid key changes the cell at once, so there is no draft that a closed app could lose. */
export function pressKey(state: EntryState, key: KeypadKey, grid: EntryGrid): EntryResult {
  const { selection } = state;
  const item = grid.items.find(({ id }) => id === selection?.itemId);
  if (!selection || !item) return { state };
  if (key === 'next') {
    return {
      state: selection.errorMessage ? state : selectCell(state, getNextPosition(selection, grid)),
    };
  }

  const rowValues = getRowValues(grid, selection.studentId);
  const cleared = { ...selection, typedText: null, errorMessage: null };
  if (key === 'blank') {
    return applyValues(state, cleared, rowValues, getEnteredValues(rowValues, item.id, null));
  }
  if (key === 'absent') {
    // Absent for the whole paper, unless another cell holds marks.
    const hasOtherMarks = grid.items.some(
      ({ id }) => id !== item.id && typeof rowValues[id] === 'number',
    );
    const values = mapValues(
      hasOtherMarks ? { [item.id]: null } : rowValues,
      () => 'absent' as const,
    );
    const result = applyValues(state, cleared, rowValues, values);
    const skipsRow = !hasOtherMarks && grid.direction === 'across';
    const itemId = skipsRow ? (grid.items.at(-1)?.id ?? item.id) : item.id;
    const nextPosition = getNextPosition({ ...selection, itemId }, grid);
    return { ...result, state: selectCell(result.state, nextPosition) };
  }

  const typedText = editText(selection, rowValues[item.id] ?? null, key);
  const entry = parseMarkText(typedText, item.maxMarks);
  // A refused "12" must not leave its "1" behind.
  const values =
    'value' in entry ? getEnteredValues(rowValues, item.id, entry.value) : selection.previousValues;
  const errorMessage = 'value' in entry ? null : entry.errorMessage;
  return applyValues(state, { ...selection, typedText, errorMessage }, rowValues, values);
}
