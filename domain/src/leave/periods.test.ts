import { leaveCommands } from './commands';
import {
  canCancelLeave,
  countApprovedDays,
  countLeaveDays,
  findOverlappingRequest,
  formatLeavePeriod,
  getExcusedLeave,
} from './periods';
import type { LeavePeriod, LeaveRequest } from './types';

function buildPeriod(fromDay: number, toDay: number): LeavePeriod {
  const getDate = (day: number) => `2027-02-${String(day).padStart(2, '0')}`;
  return { fromDate: getDate(fromDay), toDate: getDate(toDay) };
}

function buildRequest(fields: Partial<LeaveRequest> = {}): LeaveRequest {
  return {
    id: 'leave1',
    applicant: { id: 'student1', name: 'Aditi Rao' },
    applicantRole: 'student',
    rollNumber: 'CS001',
    approver: { id: 'faculty1', name: 'Farida Iyer' },
    type: 'medical',
    status: 'approved',
    createdAt: 0,
    closedAt: null,
    ...buildPeriod(8, 12),
    ...fields,
  };
}

test.each([
  [9, 11],
  [7, 13],
  [12, 12],
  [7, 8],
])('approved leave on 8-12 February blocks %i-%i', (fromDay, toDay) => {
  expect(findOverlappingRequest([buildRequest()], buildPeriod(fromDay, toDay))).toBeDefined();
});

test('approved leave on 8-12 February does not block 13 February', () => {
  expect(findOverlappingRequest([buildRequest()], buildPeriod(13, 13))).toBeUndefined();
});

test.each(['rejected', 'cancelled'] as const)('%s leave does not block its dates', (status) => {
  expect(findOverlappingRequest([buildRequest({ status })], buildPeriod(8, 12))).toBeUndefined();
});

test('counts both the first and the last day', () => {
  expect(countLeaveDays(buildPeriod(8, 12))).toBe(5);
});

test('counts only the approved days inside the period', () => {
  const requests = [buildRequest(), buildRequest({ ...buildPeriod(14, 15), status: 'pending' })];
  expect(countApprovedDays(requests, buildPeriod(10, 20))).toBe(3);
});

test('excuses medical and duty leave only', () => {
  const requests = (['casual', 'medical', 'duty'] as const).map((type) => buildRequest({ type }));
  const types = getExcusedLeave(requests, buildPeriod(1, 28)).map(({ type }) => type);
  expect(types).toEqual(['medical', 'duty']);
});

test.each([
  ['2027-02-08', true],
  ['2027-02-09', false],
])('on %s, approved leave from 8 February can be cancelled: %s', (today, expected) => {
  expect(canCancelLeave(buildRequest(), today)).toBe(expected);
});

test.each([
  ['2027-02-08', '2027-02-08', '8 Feb 2027'],
  ['2027-02-08', '2027-02-12', '8–12 Feb 2027'],
  ['2027-02-28', '2027-03-02', '28 Feb – 2 Mar 2027'],
  ['2026-12-30', '2027-01-02', '30 Dec 2026 – 2 Jan 2027'],
])('formats %s to %s', (fromDate, toDate, expected) => {
  expect(formatLeavePeriod({ fromDate, toDate })).toBe(expected);
});

test.each([
  ['2027-02-07', "can't be before the first day"],
  ['2027-12-31', 'at most 180 days'],
  ['2027-02-30', 'Choose a date'],
])('refuses an application from 8 February to %s', (toDate, expectedMessage) => {
  const input = { type: 'casual', fromDate: '2027-02-08', toDate, reason: 'x', approverId: 'a' };
  expect(() => leaveCommands.applyForLeave.schema.validateSync(input)).toThrow(expectedMessage);
});
