import type { CellValue } from '@sopan/domain/records/types';

import { type College, createCollege, createMember } from '../../support/college';
import {
  buildAssessment,
  type CourseFixture,
  createCourse,
  saveCourse,
  writeCells,
} from '../../support/courses';
import {
  createSignedInClient,
  readStoredCell,
  signInClient,
  SyncPhone,
} from '../../support/syncPhone';

const HOUR_MS = 3_600_000;

let college: College;
let course: CourseFixture;
let phone: SyncPhone;

beforeAll(async () => {
  college = await createCollege({ studentCount: 1 });
  phone = new SyncPhone(await createSignedInClient(college.faculty), college.faculty);
});

beforeEach(async () => {
  course = await createCourse(college);
  phone = await new SyncPhone(phone.firebase, college.faculty).start();
});

const addEdit = (value: CellValue) =>
  phone.addEdits(course, [{ studentId: college.student.id, cellId: 'q1', value }]);
const readCell = () => readStoredCell(course, college.student.id, 'q1');
const writeOtherEdit = (editedAt: number) =>
  writeCells(course, { [college.student.id]: { q1: 8 } }, editedAt);
const listIssues = () => phone.listIssues().map(({ issue }) => issue);

describe('no connection', () => {
  test('an edit stays queued through a failed sync and a restart', async () => {
    phone.isOnline = false;
    await addEdit(5);
    expect(await phone.queue.sync()).toBe(false);
    phone.isOnline = true;
    await phone.start();
    await phone.queue.sync();
    expect(await readCell()).toMatchObject({ value: 5 });
  });
});

describe('the app is killed during a sync', () => {
  test('before the commit: the edit is sent after the restart', async () => {
    await addEdit(5);
    phone.commitFault = 'requestLost';
    phone.onBeforeCommit = () => phone.start();
    await phone.queue.sync();
    await phone.queue.sync();
    expect(await readCell()).toMatchObject({ value: 5 });
  });

  test('after the commit: the overwritten edit is still listed', async () => {
    await writeOtherEdit(Date.now() - HOUR_MS);
    await addEdit(5);
    phone.onBeforeCommit = () => phone.start();
    await phone.queue.sync();
    expect(phone.countPendingEdits()).toBe(1);
    await phone.queue.sync();
    expect(listIssues()).toMatchObject([{ winner: 'own', otherCell: { value: 8 } }]);
  });
});

describe('the reply is lost after the commit', () => {
  beforeEach(async () => {
    await addEdit(5);
    phone.commitFault = 'replyLost';
    await phone.queue.sync();
  });

  test('the replay changes nothing and lists nothing', async () => {
    const committedCell = await readCell();
    await phone.queue.sync();
    expect(await readCell()).toEqual(committedCell);
    expect(phone.queue.store.getState().recordByKey).toEqual({});
  });

  test('the replay does not overwrite a later edit', async () => {
    await writeOtherEdit(Date.now());
    await phone.queue.sync();
    expect(await readCell()).toMatchObject({ value: 8 });
  });

  test('a lock in between does not turn the stored edit into a refusal', async () => {
    await saveCourse({ ...course, assessments: [buildAssessment({ isLocked: true })] });
    await phone.queue.sync();
    expect(phone.queue.store.getState().recordByKey).toEqual({});
  });

  test("the user's next edit of the cell is no conflict", async () => {
    await addEdit(6);
    await phone.queue.sync();
    expect(await readCell()).toMatchObject({ value: 6 });
    expect(listIssues()).toEqual([]);
  });
});

describe('a wrong clock', () => {
  test('a phone that is a day ahead does not beat a later edit', async () => {
    phone.clockErrorMs = 23 * HOUR_MS;
    await addEdit(5);
    await writeOtherEdit(Date.now() - HOUR_MS / 2);
    phone.clockErrorMs += HOUR_MS;
    await phone.queue.sync();
    expect(await readCell()).toMatchObject({ value: 8 });
  });

  test('a phone that is a day behind beats an earlier edit', async () => {
    phone.clockErrorMs = -24 * HOUR_MS;
    await writeOtherEdit(Date.now() - HOUR_MS);
    await addEdit(5);
    await phone.queue.sync();
    expect(await readCell()).toMatchObject({ value: 5 });
  });

  test('a clock that jumps ahead between two syncs delays nothing', async () => {
    await addEdit(5);
    await phone.queue.sync();
    phone.clockErrorMs = 120_000;
    await addEdit(6);
    await phone.queue.sync();
    expect(await readCell()).toMatchObject({ value: 6 });
  });
});

describe('full storage', () => {
  beforeEach(() => {
    phone.isStorageFull = true;
  });

  test('the read cache makes room for the edit', async () => {
    phone.onFreeStorage = () => {
      phone.isStorageFull = false;
    };
    expect(await addEdit(5)).toBe(true);
    await phone.start();
    expect(phone.countPendingEdits()).toBe(1);
  });

  test('an edit that cannot be stored is not reported as saved', async () => {
    expect(await addEdit(5)).toBe(false);
    expect(phone.queue.store.getState().storageStatus).toBe('failed');
  });

  test('an edit that cannot be stored still syncs', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await addEdit(5);
    await phone.queue.sync();
    expect(await readCell()).toMatchObject({ value: 5 });
    expect(phone.queue.store.getState().storageStatus).toBe('stored');
  });
});

describe('unreadable storage entries', () => {
  test.each([
    ['of another format version', 'v2/record', '{}'],
    ['that is damaged', 'v1/record', '{"studentId'],
  ])('an entry %s is counted and kept', async (_, keySuffix, json) => {
    const key = `sopan.syncQueue.${college.faculty.userId}/${keySuffix}`;
    phone.storedItems.set(key, json);
    await phone.start();
    await addEdit(5);
    expect(phone.queue.store.getState().unreadableEntryCount).toBe(1);
    expect(phone.storedItems.get(key)).toBe(json);
  });
});

describe('another user signs in on the phone', () => {
  async function switchUser(member: College['faculty']) {
    await signInClient(phone.firebase, member);
    phone.member = member;
    await phone.start();
  }

  afterEach(() => signInClient(phone.firebase, college.faculty));

  test("the first user's edits are hidden, and sync when they return", async () => {
    await addEdit(5);
    await switchUser(await createMember(college, 'faculty'));
    expect(phone.countPendingEdits()).toBe(0);
    await switchUser(college.faculty);
    await phone.queue.sync();
    expect(await readCell()).toMatchObject({ value: 5, editedBy: college.faculty.id });
  });

  test('a sync under way neither sends nor refuses the edits', async () => {
    await addEdit(5);
    phone.onBeforeCommit = () => signInClient(phone.firebase, college.admin);
    await phone.queue.sync();
    expect(await readCell()).toBeUndefined();
    expect(phone.countPendingEdits()).toBe(1);
  });
});
