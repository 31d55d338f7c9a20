import { range } from 'es-toolkit';

import { MAX_STUDENTS_PER_COURSE } from '../courses/types';
import { packRecords, unpackRecords } from './packedRecords';
import type { CellValue, StudentRecord } from './types';

const VALUES: CellValue[] = [0, 7.25, 'absent', 'present', null];

function buildRecords(studentCount: number, cellCount: number): StudentRecord[] {
  const buildId = (index: number) => String(index).padStart(20, 'x');
  return range(studentCount).map((studentIndex) => ({
    studentId: buildId(studentIndex),
    changedCellIds: [],
    cells: Object.fromEntries(
      range(cellCount).map((cellIndex) => [
        buildId(cellIndex),
        {
          value: VALUES[(studentIndex + cellIndex) % VALUES.length] ?? null,
          editedAt: 1_800_000_000_000 + cellIndex,
          editedBy: buildId(cellIndex % 2),
        },
      ]),
    ),
  }));
}

test('packed records survive JSON unchanged', () => {
  const records = buildRecords(3, 6);
  expect(unpackRecords(JSON.parse(JSON.stringify(packRecords(records))))).toEqual(records);
});

test('500 students with 120 cells each fit one cache entry', () => {
  const json = JSON.stringify(packRecords(buildRecords(MAX_STUDENTS_PER_COURSE, 120)));
  expect(json.length).toBeLessThan(1_800_000);
});
