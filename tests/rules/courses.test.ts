import {
  courseCollection,
  coursePlanCollection,
  courseRosterCollection,
} from '@sopan/domain/courses/types';
import { ROLES } from '@sopan/domain/people/types';
import { courseSuspensionsCollection } from '@sopan/functions/courses/suspensions';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  type QueryConstraint,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  type College,
  createCollege,
  createMember,
  type Member,
  updateMember,
} from '../support/college';
import { buildEnrolment, createCourse } from '../support/courses';
import { assertFails, assertSucceeds, getDatabaseAs } from '../support/rules';

let college: College;
let courseId: string;
let outsiders: Record<string, Member | null>;

beforeAll(async () => {
  college = await createCollege();
  const [
    otherCollege,
    otherFaculty,
    removedFaculty,
    otherStudent,
    withdrawnStudent,
    unlinkedParent,
  ] = await Promise.all([
    createCollege(),
    createMember(college, 'faculty'),
    createMember(college, 'faculty'),
    createMember(college, 'student'),
    createMember(college, 'student'),
    createMember(college, 'parent'),
  ]);
  const course = await createCourse(college, {
    faculty: [college.faculty, removedFaculty],
    enrolments: [
      buildEnrolment(college.student),
      { ...buildEnrolment(withdrawnStudent), status: 'withdrawn' },
    ],
  });
  await updateMember(removedFaculty, { status: 'removed' });
  courseId = course.id;
  outsiders = {
    otherAdmin: otherCollege.admin,
    otherFaculty,
    removedFaculty,
    otherStudent,
    withdrawnStudent,
    unlinkedParent,
    signedOut: null,
  };
});

function listAs(user: Member, path: string, ...constraints: QueryConstraint[]) {
  return getDocs(query(collection(getDatabaseAs(user), path), ...constraints));
}

describe.each([
  ['a course', courseCollection, ROLES],
  ['a plan', coursePlanCollection, ROLES],
  ['a roster', courseRosterCollection, ['admin', 'faculty']],
  ['a list of suspended members', courseSuspensionsCollection, []],
])('%s', (_, { getDocumentPath }, readerRoles) => {
  const getReferenceAs = (user: Member | null, id = courseId) =>
    doc(getDatabaseAs(user), getDocumentPath(college.institutionId, id));

  test(`can be read by exactly these of the course's people: ${readerRoles.join(', ')}`, async () => {
    for (const role of ROLES) {
      const assertOutcome = readerRoles.some((reader) => reader === role)
        ? assertSucceeds
        : assertFails;
      await assertOutcome(getDoc(getReferenceAs(college[role])));
    }
  });

  test.each([
    'otherAdmin',
    'otherFaculty',
    'removedFaculty',
    'otherStudent',
    'withdrawnStudent',
    'unlinkedParent',
    'signedOut',
  ])('cannot be read by %s', async (name) => {
    await assertFails(getDoc(getReferenceAs(outsiders[name] ?? null)));
  });

  test.each(ROLES)('cannot be created, changed or deleted by the %s', async (role) => {
    await assertFails(
      setDoc(getReferenceAs(college[role], 'new'), { facultyIds: [college[role].id] }),
    );
    await assertFails(updateDoc(getReferenceAs(college[role]), { facultyIds: [college[role].id] }));
    await assertFails(deleteDoc(getReferenceAs(college[role])));
  });
});

describe('lists', () => {
  test('faculty can list only the courses that they teach', async () => {
    const path = courseCollection.getPath(college.institutionId);
    const ownCourses = where('facultyIds', 'array-contains', college.faculty.id);
    await assertSucceeds(listAs(college.faculty, path, ownCourses));
    await assertFails(listAs(await createMember(college, 'faculty'), path, ownCourses));
  });

  test.each([
    ['courses', courseCollection],
    ['rosters', courseRosterCollection],
  ])('only an admin can list all %s', async (_, { getPath }) => {
    await assertSucceeds(listAs(college.admin, getPath(college.institutionId)));
    for (const user of [college.faculty, college.student, college.parent]) {
      await assertFails(listAs(user, getPath(college.institutionId)));
    }
  });

  test('a student cannot find the rosters that list them', async () => {
    const ownRosters = where('studentIds', 'array-contains', college.student.id);
    await assertFails(
      listAs(college.student, courseRosterCollection.getPath(college.institutionId), ownRosters),
    );
  });
});
