import { formatMarks } from '../numbers';
import type { QueuedRecord } from './queueTypes';
import { isSessionCellId } from './sessions';
import type { Cell, CellsById, CellValue } from './types';

export function getNewerCell(left: Cell | undefined, right: Cell | undefined): Cell | undefined {
  return !left || (right && right.editedAt > left.editedAt) ? right : left;
}

/** A student's cells as the editor sees them. */
export interface LocalRecord {
  cells: CellsById;
  /** The cells whose value has not reached the server. */
  pendingCellIds: ReadonlySet<string>;
}

/** Lays the cells that this phone has synced, and then its queued edits, over the stored ones. */
export function buildLocalRecord(
  storedCells: CellsById | undefined,
  syncedCells: CellsById | undefined,
  queuedRecord: QueuedRecord | undefined,
): LocalRecord {
  const cells = { ...storedCells };
  for (const [cellId, syncedCell] of Object.entries(syncedCells ?? {})) {
    cells[cellId] = getNewerCell(cells[cellId], syncedCell) ?? syncedCell;
  }
  if (!queuedRecord) return { cells, pendingCellIds: new Set() };
  for (const { cellId, value, deviceTime } of Object.values(queuedRecord.editByCellId)) {
    cells[cellId] = { value, editedAt: deviceTime, editedBy: queuedRecord.membershipId };
  }
  return { cells, pendingCellIds: new Set(Object.keys(queuedRecord.editByCellId)) };
}

export function formatCellValue(cellId: string, value: CellValue): string {
  if (value === null) return isSessionCellId(cellId) ? 'Not marked' : 'Blank';
  if (typeof value === 'number') return formatMarks(value);
  return value === 'present' ? 'Present' : 'Absent';
}
