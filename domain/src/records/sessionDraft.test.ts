import { findOverlappingSession, getNextPeriod, listDraftSessions } from './sessionDraft';
import type { StudentGroup } from './sessions';

const DATE = '2026-08-10';
const BATCH_A1 = { section: 'A', labBatch: '1' };
const SESSIONS = [{ date: DATE, period: 3, group: BATCH_A1 }];

test.each<[StudentGroup, boolean]>([
  [BATCH_A1, true],
  [{ section: 'A', labBatch: null }, true],
  [{ section: 'A', labBatch: '2' }, false],
  [{ section: 'B', labBatch: null }, false],
])("a double period of %j overlaps batch A1's session: %p", (group, isOverlapping) => {
  const draft = { date: DATE, period: 2, periodCount: 2, group };
  expect(findOverlappingSession(SESSIONS, draft) !== undefined).toBe(isOverlapping);
});

test.each([
  [DATE, 4],
  ['2026-08-11', 1],
])('the next period on %s is %i', (date, expectedPeriod) => {
  expect(getNextPeriod(SESSIONS, date, BATCH_A1)).toBe(expectedPeriod);
});

test('a lab of three periods is three sessions', () => {
  const sessions = listDraftSessions({ date: DATE, period: 5, periodCount: 3, group: BATCH_A1 });
  expect(sessions.map(({ period }) => period)).toEqual([5, 6, 7]);
});
