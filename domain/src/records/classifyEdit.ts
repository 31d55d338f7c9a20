import { isEqual } from 'es-toolkit';

import type { QueuedEdit, RefusalReason, SyncIssue } from './queueTypes';
import type { Cell } from './types';

/** `ownCell` is the edit as it is, or would have been, stored. */
export type EditOutcome = { ownCell: Cell } & (
  | { kind: 'accepted'; overwrittenCell: Cell | null }
  | { kind: 'alreadyStored' }
  | { kind: 'superseded'; storedCell: Cell }
  | { kind: 'refused'; reason: RefusalReason }
);

interface EditFacts {
  ownCell: Cell;
  seenCells: Cell[];
  storedCell: Cell | undefined;
  refusalReason: RefusalReason | null;
}

/** The last edit of a cell wins. Only an `accepted` edit is written. */
export function classifyEdit(facts: EditFacts): EditOutcome {
  const { ownCell, seenCells, storedCell, refusalReason } = facts;
  // Before the refusal: a replay after a lock reports the commit that preceded the lock.
  if (isEqual(storedCell, ownCell)) return { kind: 'alreadyStored', ownCell };
  if (refusalReason) return { kind: 'refused', ownCell, reason: refusalReason };
  if (!storedCell) return { kind: 'accepted', ownCell, overwrittenCell: null };
  if (seenCells.some((cell) => isEqual(cell, storedCell))) {
    // The user saw the stored cell, so the edit is the later one whatever the clocks say.
    const editedAt = Math.max(ownCell.editedAt, storedCell.editedAt + 1);
    return { kind: 'accepted', ownCell: { ...ownCell, editedAt }, overwrittenCell: null };
  }
  return storedCell.editedAt < ownCell.editedAt
    ? { kind: 'accepted', ownCell, overwrittenCell: storedCell }
    : { kind: 'superseded', ownCell, storedCell };
}

/** What the user must be told about a settled edit. Two edits of equal value are no conflict. */
export function listIssues(edit: QueuedEdit, outcome: EditOutcome): SyncIssue[] {
  const { cellId, cellLabel, seenCells } = edit;
  const fields = { cellId, cellLabel, ownCell: outcome.ownCell };
  if (outcome.kind === 'refused') {
    return [{ ...fields, id: cellId, kind: 'refusal', reason: outcome.reason, seenCells }];
  }
  const buildConflict = (otherCell: Cell, winner: 'own' | 'other'): SyncIssue[] => {
    const id = `${cellId}/${otherCell.editedAt}/${otherCell.editedBy}`;
    const isSameValue = otherCell.value === outcome.ownCell.value;
    return isSameValue ? [] : [{ ...fields, id, kind: 'conflict', otherCell, winner }];
  };
  return [
    ...edit.overwrittenCells.flatMap((cell) => buildConflict(cell, 'own')),
    ...(outcome.kind === 'superseded' ? buildConflict(outcome.storedCell, 'other') : []),
  ];
}
