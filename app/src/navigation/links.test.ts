import type { MembershipSummary } from '@sopan/domain/people/types';

import { findLinkMembership, findLinkTarget, parseLinkUrl } from './links';

const faculty: MembershipSummary = { id: 'm1', institutionId: 'i1', role: 'faculty', name: 'A' };
const admin: MembershipSummary = { id: 'm2', institutionId: 'i1', role: 'admin', name: 'A' };
const parent: MembershipSummary = { id: 'm3', institutionId: 'i2', role: 'parent', name: 'A' };

test('reads the path and the membership from a URL', () => {
  expect(parseLinkUrl('sopan://students/s1/fees?institutionId=i1&membershipId=m1')).toEqual({
    path: 'students/s1/fees',
    institutionId: 'i1',
    membershipId: 'm1',
  });
});

test.each(['sopan://', 'https://example.test/students/s1'])('ignores the URL %s', (url) => {
  expect(parseLinkUrl(url)).toBeNull();
});

test('maps a path to its route and ids', () => {
  expect(findLinkTarget('students/s1/courses/c1')).toEqual({
    routeName: 'StudentCourse',
    params: { studentId: 's1', courseId: 'c1' },
  });
});

test.each(['unknown/s1', 'students', 'students/a%2Fb', 'students/..'])(
  'finds no route for the path %s',
  (path) => {
    expect(findLinkTarget(path)).toBeNull();
  },
);

test.each([
  ['the membership that it names', { membershipId: 'm2' }, admin],
  ['the active membership when it names none', {}, faculty],
  ["the active membership when it names another user's", { membershipId: 'other' }, faculty],
  ['a membership of the institution that it names', { institutionId: 'i2' }, parent],
  ['no membership when its institution is foreign', { institutionId: 'i3' }, undefined],
])('opens a link in %s', (_, ids, expected) => {
  const link = { path: 'payment-claims', ...ids };
  expect(findLinkMembership(link, [admin, faculty, parent], faculty)).toBe(expected);
});
