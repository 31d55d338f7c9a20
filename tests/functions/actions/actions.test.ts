import type { ActionSubject } from '@sopan/domain/actions/subjects';
import {
  actionCollection,
  actionCommentCollection,
  actionTallyCollection,
} from '@sopan/domain/actions/types';
import { addCalendarDays } from '@sopan/domain/dates';
import { getRecommendationId } from '@sopan/domain/recommendations/types';
import { recomputeCourse } from '@sopan/functions/reports/recomputeCourse';

import {
  type College,
  createCollege,
  createMember,
  type Member,
  updateMember,
} from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { writeCells } from '../../support/courses';
import { readStoredDocument, readStoredDocuments, waitForDocument } from '../../support/database';
import { createTestDependencies } from '../../support/dependencies';
import { readNotifications } from '../../support/notifications';
import { createAtRiskCourse } from '../../support/reports';
import { waitUntil } from '../../support/waitUntil';

let college: College;
let atRisk: Awaited<ReturnType<typeof createAtRiskCourse>>;

async function createFixtures() {
  college = await createCollege({ studentCount: 2 });
  atRisk = await createAtRiskCourse(college);
}

const getActionPath = (actionId: string) =>
  actionCollection.getDocumentPath(college.institutionId, actionId);

function getStudentSubject(): ActionSubject {
  return {
    kind: 'student',
    studentId: college.student.id,
    termId: college.term.id,
    courseId: null,
  };
}

function buildFields(owner: Member) {
  return { title: 'Weekly practice', description: '', ownerId: owner.id, dueDate: college.today };
}

function openAction(creator: Member, subject: ActionSubject, owner = creator) {
  return runCommand(creator, 'createAction', { ...buildFields(owner), subject, source: null });
}

function openFindingAction(target: Member) {
  const recommendationId = getRecommendationId(college.term.id, 'atRisk', target.id);
  return runCommand(target, 'createAction', {
    ...buildFields(target),
    subject: { kind: 'none' },
    source: { recommendationId, findingId: atRisk.findingId },
  });
}

describe('opening an action', () => {
  beforeAll(createFixtures);

  test('shares a student’s action with the student, their parent and their mentor', async () => {
    const { actionId } = await openAction(college.admin, getStudentSubject());
    const action = await readStoredDocument(getActionPath(actionId));
    expect(action?.viewerMembershipIds.sort()).toEqual(
      [college.admin.id, college.student.id, college.parent.id, college.faculty.id].sort(),
    );
  });

  test('shares an action on a CO with no student', async () => {
    const { actionId } = await openAction(college.faculty, {
      kind: 'co',
      courseId: atRisk.course.id,
      coId: 'co1',
    });
    expect((await readStoredDocument(getActionPath(actionId)))?.viewerMembershipIds).toEqual([
      college.faculty.id,
    ]);
  });

  test.each([
    [
      'PO',
      (): ActionSubject => ({
        kind: 'po',
        programmeId: college.programme.id,
        termId: college.term.id,
        poId: 'po1',
      }),
    ],
    [
      'faculty member',
      (): ActionSubject => ({
        kind: 'faculty',
        facultyId: college.faculty.id,
        termId: college.term.id,
      }),
    ],
  ])('stores the attainment of a %s', async (_, getSubject) => {
    await recomputeCourse(createTestDependencies(), college.institutionId, atRisk.course.id);
    const { actionId } = await openAction(college.admin, getSubject(), college.faculty);
    expect((await readStoredDocument(getActionPath(actionId)))?.openingFigure).toMatchObject({
      unit: 'level',
      value: 0,
    });
  });

  test('gives a finding one action, whoever asks', async () => {
    const first = await openFindingAction(college.faculty);
    expect(await openFindingAction(college.student)).toEqual({
      actionId: first.actionId,
      isNew: false,
    });
  });

  test('suggests the mentor as owner', async () => {
    const draft = await runCommand(college.admin, 'getActionDraft', {
      subject: getStudentSubject(),
      actionId: null,
    });
    expect(draft.ownerCandidates[0]).toMatchObject({ id: college.faculty.id, relation: 'Mentor' });
  });

  test('refuses faculty who neither teach nor mentor the student', async () => {
    const outsider = await createMember(college, 'faculty');
    expect((await getRefusal(openAction(outsider, getStudentSubject()))).code).toBe(
      'permission-denied',
    );
  });

  test('refuses another student as the owner of a student’s action', async () => {
    const refusal = await getRefusal(
      openAction(college.admin, getStudentSubject(), college.students[1]),
    );
    expect(refusal.fieldName).toBe('ownerId');
  });

  test('refuses a due date in the past', async () => {
    const fields = { ...buildFields(college.admin), dueDate: addCalendarDays(college.today, -1) };
    const request = runCommand(college.admin, 'createAction', {
      ...fields,
      subject: { kind: 'none' },
      source: null,
    });
    expect((await getRefusal(request)).fieldName).toBe('dueDate');
  });
});

describe('an open action', () => {
  let actionId: string;

  beforeEach(async () => {
    await createFixtures();
    ({ actionId } = await openFindingAction(college.faculty));
  });

  test('keeps its opening figure while today’s moves', async () => {
    await writeCells(atRisk.course, { [college.student.id]: { test1: 50, test2: 60, test3: 70 } });
    await recomputeCourse(createTestDependencies(), college.institutionId, atRisk.course.id);

    const openingFigure = (await readStoredDocument(getActionPath(actionId)))?.openingFigure;
    const currentFigure = await runCommand(college.parent, 'getActionFigure', { actionId });

    expect([openingFigure?.value, currentFigure?.value]).toEqual([
      expect.closeTo(33.16, 2),
      expect.closeTo(62.77, 2),
    ]);
  });

  test('stores a parent’s comment under their own name', async () => {
    await runCommand(college.parent, 'addActionComment', { actionId, body: 'We will help.' });
    const comments = await readStoredDocuments(
      actionCommentCollection.getPath(college.institutionId, actionId),
    );
    expect(comments).toMatchObject([{ author: { id: college.parent.id }, body: 'We will help.' }]);
  });

  test('notifies the owner of a comment', async () => {
    await runCommand(college.student, 'addActionComment', { actionId, body: 'Done four.' });

    await waitUntil(async () =>
      expect(await readNotifications(college.faculty)).toContainEqual(
        expect.objectContaining({ title: 'New comment on an action' }),
      ),
    );
  });

  test('refuses a comment from someone who is not linked', async () => {
    const request = runCommand(college.students[1]!, 'addActionComment', {
      actionId,
      body: 'Hello',
    });
    expect((await getRefusal(request)).code).toBe('permission-denied');
  });

  test('cannot be closed by its subject', async () => {
    const request = runCommand(college.student, 'setActionStatus', { actionId, status: 'done' });
    expect((await getRefusal(request)).code).toBe('permission-denied');
  });

  test('is tallied under its latest owner and status', async () => {
    await runCommand(college.faculty, 'updateAction', {
      ...buildFields(college.student),
      actionId,
    });
    await runCommand(college.student, 'setActionStatus', { actionId, status: 'done' });

    const tally = await readStoredDocument(
      actionTallyCollection.getDocumentPath(college.institutionId, college.term.id),
    );
    expect(tally?.countsByOwnerId).toEqual({
      [college.faculty.id]: { open: 0 },
      [college.student.id]: { open: 0, done: 1 },
    });
  });

  test('follows a change of parent', async () => {
    const newParent = await createMember(college, 'parent');

    await updateMember(college.student, { parentIds: [newParent.id] });

    const action = await waitForDocument(getActionPath(actionId), ({ viewerMembershipIds }) =>
      viewerMembershipIds.includes(newParent.id),
    );
    expect(action.viewerMembershipIds).not.toContain(college.parent.id);
  });
});
