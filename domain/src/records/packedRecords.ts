import { uniq } from 'es-toolkit';

import type { Cell, CellValue, StudentRecord } from './types';

type PackedCell = [cellIndex: number, valueIndex: number, editedAt: number, editorIndex: number];

/** A course's records with each repeated string stored once, for the phone's limited cache. */
export interface PackedRecords {
  cellIds: string[];
  values: CellValue[];
  editorIds: string[];
  rows: [studentId: string, cells: PackedCell[]][];
}

function createIndexLookup<Item>(items: Item[]): (item: Item) => number {
  const indexByItem = new Map(items.map((item, index) => [item, index]));
  return (item) => indexByItem.get(item) as number;
}

/** Drops `changedCellIds`, which only the rules use. */
export function packRecords(records: Pick<StudentRecord, 'studentId' | 'cells'>[]): PackedRecords {
  const allCells = records.flatMap(({ cells }) => Object.values(cells));
  const cellIds = uniq(records.flatMap(({ cells }) => Object.keys(cells)));
  const values = uniq(allCells.map(({ value }) => value));
  const editorIds = uniq(allCells.map(({ editedBy }) => editedBy));
  const getCellIndex = createIndexLookup(cellIds);
  const getValueIndex = createIndexLookup(values);
  const getEditorIndex = createIndexLookup(editorIds);
  const packCell = ([cellId, cell]: [string, Cell]): PackedCell => [
    getCellIndex(cellId),
    getValueIndex(cell.value),
    cell.editedAt,
    getEditorIndex(cell.editedBy),
  ];
  return {
    cellIds,
    values,
    editorIds,
    rows: records.map(({ studentId, cells }) => [studentId, Object.entries(cells).map(packCell)]),
  };
}

export function unpackRecords({
  cellIds,
  values,
  editorIds,
  rows,
}: PackedRecords): StudentRecord[] {
  return rows.map(([studentId, cells]) => ({
    studentId,
    cells: Object.fromEntries(
      cells.map(([cellIndex, valueIndex, editedAt, editorIndex]) => [
        cellIds[cellIndex],
        { value: values[valueIndex], editedAt, editedBy: editorIds[editorIndex] },
      ]),
    ),
    changedCellIds: [],
  }));
}
