import type { FirebaseClient } from '@sopan/app/src/services/firebaseClient';
import { institutionCollection } from '@sopan/domain/institution/types';
import type { RefusalReason } from '@sopan/domain/records/queueTypes';
import { getSessionCellId, listSessions } from '@sopan/domain/records/sessions';
import { type CellValue, studentRecordCollection } from '@sopan/domain/records/types';
import { range } from 'es-toolkit';

import {
  type College,
  createCollege,
  createMember,
  createTerm,
  updateMember,
} from '../../support/college';
import {
  buildAssessment,
  buildEnrolment,
  buildItem,
  type CourseFixture,
  createCourse,
  saveCourse,
  writeCells,
} from '../../support/courses';
import { readStoredDocuments, updateStoredDocument } from '../../support/database';
import { createSignedInClient, readStoredCell, SyncPhone } from '../../support/syncPhone';

const MINUTE_MS = 60_000;

let college: College;
let course: CourseFixture;
let firebase: FirebaseClient;
let phone: SyncPhone;
let studentId: string;

beforeAll(async () => {
  college = await createCollege({ studentCount: 2 });
  studentId = college.student.id;
  firebase = await createSignedInClient(college.faculty);
});

beforeEach(async () => {
  course = await createCourse(college);
  phone = await new SyncPhone(firebase, college.faculty).start();
});

const addEdit = (value: CellValue, cellId = 'q1') =>
  phone.addEdits(course, [{ studentId, cellId, value }]);
const readValue = async (cellId = 'q1') => (await readStoredCell(course, studentId, cellId))?.value;
const listIssues = () => phone.listIssues().map(({ issue }) => issue);
const readRecords = () =>
  readStoredDocuments(studentRecordCollection.getPath(course.institutionId, course.id));
const buildSessionCellId = (period: number) =>
  getSessionCellId({ date: college.today, period, group: { section: 'A.1', labBatch: null } });

describe('saving', () => {
  test('stores a mark with its editor and empties the queue', async () => {
    await addEdit(7.5);
    await phone.queue.sync();
    expect(await readStoredCell(course, studentId, 'q1')).toMatchObject({
      value: 7.5,
      editedBy: college.faculty.id,
    });
    expect([...phone.storedItems.keys()].filter((key) => key.includes('syncQueue'))).toEqual([]);
  });

  test("a key press rewrites only that student's storage entry", async () => {
    await phone.addEdits(
      course,
      college.students.map(({ id }) => ({ studentId: id, cellId: 'q1', value: 1 })),
    );
    phone.writtenKeys.length = 0;
    await addEdit(2);
    expect(phone.writtenKeys).toEqual([expect.stringContaining(studentId)]);
  });

  test('60 students × 20 items take two commits', async () => {
    const items = range(20).map((index) => buildItem(`q${index}`));
    const enrolments = range(60).map((index) => ({
      ...buildEnrolment(college.student),
      studentId: `student${index}`,
    }));
    course = await createCourse(college, { enrolments, assessments: [buildAssessment({ items })] });
    await phone.addEdits(
      course,
      enrolments.flatMap(({ studentId }) =>
        items.map(({ id }) => ({ studentId, cellId: id, value: 6 })),
      ),
    );
    await phone.queue.sync();
    expect(phone.requests).toEqual(['fetchServerTime', 'updateRecords', 'updateRecords']);
    expect((await readRecords()).flatMap(({ cells }) => Object.keys(cells))).toHaveLength(1200);
  });

  test("saves one student's marks and attendance together", async () => {
    await addEdit('present', buildSessionCellId(1));
    await addEdit(4);
    await phone.queue.sync();
    expect([await readValue(), await readValue(buildSessionCellId(1))]).toEqual([4, 'present']);
  });

  test('a replayed session is one session, and two periods are two', async () => {
    await addEdit('present', buildSessionCellId(1));
    phone.commitFault = 'replyLost';
    await phone.queue.sync();
    await addEdit('absent', buildSessionCellId(2));
    await phone.queue.sync();
    const sessions = listSessions((await readRecords()).map(({ cells }) => cells));
    expect(sessions.map(({ period }) => period)).toEqual([2, 1]);
  });

  test('an edit made during a commit is kept and is no conflict', async () => {
    await addEdit(1);
    phone.onBeforeCommit = () => addEdit(10);
    await phone.queue.sync();
    await phone.queue.sync();
    expect(await readValue()).toBe(10);
    expect(listIssues()).toEqual([]);
  });
});

describe('conflicts', () => {
  const tenOClock = Date.now() - 60 * MINUTE_MS;
  const setTime = (minute: number) => {
    phone.getSimulatedTime = () => tenOClock + minute * MINUTE_MS;
  };

  async function syncConflictingEdits(offlineMinute: number, onlineMinute: number) {
    setTime(offlineMinute);
    await addEdit(5);
    await writeCells(course, { [studentId]: { q1: 8 } }, tenOClock + onlineMinute * MINUTE_MS);
    setTime(10);
    await phone.queue.sync();
  }

  test.each([
    ['offline 5 at 10:00, online 8 at 10:05', 0, 5, 8, 'other'],
    ['online 8 at 10:00, offline 5 at 10:05', 5, 0, 5, 'own'],
  ])('%s: the later stays and both are listed', async (_, offline, online, value, winner) => {
    await syncConflictingEdits(offline, online);
    expect(await readValue()).toBe(value);
    expect(listIssues()).toMatchObject([
      { winner, ownCell: { value: 5 }, otherCell: { value: 8 } },
    ]);
  });

  test.each([
    [0, 5, 5],
    [5, 0, 8],
  ])('reapplying (offline :0%i, online :0%i) restores the %i', async (offline, online, value) => {
    await syncConflictingEdits(offline, online);
    await phone.queue.reapplyIssues(phone.listIssues());
    await phone.queue.sync();
    expect(await readValue()).toBe(value);
    expect(listIssues()).toEqual([]);
  });

  test('a conflict is listed after a restart until it is discarded', async () => {
    await syncConflictingEdits(0, 5);
    await phone.start();
    expect(listIssues()).toHaveLength(1);
    await phone.queue.discardIssues(phone.listIssues());
    await phone.start();
    expect(listIssues()).toEqual([]);
  });

  test('correcting a mark that the user saw is no conflict', async () => {
    await writeCells(course, { [studentId]: { q1: 8 } });
    const seenCell = await readStoredCell(course, studentId, 'q1');
    await phone.addEdits(course, [{ studentId, cellId: 'q1', value: 5, seenCell }]);
    await phone.queue.sync();
    expect(await readValue()).toBe(5);
    expect(listIssues()).toEqual([]);
  });

  test.each([
    ['earlier', -MINUTE_MS, 5],
    ['later', 5_000, 8],
  ])(
    'an %s edit committed between the read and the commit is listed',
    async (_, offsetMs, value) => {
      await addEdit(5);
      phone.onBeforeCommit = () =>
        writeCells(course, { [studentId]: { q1: 8 } }, Date.now() + offsetMs);
      await phone.queue.sync();
      expect(await readValue()).toBe(value);
      expect(listIssues()).toMatchObject([{ otherCell: { value: 8 } }]);
    },
  );
});

describe('refusals', () => {
  const saveItems = (items: ReturnType<typeof buildItem>[], isLocked = false) =>
    saveCourse({
      ...course,
      assessments: [
        buildAssessment({ items, isLocked }),
        buildAssessment({ items: [buildItem('q2')] }),
      ],
    });

  test.each<[RefusalReason, () => Promise<void>]>([
    ['assessmentLocked', () => saveItems([buildItem('q1')], true)],
    ['itemDeleted', () => saveItems([])],
    ['outOfRange', () => saveItems([buildItem('q1', { maxMarks: 5 })])],
    [
      'studentWithdrawn',
      () =>
        saveCourse({
          ...course,
          enrolments: course.enrolments.map((enrolment, index) =>
            index === 0 ? { ...enrolment, status: 'withdrawn' } : enrolment,
          ),
        }),
    ],
  ])('%s refuses one edit and does not block the rest', async (reason, changeCourse) => {
    const otherStudentId = college.students[1]?.id ?? '';
    await addEdit(9);
    await phone.addEdits(course, [{ studentId: otherStudentId, cellId: 'q2', value: 3 }]);
    await changeCourse();
    await phone.queue.sync();
    expect(listIssues()).toMatchObject([{ reason, ownCell: { value: 9 } }]);
    expect(await readStoredCell(course, otherStudentId, 'q2')).toMatchObject({ value: 3 });
  });

  test('a closed term refuses the edit', async () => {
    const term = await createTerm(college, { status: 'closed' });
    course = await createCourse(college, { termId: term.id });
    await addEdit(9);
    await phone.queue.sync();
    expect(listIssues()).toMatchObject([{ reason: 'termClosed' }]);
  });

  test('a disabled attendance module refuses attendance', async () => {
    const path = institutionCollection.getDocumentPath(college.institutionId);
    await addEdit('present', buildSessionCellId(1));
    await updateStoredDocument(path, { enabledModules: [] });
    await phone.queue.sync();
    await updateStoredDocument(path, { enabledModules: college.institution.enabledModules });
    expect(listIssues()).toMatchObject([{ reason: 'attendanceDisabled' }]);
  });

  test('losing one course does not block another', async () => {
    await addEdit(9);
    await saveCourse({ ...course, faculty: [] });
    course = await createCourse(college);
    await addEdit(4);
    await phone.queue.sync();
    expect(listIssues()).toMatchObject([{ reason: 'accessRemoved', ownCell: { value: 9 } }]);
    expect(await readValue()).toBe(4);
  });

  test("a removed member's edits are listed as refused", async () => {
    const member = await createMember(college, 'faculty');
    course = await createCourse(college, { faculty: [member] });
    phone = await new SyncPhone(await createSignedInClient(member), member).start();
    await addEdit(9);
    await updateMember(member, { status: 'removed' });
    await phone.queue.sync();
    expect(listIssues()).toMatchObject([{ reason: 'accessRemoved' }]);
  });

  test('a refused edit can be reapplied once the assessment is reopened', async () => {
    await addEdit(9);
    await saveItems([buildItem('q1')], true);
    await phone.queue.sync();
    await saveItems([buildItem('q1')]);
    await phone.queue.reapplyIssues(phone.listIssues());
    await phone.queue.sync();
    expect(await readValue()).toBe(9);
    expect(listIssues()).toEqual([]);
  });
});
