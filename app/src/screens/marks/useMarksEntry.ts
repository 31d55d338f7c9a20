import type { Assessment, Course } from '@sopan/domain/courses/types';
import {
  canUndo,
  type CellPosition,
  type Direction,
  type EntryResult,
  INITIAL_ENTRY_STATE,
  type KeypadKey,
  pressKey,
  selectCell,
  type Selection,
  undoChange,
} from '@sopan/domain/records/marksEntry';
import { DEFAULT_MARKS_VIEW, isRowEntered } from '@sopan/domain/records/marksView';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { useSaveCells } from '../../hooks/useSaveCells';
import { useServices } from '../../hooks/useServices';
import type { MarksRows, ScoredStudent } from './useMarksRows';

interface MarksEntryOptions {
  course: Course;
  assessment: Assessment;
  rows: MarksRows;
  direction: Direction;
  isEditable: boolean;
}

export interface MarksEntry {
  selection: Selection | null;
  canUndo: boolean;
  /** Keeps its identity, so that memoized rows can take it. */
  onSelect: (position: CellPosition | null) => void;
  onKey: (key: KeypadKey) => void;
  onUndo: () => void;
}

/** The first cell of a row that still needs a mark, or else the row's first cell. */
export function getStartPosition(row: ScoredStudent, { items }: Assessment): CellPosition {
  const item = items.find(({ id }) => row.score.blankRequiredItemIds.includes(id)) ?? items[0];
  return { studentId: row.enrolment.studentId, itemId: item?.id ?? '' };
}

/** Starts at the first missing mark, so that entry continues where it stopped. */
export function useMarksEntry(options: MarksEntryOptions): MarksEntry {
  const { course, assessment, rows, direction, isEditable } = options;
  const { playHaptic } = useServices();
  const saveCells = useSaveCells(course);
  const [state, setState] = useState(() => {
    const row = rows.visibleRows.find(({ score }) => !isRowEntered(score));
    return selectCell(INITIAL_ENTRY_STATE, row ? getStartPosition(row, assessment) : null);
  });
  const studentIds = rows.visibleRows.map(({ enrolment }) => enrolment.studentId);

  function applyResult({ state: nextState, change }: EntryResult): void {
    setState(nextState);
    playHaptic(nextState.selection?.errorMessage ? 'error' : 'selection');
    const student = change && rows.rowByStudentId.get(change.studentId);
    if (!student) return;
    const changedItems = assessment.items.filter(({ id }) => id in change.values);
    void saveCells(
      changedItems.map(({ id, label }) => ({
        student,
        cellId: id,
        cellLabel: `${assessment.name} · ${label}`,
        value: change.values[id] ?? null,
      })),
    );
  }

  const onSelect = useCallback((position: CellPosition | null) => {
    if (position) Keyboard.dismiss();
    setState((currentState) => selectCell(currentState, position));
  }, []);

  return {
    selection: isEditable ? state.selection : null,
    canUndo: isEditable && canUndo(state),
    onSelect,
    onKey: (key) =>
      applyResult(
        pressKey(state, key, {
          items: assessment.items,
          studentIds,
          direction,
          getCells: (studentId) => rows.rowByStudentId.get(studentId)?.cells ?? {},
        }),
      ),
    onUndo: () => {
      const result = undoChange(state);
      const isRowHidden = result.change && !studentIds.includes(result.change.studentId);
      if (isRowHidden) rows.changeView(DEFAULT_MARKS_VIEW);
      applyResult(result);
    },
  };
}
