import { mapValues } from 'es-toolkit';

import type { AssessmentItem } from '../courses/types';
import {
  canUndo,
  type Direction,
  type EntryResult,
  INITIAL_ENTRY_STATE,
  type KeypadKey,
  parseMarkText,
  pressKey,
  selectCell,
  undoChange,
} from './marksEntry';
import type { CellValue } from './types';

const ITEMS = ['q1', 'q2'].map((id): AssessmentItem => ({
  id,
  label: id,
  maxMarks: 10,
  coIds: [],
  bloomLevel: 1,
}));

/** A grid of the students `a` and `b`, with `a`'s `q1` selected. */
function createEditor(values: Record<string, CellValue> = {}, direction: Direction = 'across') {
  const rows: Record<string, Record<string, CellValue>> = { a: { ...values }, b: {} };
  const grid = {
    items: ITEMS,
    studentIds: ['a', 'b'],
    direction,
    getCells: (studentId: string) =>
      mapValues(rows[studentId] ?? {}, (value) => ({ value, editedAt: 0, editedBy: '' })),
  };
  const applyResult = ({ state, change }: EntryResult) => {
    editor.state = state;
    if (change) rows[change.studentId] = { ...rows[change.studentId], ...change.values };
  };
  const editor = {
    rows,
    state: selectCell(INITIAL_ENTRY_STATE, { studentId: 'a', itemId: 'q1' }),
    pressKeys: (...keys: KeypadKey[]) =>
      keys.forEach((key) => applyResult(pressKey(editor.state, key, grid))),
    undoChange: () => applyResult(undoChange(editor.state)),
  };
  return editor;
}

describe('typing', () => {
  test('reads 7,5 as 7.5', () => {
    expect(parseMarkText('7,5', 10)).toEqual({ value: 7.5 });
  });

  test.each<[KeypadKey[], CellValue]>([
    [['7'], 7],
    [['0'], 0],
    [['1', '0'], 10],
    [['7', '.', '2', '5'], 7.25],
    [['.', '5'], 0.5],
    [['7', '.', '.', '5'], 7.5],
    [['1', '0', 'backspace'], 1],
    [['backspace'], null],
    [['blank'], null],
  ])('%j over a 4 stores %p', (keys, expectedValue) => {
    const editor = createEditor({ q1: 4 });
    editor.pressKeys(...keys);
    expect(editor.rows.a).toEqual({ q1: expectedValue });
  });

  test('refuses a mark above the maximum and restores the previous one', () => {
    const editor = createEditor({ q1: 4 });
    editor.pressKeys('1', '2');
    expect(editor.state.selection?.errorMessage).toBe("Marks can't be more than 10.");
    expect(editor.rows.a).toEqual({ q1: 4 });
  });

  test('refuses a third decimal', () => {
    const editor = createEditor();
    editor.pressKeys('1', '.', '2', '5', '5');
    expect(editor.state.selection?.errorMessage).toBe('Use a number with at most two decimals.');
  });

  test('stays on a refused cell when Next is pressed', () => {
    const editor = createEditor();
    editor.pressKeys('1', '2', 'next');
    expect(editor.state.selection).toMatchObject({ itemId: 'q1', typedText: '12' });
  });

  test('starts a new number after a refused one', () => {
    const editor = createEditor();
    editor.pressKeys('1', '2', '9');
    expect(editor.rows.a).toEqual({ q1: 9 });
  });
});

describe('Next', () => {
  test.each<[Direction, object]>([
    ['across', { a: { q1: 1, q2: 2 }, b: { q1: 3, q2: 4 } }],
    ['down', { a: { q1: 1, q2: 3 }, b: { q1: 2, q2: 4 } }],
  ])('visits every cell going %s', (direction, expectedRows) => {
    const editor = createEditor({}, direction);
    editor.pressKeys('1', 'next', '2', 'next', '3', 'next', '4');
    expect(editor.rows).toEqual(expectedRows);
  });

  test('ends the selection after the last cell', () => {
    const editor = createEditor();
    editor.pressKeys('next', 'next', 'next', 'next');
    expect(editor.state.selection).toBeNull();
  });
});

describe('Absent', () => {
  test('fills an empty row and selects the next student', () => {
    const editor = createEditor();
    editor.pressKeys('absent');
    expect(editor.rows.a).toEqual({ q1: 'absent', q2: 'absent' });
    expect(editor.state.selection).toMatchObject({ studentId: 'b', itemId: 'q1' });
  });

  test('changes one cell of a row that has other marks', () => {
    const editor = createEditor({ q2: 6 });
    editor.pressKeys('absent');
    expect(editor.rows.a).toEqual({ q1: 'absent', q2: 6 });
  });

  test('is cleared from the whole row by a mark', () => {
    const editor = createEditor({ q1: 'absent', q2: 'absent' });
    editor.pressKeys('5');
    expect(editor.rows.a).toEqual({ q1: 5, q2: null });
  });
});

describe('undo', () => {
  test('restores one cell at a time, however many keys it took', () => {
    const editor = createEditor({ q1: 4, q2: 5 });
    editor.pressKeys('9', 'next', '7', '.', '5');
    editor.undoChange();
    expect(editor.rows.a).toEqual({ q1: 9, q2: 5 });
    editor.undoChange();
    expect(editor.rows.a).toEqual({ q1: 4, q2: 5 });
  });

  test('restores an absent row in one step', () => {
    const editor = createEditor();
    editor.pressKeys('absent');
    editor.undoChange();
    expect(editor.rows.a).toEqual({ q1: null, q2: null });
  });

  test('has no step for a refused mark', () => {
    const editor = createEditor();
    editor.pressKeys('1', '2');
    expect(canUndo(editor.state)).toBe(false);
  });
});
