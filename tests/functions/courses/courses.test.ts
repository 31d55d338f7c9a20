import {
  courseCollection,
  coursePlanCollection,
  courseRosterCollection,
} from '@sopan/domain/courses/types';
import { courseReportCollection } from '@sopan/domain/reports/types';

import { writeMemberships } from '../../../dev/fixtures/members';
import {
  type College,
  createCollege,
  createMember,
  createTerm,
  updateMember,
} from '../../support/college';
import { getRefusal, runCommand } from '../../support/commands';
import { buildAttendance, createCourse, writeCells } from '../../support/courses';
import { readStoredDocument, waitForDocument } from '../../support/database';
import { waitUntil } from '../../support/waitUntil';

let college: College;

const getCoursePath = (courseId: string) =>
  courseCollection.getDocumentPath(college.institutionId, courseId);
const getRosterPath = (courseId: string) =>
  courseRosterCollection.getDocumentPath(college.institutionId, courseId);

function buildCourseInput(code: string) {
  const { term, programme, faculty } = college;
  return {
    courseId: null,
    termId: term.id,
    programmeId: programme.id,
    code,
    title: 'Networks',
    facultyIds: [faculty.id],
  };
}

describe('courses and enrolment', () => {
  beforeAll(async () => {
    college = await createCollege();
  });

  test('a new course has several faculty and an empty plan', async () => {
    const colleague = await createMember(college, 'faculty');
    const facultyIds = [college.faculty.id, colleague.id];
    const { courseId } = await runCommand(college.admin, 'saveCourse', {
      ...buildCourseInput('cs1'),
      facultyIds,
    });
    expect(await readStoredDocument(getCoursePath(courseId))).toMatchObject({
      code: 'CS1',
      facultyIds,
    });
    const planPath = coursePlanCollection.getDocumentPath(college.institutionId, courseId);
    expect(await readStoredDocument(planPath)).toMatchObject({ outcomes: [], assessments: [] });
  });

  test('of two courses sent at once with one code, one is saved', async () => {
    const requests = [1, 2].map(() =>
      runCommand(college.admin, 'saveCourse', buildCourseInput('CS2')),
    );
    const statuses = (await Promise.allSettled(requests)).map(({ status }) => status);
    expect(statuses.sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('a student cannot be made the faculty of a course', async () => {
    const input = { ...buildCourseInput('CS3'), facultyIds: [college.student.id] };
    expect(await getRefusal(runCommand(college.admin, 'saveCourse', input))).toMatchObject({
      fieldName: 'facultyIds',
    });
  });

  test('a reopened course whose faculty has left can be given a colleague', async () => {
    const leaver = await createMember(college, 'faculty');
    const frozenSettings = college.institution.settings;
    const { id: termId } = await createTerm(college, { status: 'closed', frozenSettings });
    const { id: courseId } = await createCourse(college, { termId, faculty: [leaver] });
    await updateMember(leaver, { status: 'removed' });
    await runCommand(college.admin, 'reopenCourse', { courseId, reason: 'Late results' });
    const facultyIds = [leaver.id, college.faculty.id];
    await runCommand(college.admin, 'saveCourse', {
      ...buildCourseInput('CS301'),
      courseId,
      termId,
      facultyIds,
    });
    expect((await readStoredDocument(getCoursePath(courseId)))?.facultyIds).toEqual(facultyIds);
  });

  test('editing a course keeps its students', async () => {
    const { id: courseId } = await createCourse(college, { code: 'CS4' });
    await runCommand(college.admin, 'saveCourse', { ...buildCourseInput('CS4'), courseId });
    expect(await readStoredDocument(getCoursePath(courseId))).toMatchObject({
      title: 'Networks',
      studentCount: 4,
    });
  });

  test('enrolling a section skips other sections and removed students, and makes lab batches', async () => {
    const { id: courseId, programmeId } = await createCourse(college, { students: [] });
    await createMember(college, 'student', { programmeId, batch: '2025', section: 'B' });
    const leaver = await createMember(college, 'student', {
      programmeId,
      batch: '2025',
      section: 'A',
    });
    await updateMember(leaver, { status: 'removed' });
    const input = { courseId, programmeId, batch: '2025', sections: ['A'], labBatchCount: 2 };
    expect(await runCommand(college.admin, 'enrolSections', input)).toEqual({ addedCount: 4 });
    const roster = await readStoredDocument(getRosterPath(courseId));
    expect(college.students.map(({ id }) => roster?.enrolmentByStudentId[id]?.labBatch)).toEqual([
      'A1',
      'A1',
      'A2',
      'A2',
    ]);
  });

  test("a withdrawn student's marks count again after re-enrolment", async () => {
    const course = await createCourse(college);
    const reportPath = courseReportCollection.getDocumentPath(college.institutionId, course.id);
    const selection = { courseId: course.id, studentIds: [college.student.id] };
    await writeCells(course, { [college.student.id]: { q1: 9 } });
    await runCommand(college.admin, 'withdrawStudents', selection);
    await waitForDocument(
      reportPath,
      ({ studentCount, coResults }) => studentCount === 3 && coResults[0]?.scoredCount === 0,
    );
    await runCommand(college.admin, 'enrolStudents', selection);
    await waitForDocument(reportPath, ({ coResults }) => coResults[0]?.scoredCount === 1);
  });

  test('one student can be moved to another lab batch', async () => {
    const { id: courseId } = await createCourse(college);
    const studentId = college.student.id;
    await runCommand(college.admin, 'setLabBatch', { courseId, studentId, labBatch: 'a3' });
    expect(
      (await readStoredDocument(getRosterPath(courseId)))?.enrolmentByStudentId[studentId]
        ?.labBatch,
    ).toBe('A3');
  });

  test("another institution's student cannot be enrolled", async () => {
    const [{ id: courseId }, { student }] = await Promise.all([
      createCourse(college),
      createCollege(),
    ]);
    const request = runCommand(college.admin, 'enrolStudents', {
      courseId,
      studentIds: [student.id],
    });
    expect(await getRefusal(request)).toMatchObject({ fieldName: 'studentIds' });
  });

  test('a course with marks or attendance cannot be deleted', async () => {
    const course = await createCourse(college);
    await writeCells(course, { [college.student.id]: { q1: 0, ...buildAttendance(1, 1) } });
    const refusal = await getRefusal(
      runCommand(college.admin, 'deleteCourse', { courseId: course.id }),
    );
    expect(refusal.userMessage).toMatch(/marks for 1 student.*attendance for 1 student/);
  });

  test('deleting a course without marks says what goes, and removes its report', async () => {
    const { id: courseId } = await createCourse(college);
    const reportPath = courseReportCollection.getDocumentPath(college.institutionId, courseId);
    await waitForDocument(reportPath);
    expect((await runCommand(college.admin, 'previewCourseDeletion', { courseId })).losses).toEqual(
      ['4 students will leave the course.', 'Its 1 outcome and 1 assessment will be deleted too.'],
    );
    await runCommand(college.admin, 'deleteCourse', { courseId });
    await waitUntil(async () => (await readStoredDocument(reportPath)) === undefined);
    expect(await readStoredDocument(getRosterPath(courseId))).toBeUndefined();
  });
});

describe('membership changes', () => {
  let courseId: string;
  beforeEach(async () => {
    college = await createCollege();
    courseId = (await createCourse(college)).id;
  });

  test("a student's new details reach open terms and leave closed ones alone", async () => {
    const { student } = college;
    const closedTerm = await createTerm(college, {
      status: 'closed',
      frozenSettings: college.institution.settings,
    });
    const closedCourse = await createCourse(college, { termId: closedTerm.id });
    await updateMember(student, {
      name: 'Aditi Sen',
      rollNumber: 'CS900',
      section: 'B',
      mentor: null,
    });
    const roster = await waitForDocument(
      getRosterPath(courseId),
      ({ enrolmentByStudentId }) => enrolmentByStudentId[student.id]?.name === 'Aditi Sen',
    );
    expect(roster.enrolmentByStudentId[student.id]).toMatchObject({
      rollNumber: 'CS900',
      section: 'B',
      mentorId: null,
    });
    const closedRoster = await readStoredDocument(getRosterPath(closedCourse.id));
    expect(closedRoster?.enrolmentByStudentId[student.id]?.name).toBe(student.name);
  });

  test('a change to more members than one query takes reaches every roster', async () => {
    college = await createCollege({ studentCount: 31 });
    const { institutionId, students } = college;
    const courses = [
      await createCourse(college, { students: students.slice(0, 2) }),
      await createCourse(college, { code: 'CS302', students: students.slice(-2) }),
    ];
    await writeMemberships(
      institutionId,
      students.map((student) => ({ ...student, section: 'B' })),
    );
    for (const { id } of courses) {
      await waitForDocument(getCoursePath(id), ({ sections }) => sections.join() === 'B');
    }
  });

  test('a removed student is withdrawn, and enrolled again when restored', async () => {
    await updateMember(college.student, { status: 'removed' });
    await waitForDocument(getCoursePath(courseId), ({ studentCount }) => studentCount === 3);
    await updateMember(college.student, { status: 'active' });
    await waitForDocument(getCoursePath(courseId), ({ studentCount }) => studentCount === 4);
  });

  test('removed faculty leave their courses, and return only to those that were not reassigned', async () => {
    const { admin, faculty } = college;
    const [{ id: reassignedId }, colleague] = await Promise.all([
      createCourse(college, { code: 'CS2' }),
      createMember(college, 'faculty'),
    ]);
    await updateMember(faculty, { status: 'removed' });
    for (const id of [courseId, reassignedId]) {
      await waitForDocument(getCoursePath(id), ({ facultyIds }) => facultyIds.length === 0);
    }
    await runCommand(admin, 'saveCourse', {
      ...buildCourseInput('CS2'),
      courseId: reassignedId,
      facultyIds: [colleague.id],
    });
    await updateMember(faculty, { status: 'active' });
    await waitForDocument(getCoursePath(courseId), ({ facultyIds }) =>
      facultyIds.includes(faculty.id),
    );
    expect((await readStoredDocument(getCoursePath(reassignedId)))?.facultyIds).toEqual([
      colleague.id,
    ]);
  });
});
