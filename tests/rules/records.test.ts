import { institutionCollection } from '@sopan/domain/institution/types';
import {
  MAX_CELLS_PER_WRITE,
  MAX_CLOCK_SKEW_MS,
  MAX_RECORDS_PER_COMMIT,
} from '@sopan/domain/records/limits';
import { getSessionCellId } from '@sopan/domain/records/sessions';
import { recomputeRequestCollection, studentRecordCollection } from '@sopan/domain/records/types';
import { mapValues, range } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  writeBatch,
} from 'firebase/firestore';

import {
  type College,
  createCollege,
  createMember,
  createTerm,
  type Member,
  updateMember,
} from '../support/college';
import {
  buildAssessment,
  buildEnrolment,
  buildItem,
  type CourseFixture,
  createCourse,
  saveCourse,
  writeCells,
} from '../support/courses';
import { updateStoredDocument } from '../support/database';
import { assertFails, assertSucceeds, getDatabaseAs } from '../support/rules';

function buildSessionCellId(period: number): string {
  return getSessionCellId({ date: '2026-08-10', period, group: { section: 'A', labBatch: 'B 1' } });
}

const SESSION_CELL_ID = buildSessionCellId(1);

let college: College;
let course: CourseFixture;
let otherFaculty: Member;
let otherCollege: College;

beforeAll(async () => {
  [college, otherCollege] = await Promise.all([createCollege(), createCollege()]);
  otherFaculty = await createMember(college, 'faculty');
});

beforeEach(async () => {
  course = await createCourse(college);
});

function getRecordPath(studentId = college.student.id): string {
  return studentRecordCollection.getDocumentPath(course.institutionId, course.id, studentId);
}

function getRequestPath(): string {
  return recomputeRequestCollection.getDocumentPath(course.institutionId, course.id);
}

interface WriteOptions {
  editor?: Member;
  studentIds?: string[];
  cellFields?: object;
  recordFields?: object;
  requestsRecompute?: boolean;
}

function writeValues(values: Record<string, unknown>, options: WriteOptions = {}): Promise<void> {
  const { editor = college.faculty, studentIds = [college.student.id] } = options;
  const database = getDatabaseAs(editor);
  const batch = writeBatch(database);
  const cells = mapValues(values, (value) => ({
    value,
    editedAt: Date.now(),
    editedBy: editor.id,
    ...options.cellFields,
  }));
  for (const studentId of studentIds) {
    const record = {
      studentId,
      cells,
      changedCellIds: Object.keys(cells),
      ...options.recordFields,
    };
    batch.set(doc(database, getRecordPath(studentId)), record, { merge: true });
  }
  if (options.requestsRecompute !== false) {
    batch.set(doc(database, getRequestPath()), { requestedAt: serverTimestamp() });
  }
  return batch.commit();
}

describe('reading', () => {
  const getRecord = (member: Member | null, studentId?: string) =>
    getDoc(doc(getDatabaseAs(member), getRecordPath(studentId)));
  const listRecords = (member: Member) =>
    getDocs(
      collection(
        getDatabaseAs(member),
        studentRecordCollection.getPath(course.institutionId, course.id),
      ),
    );

  test("only the admins and the course's faculty list the records", async () => {
    for (const member of [college.admin, college.faculty])
      await assertSucceeds(listRecords(member));
    for (const member of [otherFaculty, college.student, college.parent, otherCollege.admin]) {
      await assertFails(listRecords(member));
    }
  });

  test.each(['student', 'parent'] as const)(
    "a %s reads no other student's record",
    async (role) => {
      await assertSucceeds(getRecord(college[role]));
      await assertFails(getRecord(college[role], college.students[1]?.id));
    },
  );

  test('a signed-out client reads no record', () => assertFails(getRecord(null)));
});

describe('who writes', () => {
  test.each(['admin', 'student', 'parent'] as const)('the %s cannot', async (role) => {
    await assertFails(writeValues({ q1: 5 }, { editor: college[role] }));
    await assertSucceeds(writeValues({ q1: 5 }));
  });

  test("another course's faculty can only as a co-teacher", async () => {
    await assertFails(writeValues({ q1: 5 }, { editor: otherFaculty }));
    await saveCourse({
      ...course,
      faculty: [...course.faculty, { id: otherFaculty.id, name: 'B' }],
    });
    await assertSucceeds(writeValues({ q1: 5 }, { editor: otherFaculty }));
  });

  test("another institution's faculty cannot", async () => {
    await assertFails(writeValues({ q1: 5 }, { editor: otherCollege.faculty }));
  });

  test('a removed member cannot', async () => {
    const editor = await createMember(college, 'faculty');
    course = await createCourse(college, { faculty: [editor] });
    await assertSucceeds(writeValues({ q1: 5 }, { editor }));
    await updateMember(editor, { status: 'removed' });
    await assertFails(writeValues({ q1: 6 }, { editor }));
  });

  test('nobody deletes a record', async () => {
    await assertSucceeds(writeValues({ q1: 5 }));
    await assertFails(deleteDoc(doc(getDatabaseAs(college.faculty), getRecordPath())));
  });
});

describe('values', () => {
  test('every mark in hundredths up to the maximum is allowed', async () => {
    const items = range(MAX_CELLS_PER_WRITE).map((index) => buildItem(`q${index}`));
    course = await createCourse(college, { assessments: [buildAssessment({ items })] });
    const values = [0, 0.01, 0.07, 0.29, 1.1, 4.35, 8.2, 9.99, 10, 'absent'];
    await assertSucceeds(
      writeValues(Object.fromEntries(items.map(({ id }, index) => [id, values[index]]))),
    );
  });

  test.each([10.01, -1, 7.125, NaN, '7', 'present', true, [5]])('a mark of %p is denied', (value) =>
    assertFails(writeValues({ q1: value })),
  );

  test.each(['q1', SESSION_CELL_ID])('%s can be cleared', (cellId) =>
    assertSucceeds(writeValues({ [cellId]: null })),
  );

  test('attendance is present or absent, never a number', async () => {
    await assertSucceeds(writeValues({ [SESSION_CELL_ID]: 'present' }));
    await assertSucceeds(writeValues({ [SESSION_CELL_ID]: 'absent' }));
    await assertFails(writeValues({ [SESSION_CELL_ID]: 1 }));
  });

  test.each(['q9', 'session_today', `${SESSION_CELL_ID} ${SESSION_CELL_ID}`])(
    'the cell id %p is denied',
    (cellId) => assertFails(writeValues({ [cellId]: 'absent' })),
  );

  test('a mark cannot be written as attendance', () =>
    assertFails(writeValues({ [SESSION_CELL_ID]: 'present', q1: 'present' })));
});

describe('the shape of a write', () => {
  test.each<[string, WriteOptions]>([
    ['an undeclared cell', { recordFields: { changedCellIds: ['q1'] } }],
    ['no declared cell', { recordFields: { changedCellIds: [] } }],
    ['another student id', { recordFields: { studentId: 'other' } }],
    ['an extra record field', { recordFields: { grade: 'A' } }],
    ['an extra cell field', { cellFields: { note: 'x' } }],
    ["a colleague's id as editor", { cellFields: { editedBy: 'colleague' } }],
    ['a time that is not a number', { cellFields: { editedAt: 'now' } }],
    ['no recompute request', { requestsRecompute: false }],
  ])('%s is denied', async (_, options) => {
    await assertFails(writeValues({ q1: 5, q2: 6 }, options));
    await assertSucceeds(writeValues({ q1: 5, q2: 6 }));
  });

  test('a cell cannot be removed', async () => {
    await assertSucceeds(writeValues({ q1: 5 }));
    await assertFails(writeValues({ q1: 5 }, { recordFields: { cells: { q1: deleteField() } } }));
  });

  test('editedAt cannot go back', async () => {
    const editedAt = Date.now() - 60_000;
    await writeCells(course, { [college.student.id]: { q1: 8 } }, editedAt);
    await assertFails(writeValues({ q1: 5 }, { cellFields: { editedAt: editedAt - 1 } }));
    await assertSucceeds(writeValues({ q1: 5 }, { cellFields: { editedAt: editedAt + 1 } }));
  });

  test('editedAt cannot be in the future', async () => {
    const writeAhead = (offsetMs: number) =>
      writeValues({ q1: 5 }, { cellFields: { editedAt: Date.now() + offsetMs } });
    await assertFails(writeAhead(MAX_CLOCK_SKEW_MS + 60_000));
    await assertSucceeds(writeAhead(MAX_CLOCK_SKEW_MS));
  });
});

describe('the state of the course', () => {
  test('a withdrawn student gets no marks', async () => {
    await assertSucceeds(writeValues({ q1: 5 }));
    const enrolment = { ...buildEnrolment(college.student), status: 'withdrawn' as const };
    await saveCourse({ ...course, enrolments: [enrolment] });
    await assertFails(writeValues({ q1: 6 }));
  });

  test.each([6, null, 'absent'])('a locked assessment denies %p', async (value) => {
    await assertSucceeds(writeValues({ q1: 5 }));
    await saveCourse({ ...course, assessments: [buildAssessment({ isLocked: true })] });
    await assertFails(writeValues({ q1: value }));
  });

  test('a closed term allows only its reopened courses', async () => {
    const reopenedId = `${course.id}r`;
    const term = await createTerm(college, { status: 'closed', reopenedCourseIds: [reopenedId] });
    course = await createCourse(college, { termId: term.id });
    await assertFails(writeValues({ q1: 5 }));
    course = await createCourse(college, { id: reopenedId, termId: term.id });
    await assertSucceeds(writeValues({ q1: 5 }));
  });

  test('a disabled attendance module denies attendance but not marks', async () => {
    const path = institutionCollection.getDocumentPath(otherCollege.institutionId);
    await updateStoredDocument(path, { enabledModules: [] });
    course = await createCourse(otherCollege);
    const options = { editor: otherCollege.faculty, studentIds: [otherCollege.student.id] };
    await assertFails(writeValues({ [SESSION_CELL_ID]: 'present' }, options));
    await assertSucceeds(writeValues({ q1: 5 }, options));
  });
});

describe('limits', () => {
  const buildValues = (cellIds: string[], value: unknown) =>
    Object.fromEntries(cellIds.map((cellId) => [cellId, value]));
  const itemIds = range(200).map((index) => `q${index}`);
  const studentIds = range(MAX_RECORDS_PER_COMMIT).map((index) => `student${index}`);

  // The costliest path: a reopened course, existing records and marks with decimals.
  beforeEach(async () => {
    const id = `${course.id}r`;
    const term = await createTerm(college, { status: 'closed', reopenedCourseIds: [id] });
    course = await createCourse(college, {
      id,
      termId: term.id,
      enrolments: studentIds.map((studentId) => ({
        ...buildEnrolment(college.student),
        studentId,
      })),
      assessments: [buildAssessment({ items: itemIds.map((itemId) => buildItem(itemId)) })],
    });
    await writeCells(course, { student0: buildValues(itemIds, 1) as Record<string, number> });
  });

  test('the largest commit of marks is allowed', () =>
    assertSucceeds(
      writeValues(buildValues(itemIds.slice(0, MAX_CELLS_PER_WRITE), 7.25), { studentIds }),
    ));

  test('the largest write of attendance is allowed', () => {
    const values = buildValues(range(MAX_CELLS_PER_WRITE).map(buildSessionCellId), 'present');
    return assertSucceeds(writeValues(values, { studentIds: ['student0'] }));
  });

  test('one more cell is denied', () => {
    const values = buildValues(itemIds.slice(0, MAX_CELLS_PER_WRITE + 1), null);
    return assertFails(writeValues(values, { studentIds: ['student0'] }));
  });

  test('every declared cell is checked', async () => {
    const cellIds = itemIds.slice(0, MAX_CELLS_PER_WRITE);
    for (const cellId of cellIds) {
      const values = { ...buildValues(cellIds, 5), [cellId]: 11 };
      await assertFails(writeValues(values, { studentIds: ['student0'] }));
    }
  });
});

describe('recompute requests', () => {
  const writeRequest = (member: Member, data: object = { requestedAt: serverTimestamp() }) =>
    setDoc(doc(getDatabaseAs(member), getRequestPath()), data);

  test("only the course's faculty write one", async () => {
    await assertSucceeds(writeRequest(college.faculty));
    for (const member of [otherFaculty, college.admin, college.student, otherCollege.faculty]) {
      await assertFails(writeRequest(member));
    }
  });

  test('one holds the server time and nothing else', async () => {
    await assertFails(writeRequest(college.faculty, { requestedAt: 0 }));
    await assertFails(writeRequest(college.faculty, { requestedAt: serverTimestamp(), extra: 1 }));
  });
});
