import { recomputeCourse } from '@sopan/functions/reports/recomputeCourse';
import { buildTests } from '@sopan/domain/testing/courseBuilders';
import { collection, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';

import {
  type College,
  createCollege,
  createMember,
  type Member,
  updateMember,
} from '../support/college';
import { createCourse, writeCells } from '../support/courses';
import { createTestDependencies, dispatchCommandAs } from '../support/dependencies';
import { getRecommendationPath, getReportPaths } from '../support/reports';
import { assertFails, assertSucceeds, getDatabaseAs } from '../support/rules';

const CALLERS = [
  'admin',
  'lecturer',
  'mentor',
  'student',
  'parent',
  'classmate',
  'unlinkedParent',
  'removedAdmin',
  'foreignAdmin',
] as const;

type Caller = (typeof CALLERS)[number];
type Filter = ReturnType<typeof where>;

let college: College;
let callers: Record<Caller, Member>;
let paths: Record<string, string>;

beforeAll(async () => {
  const dependencies = createTestDependencies();
  college = await createCollege({ studentCount: 2 });
  callers = {
    admin: college.admin,
    lecturer: await createMember(college, 'faculty'),
    mentor: college.faculty,
    student: college.student,
    parent: college.parent,
    classmate: college.students[1]!,
    unlinkedParent: await createMember(college, 'parent'),
    removedAdmin: await createMember(college, 'admin'),
    foreignAdmin: (await createCollege({ studentCount: 1 })).admin,
  };
  await updateMember(callers.removedAdmin, { status: 'removed' });
  const course = await createCourse(college, {
    faculty: [callers.lecturer],
    assessments: buildTests(2),
  });
  await writeCells(course, { [college.student.id]: { test1: 30, test2: 35 } });
  await recomputeCourse(dependencies, college.institutionId, course.id);
  const { actionId } = await dispatchCommandAs(dependencies, college.faculty, 'createAction', {
    title: 'Weekly practice',
    description: '',
    ownerId: college.faculty.id,
    dueDate: college.today,
    subject: {
      kind: 'student',
      studentId: college.student.id,
      termId: college.term.id,
      courseId: null,
    },
    source: null,
  });
  const root = `institutions/${college.institutionId}`;
  paths = {
    ...getReportPaths(college, course.id),
    recomputeState: `${root}/recomputeStates/${course.id}`,
    offlineCourse: `${root}/offlineCourses/${course.id}`,
    studentRecommendation: getRecommendationPath(college, 'atRisk', college.student.id),
    mentorRecommendation: getRecommendationPath(college, 'atRisk', college.faculty.id),
    action: `${root}/actions/${actionId}`,
    comment: `${root}/actions/${actionId}/comments/first`,
    tally: `${root}/actionTallies/${college.term.id}`,
  };
});

const STUDENT_CIRCLE: Caller[] = ['admin', 'mentor', 'student', 'parent'];

describe.each<[string, Caller[]]>([
  ['course', ['admin', 'lecturer']],
  ['student', STUDENT_CIRCLE],
  ['programme', ['admin']],
  ['institution', ['admin']],
  ['recomputeState', []],
  ['offlineCourse', ['lecturer']],
  ['studentRecommendation', STUDENT_CIRCLE],
  ['mentorRecommendation', ['admin', 'mentor']],
  ['action', STUDENT_CIRCLE],
  ['comment', STUDENT_CIRCLE],
  ['tally', ['admin']],
])('the %s document', (name, readers) => {
  const getDocumentAs = (caller: Caller) => doc(getDatabaseAs(callers[caller]), paths[name]!);

  test(`is read by exactly [${readers.join(', ')}]`, async () => {
    const results = await Promise.allSettled(
      CALLERS.map((caller) => getDoc(getDocumentAs(caller))),
    );
    expect(CALLERS.filter((_, index) => results[index]?.status === 'fulfilled')).toEqual(readers);
  });

  test('is written by no client', async () => {
    await Promise.all(
      CALLERS.map((caller) =>
        assertFails(setDoc(getDocumentAs(caller), { note: 'x' }, { merge: true })),
      ),
    );
  });
});

describe.each<[Caller, string, (id: string) => Filter, Caller]>([
  ['lecturer', 'courseReports', (id) => where('facultyIds', 'array-contains', id), 'lecturer'],
  ['parent', 'studentReports', (id) => where('studentId', '==', id), 'student'],
  ['student', 'recommendations', (id) => where('targetId', '==', id), 'student'],
  ['parent', 'recommendations', (id) => where('targetId', '==', id), 'student'],
  ['parent', 'actions', (id) => where('viewerMembershipIds', 'array-contains', id), 'parent'],
])('a %s listing %s', (caller, collectionName, buildFilter, owner) => {
  function list(...filters: Filter[]) {
    const path = `institutions/${college.institutionId}/${collectionName}`;
    return getDocs(query(collection(getDatabaseAs(callers[caller]), path), ...filters));
  }

  test('gets their own', () => assertSucceeds(list(buildFilter(callers[owner].id))));

  test('is denied someone else’s', () => assertFails(list(buildFilter(callers.classmate.id))));

  test('is denied the whole collection', () => assertFails(list()));
});
