import { range } from 'es-toolkit';

import { buildMembership } from '../people/memberships';
import type { Membership } from '../people/types';
import { addEnrolments, enrolSections, getLabBatchName, setEnrolmentStatus } from './enrolments';
import { applyMembershipChanges, type CourseMembers } from './membershipChanges';
import { buildRolloverEnrolments, suggestTargetBatch } from './rollover';
import type { Enrolment } from './types';

function buildSection(section: string, studentCount: number, batch = '2025'): Membership[] {
  return range(1, studentCount + 1).map((number) =>
    buildMembership({
      id: `${batch}${section}${number}`,
      institutionId: 'college',
      role: 'student',
      name: `Student ${number}`,
      rollNumber: `${section}${number}`,
      createdAt: 0,
      batch,
      section,
    }),
  );
}

function getLabBatches(enrolments: Enrolment[]) {
  return enrolments.map(({ labBatch }) => labBatch);
}

describe('enrolSections', () => {
  test('splits each section into lab batches in roll-number order', () => {
    const students = [...buildSection('A', 3).reverse(), ...buildSection('B', 2)];
    expect(getLabBatches(enrolSections([], students, 2))).toEqual(['A2', 'A1', 'A1', 'B1', 'B2']);
  });

  test('keeps the lab batches when late students join', () => {
    const enrolments = enrolSections([], buildSection('A', 2), 2);
    const nextEnrolments = enrolSections(enrolments, buildSection('A', 4), 2);
    expect(getLabBatches(nextEnrolments)).toEqual(['A1', 'A2', 'A2', 'A2']);
  });

  test('splits again when the number of lab batches changes', () => {
    const students = buildSection('A', 3);
    const enrolments = enrolSections(enrolSections([], students, 2), students, 3);
    expect(getLabBatches(enrolments)).toEqual(['A1', 'A2', 'A3']);
  });

  test('leaves a withdrawn student withdrawn', () => {
    const students = buildSection('A', 2);
    const enrolments = setEnrolmentStatus(addEnrolments([], students), ['2025A1'], 'withdrawn');
    expect(enrolSections(enrolments, students, 1)).toEqual(enrolments);
  });

  test('refuses a 501st student', () => {
    expect(() => enrolSections([], buildSection('A', 501), 1)).toThrow('studentCount=501');
  });

  test('separates the lab batch number from a numbered section', () => {
    expect([getLabBatchName('2', 0), getLabBatchName(null, 1)]).toEqual(['2-1', 'L2']);
  });
});

describe('applyMembershipChanges', () => {
  const [student] = buildSection('A', 1) as [Membership];
  const teacher: Membership = { ...student, id: 'meera', role: 'faculty', name: 'Meera' };
  const members: CourseMembers = {
    faculty: [{ id: 'meera', name: 'Meera' }],
    enrolments: enrolSections([], buildSection('A', 2), 2),
    suspendedIds: [],
  };
  const remove = (membership: Membership): Membership => ({ ...membership, status: 'removed' });

  test('restoring undoes a removal', () => {
    const afterRemoval = applyMembershipChanges(members, [remove(student), remove(teacher)]);
    expect(applyMembershipChanges(afterRemoval, [student, teacher])).toEqual(members);
  });

  test('a repeated removal changes nothing more', () => {
    const changes = [remove(student), remove(teacher)];
    const afterRemoval = applyMembershipChanges(members, changes);
    expect(applyMembershipChanges(afterRemoval, changes)).toEqual(afterRemoval);
  });

  test('restoring does not enrol a student whom an admin had withdrawn', () => {
    const enrolments = setEnrolmentStatus(members.enrolments, [student.id], 'withdrawn');
    const afterRemoval = applyMembershipChanges({ ...members, enrolments }, [remove(student)]);
    expect(applyMembershipChanges(afterRemoval, [student]).enrolments).toEqual(enrolments);
  });

  test('a move to another section ends the lab batch', () => {
    const { enrolments } = applyMembershipChanges(members, [{ ...student, section: 'B' }]);
    expect(enrolments[0]).toMatchObject({ section: 'B', labBatch: null });
  });
});

describe('rollover', () => {
  const sourceBatchStudents = [...buildSection('A', 4), ...buildSection('B', 4)];
  const targetBatchStudents = [...buildSection('A', 2, '2026'), ...buildSection('B', 2, '2026')];

  test('enrols the same sections of the next batch with as many lab batches', () => {
    const sourceEnrolments = enrolSections([], buildSection('A', 4), 2);
    const enrolments = buildRolloverEnrolments({
      sourceEnrolments,
      sourceBatchStudents,
      targetBatchStudents,
    });
    expect(enrolments.map(({ studentId, labBatch }) => [studentId, labBatch])).toEqual([
      ['2026A1', 'A1'],
      ['2026A2', 'A2'],
    ]);
  });

  test('enrols nobody in an elective', () => {
    const sourceEnrolments = addEnrolments([], buildSection('A', 2));
    expect(
      buildRolloverEnrolments({ sourceEnrolments, sourceBatchStudents, targetBatchStudents }),
    ).toEqual([]);
  });

  test.each([
    ['2024', '2027-08-02', '2025'],
    ['2024-28', '2027-07-20', '2025-29'],
    ['2024', '2026-12-20', '2024'],
    ['2025', '2027-08-02', null],
  ])('after batch %s, a term from %s suggests %s', (sourceBatch, startDate, expectedBatch) => {
    const batches = ['2024', '2025', '2025-29'];
    expect(
      suggestTargetBatch(sourceBatch, batches, { startDate: '2026-08-01' }, { startDate }),
    ).toBe(expectedBatch);
  });
});
