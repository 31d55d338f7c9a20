import {
  collection,
  collectionGroup,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';

import {
  type College,
  createCollege,
  createMember,
  type Member,
  updateMember,
} from '../support/college';
import { type CourseFixture, createCourse, saveCourse } from '../support/courses';
import { createTestDependencies, dispatchCommandAs } from '../support/dependencies';
import { buildFeedbackInput, submitFeedbackAs } from '../support/feedback';
import { assertFails, assertSucceeds, getDatabaseAs } from '../support/rules';

const ROLES = ['admin', 'faculty', 'student', 'parent'] as const;

let college: College;
let course: CourseFixture;
let colleague: Member;
let foreignAdmin: Member;

function getPath(suffix: string): string {
  return `institutions/${college.institutionId}/${suffix}`;
}

function getAs(member: Member | null, suffix: string) {
  return getDoc(doc(getDatabaseAs(member), getPath(suffix)));
}

function listAs(member: Member, collectionName: string, ...filters: ReturnType<typeof where>[]) {
  return getDocs(query(collection(getDatabaseAs(member), getPath(collectionName)), ...filters));
}

async function createRatedCourse(faculty: Member): Promise<CourseFixture> {
  const ratedCourse = await createCourse(college, { faculty: [faculty] });
  await submitFeedbackAs(college.students, buildFeedbackInput(ratedCourse, {}, 'Good labs'));
  return ratedCourse;
}

beforeAll(async () => {
  college = await createCollege({ studentCount: 5 });
  colleague = await createMember(college, 'faculty');
  foreignAdmin = (await createCollege({ studentCount: 1 })).admin;
  course = await createRatedCourse(college.faculty);
});

describe.each(ROLES)('the %s', (role) => {
  test.each(['feedbackResponses', 'feedbackPublications', 'commandResults'])(
    'cannot get, list or count %s',
    async (collectionName) => {
      const database = getDatabaseAs(college[role]);

      await assertFails(getAs(college[role], `${collectionName}/${course.id}`));
      await assertFails(listAs(college[role], collectionName));
      await assertFails(getCountFromServer(collection(database, getPath(collectionName))));
      await assertFails(getDocs(collectionGroup(database, collectionName)));
    },
  );

  test('can read a form', () => assertSucceeds(getAs(college[role], 'feedbackForms/course')));

  test('cannot write any feedback document', async () => {
    const suffixes = ['Forms', 'Responses', 'Publications', 'Reports', 'Comments'];
    for (const name of [...suffixes.map((suffix) => `feedback${suffix}`), 'skillRatings']) {
      await assertFails(
        setDoc(doc(getDatabaseAs(college[role]), getPath(`${name}/${course.id}`)), {}),
      );
    }
  });
});

describe('feedback reports', () => {
  test("are read by admins and the course's faculty only", async () => {
    const suffix = `feedbackReports/${course.id}`;

    for (const member of [college.admin, college.faculty])
      await assertSucceeds(getAs(member, suffix));
    for (const member of [colleague, college.student, college.parent, foreignAdmin, null]) {
      await assertFails(getAs(member, suffix));
    }
  });

  test("can be awaited by the course's faculty before they exist", async () => {
    const { id } = await createCourse(college);

    await assertSucceeds(getAs(college.faculty, `feedbackReports/${id}`));
    await assertFails(getAs(colleague, `feedbackReports/${id}`));
  });

  test('are listed by faculty for themselves only', async () => {
    const filter = where('facultyIds', 'array-contains', college.faculty.id);

    await assertSucceeds(listAs(college.faculty, 'feedbackReports', filter));
    await assertFails(listAs(colleague, 'feedbackReports', filter));
    await assertFails(listAs(college.faculty, 'feedbackReports'));
  });

  test('are closed to a removed faculty member', async () => {
    const member = await createMember(college, 'faculty');
    const { id } = await createCourse(college, { faculty: [member] });
    await assertSucceeds(getAs(member, `feedbackReports/${id}`));

    await updateMember(member, { status: 'removed' });

    await assertFails(getAs(member, `feedbackReports/${id}`));
  });
});

describe('feedback comments', () => {
  test('are read by admins only', async () => {
    const suffix = `feedbackComments/${course.id}`;

    await assertSucceeds(getAs(college.admin, suffix));
    for (const member of [college.faculty, college.student, college.parent, foreignAdmin]) {
      await assertFails(getAs(member, suffix));
    }
  });

  test('are closed to an admin who teaches the course, also after leaving it', async () => {
    const teachingAdmin = await createMember(college, 'faculty', { email: college.admin.email });
    const ownCourse = await createRatedCourse(teachingAdmin);
    await assertFails(getAs(college.admin, `feedbackComments/${ownCourse.id}`));
    await assertFails(listAs(college.admin, 'feedbackComments'));

    await saveCourse({ ...ownCourse, faculty: course.faculty });
    await updateMember(teachingAdmin, { status: 'removed' });

    await assertFails(getAs(college.admin, `feedbackComments/${ownCourse.id}`));
    await assertSucceeds(getAs(college.admin, `feedbackComments/${course.id}`));
  });
});

describe('skill ratings', () => {
  let skillsCourse: CourseFixture;

  beforeAll(async () => {
    skillsCourse = await createCourse(college, { faculty: [colleague] });
    await dispatchCommandAs(createTestDependencies(), colleague, 'rateStudentSkills', {
      courseId: skillsCourse.id,
      studentId: college.student.id,
      ratings: [{ id: 'teamwork', rating: 4 }],
    });
  });

  test('are listed per student by the family, the mentor and admins', async () => {
    const filter = where('studentId', '==', college.student.id);

    for (const role of ROLES) await assertSucceeds(listAs(college[role], 'skillRatings', filter));
    for (const member of [...college.students.slice(1, 2), colleague, foreignAdmin]) {
      await assertFails(listAs(member, 'skillRatings', filter));
    }
  });

  test("are listed per course by the course's faculty", async () => {
    const filter = where('courseId', '==', skillsCourse.id);

    await assertSucceeds(listAs(colleague, 'skillRatings', filter));
    for (const member of [college.faculty, college.student, college.parent]) {
      await assertFails(listAs(member, 'skillRatings', filter));
    }
  });
});
