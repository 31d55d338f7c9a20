import {
  type MarkValue,
  type StudentRecord,
  studentRecordCollection,
} from '@sopan/domain/records/types';
import { FieldValue } from 'firebase-admin/firestore';

import type { CommandContext } from '../commands/types';
import { getCollection, getReference } from '../database';

export interface StudentMarks {
  studentId: string;
  valueByItemId: Map<string, MarkValue>;
}

/** At most one document per student on the roster. */
export async function readRecords(
  { transaction, institution }: CommandContext,
  courseId: string,
): Promise<StudentRecord[]> {
  const path = studentRecordCollection.getPath(institution.id, courseId);
  const { docs } = await transaction.get(getCollection(path));
  return docs.map((document) => document.data());
}

/** Writes the marks that differ from `records` as edits by the caller, and returns their number. */
export function writeMarks(
  { transaction, institution, actor, now }: CommandContext,
  courseId: string,
  records: StudentRecord[],
  marksOfStudents: StudentMarks[],
): number {
  const cellsByStudentId = new Map(records.map(({ studentId, cells }) => [studentId, cells]));
  let changedCellCount = 0;
  for (const { studentId, valueByItemId } of marksOfStudents) {
    const storedCells = cellsByStudentId.get(studentId) ?? {};
    const cellEntries = [...valueByItemId]
      .filter(([itemId, value]) => value !== (storedCells[itemId]?.value ?? null))
      .map(([itemId, value]) => {
        // A phone's corrected clock can be slightly ahead of this one.
        const editedAt = Math.max(now, (storedCells[itemId]?.editedAt ?? 0) + 1);
        return [itemId, { value, editedAt, editedBy: actor.id }] as const;
      });
    if (cellEntries.length === 0) continue;
    changedCellCount += cellEntries.length;
    const reference = getReference(
      studentRecordCollection.getDocumentPath(institution.id, courseId, studentId),
    );
    // Not `set` with `mergeFields`, whose cost in the SDK grows with the square of the cell count.
    if (cellsByStudentId.has(studentId)) {
      transaction.update(
        reference,
        Object.fromEntries(cellEntries.map(([itemId, cell]) => [`cells.${itemId}`, cell])),
      );
    } else {
      transaction.create(reference, {
        studentId,
        cells: Object.fromEntries(cellEntries),
        changedCellIds: [],
      });
    }
  }
  return changedCellCount;
}

/** Item ids are never reused, and the rules refuse unknown ones, so a replay cannot restore a cell. */
export function deleteMarks(
  { transaction, institution }: CommandContext,
  courseId: string,
  records: StudentRecord[],
  itemIds: string[],
): void {
  for (const { studentId, cells } of records) {
    const storedIds = itemIds.filter((itemId) => itemId in cells);
    if (storedIds.length === 0) continue;
    transaction.update(
      getReference(studentRecordCollection.getDocumentPath(institution.id, courseId, studentId)),
      Object.fromEntries(storedIds.map((itemId) => [`cells.${itemId}`, FieldValue.delete()])),
    );
  }
}
