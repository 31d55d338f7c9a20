import type { ActionSubject } from '@sopan/domain/actions/subjects';
import { type Action, actionCollection } from '@sopan/domain/actions/types';

import { type College, createCollege, createMember } from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { type CourseFixture, createCourse } from '../../support/courses';
import { waitForDocument } from '../../support/database';
import { updatePerson, waitForMembershipChanges } from '../../support/people';

let college: College;
let course: CourseFixture;

beforeEach(async () => {
  college = await createCollege({ studentCount: 1 });
  course = await createCourse(college);
});

function buildFields(ownerId: string) {
  return { title: 'Weekly practice', description: '', ownerId, dueDate: college.today };
}

async function openAction(subject: ActionSubject): Promise<string> {
  const input = { ...buildFields(college.admin.id), subject, source: null };
  return (await runCommand(college.admin, 'createAction', input)).actionId;
}

function openStudentAction(): Promise<string> {
  const { student, term } = college;
  return openAction({
    kind: 'student',
    studentId: student.id,
    termId: term.id,
    courseId: course.id,
  });
}

function openCoAction(): Promise<string> {
  return openAction({ kind: 'co', courseId: course.id, coId: 'co1' });
}

function waitForAction(actionId: string, isReady?: (action: Action) => boolean): Promise<Action> {
  return waitForDocument(
    actionCollection.getDocumentPath(college.institutionId, actionId),
    isReady,
  );
}

test("a parent loses a removed student's action, and regains it with the restore", async () => {
  const { admin, institutionId, parent, student } = college;
  const actionId = await openStudentAction();
  const addComment = () => runCommand(parent, 'addActionComment', { actionId, body: 'Thanks' });

  await runCommand(admin, 'removePerson', { membershipId: student.id });
  await waitForMembershipChanges(institutionId);
  expect((await getRefusal(addComment())).code).toBe('permission-denied');

  await runCommand(admin, 'restorePerson', { membershipId: student.id });
  await waitForMembershipChanges(institutionId);
  expect(await addComment()).toBeNull();
});

test("an action shows its student's corrected name", async () => {
  const actionId = await openStudentAction();

  await updatePerson(college, college.student, { name: 'Aditi S Rao' });
  await waitForMembershipChanges(college.institutionId);

  expect((await waitForAction(actionId)).subjectLabel).toBe('Aditi S Rao · Data Structures');
});

test("an action on a CO moves to the course's new faculty", async () => {
  const actionId = await openCoAction();
  const successor = await createMember(college, 'faculty');

  await runCommand(college.admin, 'saveCourse', {
    ...course,
    courseId: course.id,
    facultyIds: [successor.id],
  });

  const action = await waitForAction(actionId, ({ viewerMembershipIds }) =>
    viewerMembershipIds.includes(successor.id),
  );
  expect(action.viewerMembershipIds).not.toContain(college.faculty.id);
});

describe('after its course is deleted', () => {
  test('an action on a CO still opens for editing', async () => {
    const actionId = await openCoAction();
    await runCommand(college.admin, 'deleteCourse', { courseId: course.id });

    const draft = await runCommand(college.admin, 'getActionDraft', {
      subject: { kind: 'none' },
      actionId,
    });

    expect(draft.subjectLabel).toBe('CO1 · Data Structures');
  });

  test("a student's action can be reassigned, and stays with their family", async () => {
    const { admin, faculty, parent, student } = college;
    const actionId = await openStudentAction();
    await runCommand(admin, 'deleteCourse', { courseId: course.id });

    await runCommand(admin, 'updateAction', { ...buildFields(faculty.id), actionId });

    expect(await waitForAction(actionId)).toMatchObject({
      owner: { id: faculty.id },
      viewerMembershipIds: expect.arrayContaining([student.id, parent.id]),
    });
  });
});
