import { buildCells } from '../testing/courseBuilders';
import { countClassesToRestore, getAttendanceTotal, isAttendanceShort } from './attendance';

test('counts only the sessions in which the student is marked', () => {
  const cells = buildCells({
    session_1: 'present',
    session_2: 'absent',
    session_3: null,
    q1: 'absent',
  });
  expect(getAttendanceTotal(cells)).toEqual({ presentCount: 1, sessionCount: 2 });
});

test.each([
  [149, 200, true],
  [150, 200, false],
  [0, 0, false],
])('%d of %d sessions is short of 75%%: %s', (presentCount, sessionCount, expected) => {
  expect(isAttendanceShort({ presentCount, sessionCount }, 75)).toBe(expected);
});

test.each([
  [75, 2],
  [70, 0],
  [100, null],
])('7 of 10 reaches %d%% after %s classes in a row', (minimumPct, expected) => {
  expect(countClassesToRestore({ presentCount: 7, sessionCount: 10 }, minimumPct)).toBe(expected);
});
