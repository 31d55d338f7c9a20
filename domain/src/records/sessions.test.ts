import type { Enrolment } from '../courses/types';
import {
  formatGroup,
  getSessionCellId,
  listGroups,
  listSessions,
  listStudentSessions,
  parseSessionCellId,
  type StudentGroup,
} from './sessions';
import type { AttendanceValue, CellsById } from './types';

const SECTION_A = { section: 'A', labBatch: null };

function buildCells(valueByPeriod: Record<number, AttendanceValue>): CellsById {
  return Object.fromEntries(
    Object.entries(valueByPeriod).map(([period, value]) => [
      getSessionCellId({ date: '2026-08-10', period: Number(period), group: SECTION_A }),
      { value, editedAt: 1, editedBy: 'faculty' },
    ]),
  );
}

test.each<StudentGroup>([
  SECTION_A,
  { section: null, labBatch: null },
  { section: null, labBatch: 'B1' },
  { section: 'A+ 2.0_x', labBatch: 'बैच/1' },
])('a cell id keeps the group %j', (group) => {
  const session = { date: '2026-08-10', period: 10, group };
  expect(parseSessionCellId(getSessionCellId(session))).toEqual(session);
});

test.each(['q1', 'session_2026-13-45_1_A'])('%s is not a session', (cellId) => {
  expect(parseSessionCellId(cellId)).toBeNull();
});

test('lists each section before its lab batches', () => {
  const students = [
    { section: 'B', labBatch: null },
    { section: 'A', labBatch: '2' },
    { section: 'A', labBatch: '1' },
  ] as Enrolment[];
  expect(listGroups(students).map(formatGroup)).toEqual([
    'Section A',
    'Section A · Batch 1',
    'Section A · Batch 2',
    'Section B',
  ]);
});

test('two periods on one date are two sessions, the later one first', () => {
  const sessions = listSessions([
    buildCells({ 2: 'present', 10: 'present' }),
    buildCells({ 2: 'present', 10: 'absent' }),
  ]);
  expect(sessions).toMatchObject([
    { period: 10, presentCount: 1, absentCount: 1 },
    { period: 2, presentCount: 2, absentCount: 0 },
  ]);
});

test("a student's record leaves out a deleted session", () => {
  expect(listStudentSessions(buildCells({ 1: null, 2: 'absent' }))).toMatchObject([
    { period: 2, isPresent: false },
  ]);
});
