import { collection, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';

import {
  type College,
  createCollege,
  createMember,
  type Member,
  updateMember,
} from '../support/college';
import { type CourseFixture, createCourse } from '../support/courses';
import { writeStoredDocument } from '../support/database';
import { assertFails, assertSucceeds, getDatabaseAs } from '../support/rules';

const ADMIN_DOCUMENTS = [
  'evidencePacks/pack',
  'outcomeSurveys/survey',
  'yearlyFigures/college',
  'facultyTables/current',
];
const COURSE_FILE = 'evidencePacks/file';

let college: College;
let course: CourseFixture;
let outsiders: (Member | null)[];

function getPath(suffix: string): string {
  return `institutions/${college.institutionId}/${suffix}`;
}

function getAs(member: Member | null, suffix: string) {
  return getDoc(doc(getDatabaseAs(member), getPath(suffix)));
}

function listPacksAs(member: Member, courseId: string | null) {
  const packs = collection(getDatabaseAs(member), getPath('evidencePacks'));
  return getDocs(query(packs, where('courseId', '==', courseId)));
}

beforeAll(async () => {
  college = await createCollege({ studentCount: 1 });
  course = await createCourse(college);
  const removedAdmin = await createMember(college, 'admin');
  await updateMember(removedAdmin, { status: 'removed' });
  const { admin: foreignAdmin } = await createCollege({ studentCount: 1 });
  const colleague = await createMember(college, 'faculty');
  outsiders = [college.student, college.parent, colleague, removedAdmin, foreignAdmin, null];
  for (const suffix of ADMIN_DOCUMENTS)
    await writeStoredDocument(getPath(suffix), { courseId: null });
  await writeStoredDocument(getPath(COURSE_FILE), { courseId: course.id });
});

test.each(ADMIN_DOCUMENTS)("only the institution's admins read %s", async (suffix) => {
  await assertSucceeds(getAs(college.admin, suffix));
  for (const member of [college.faculty, ...outsiders]) await assertFails(getAs(member, suffix));
});

test("only admins and the course's faculty read a course file", async () => {
  await assertSucceeds(getAs(college.admin, COURSE_FILE));
  await assertSucceeds(getAs(college.faculty, COURSE_FILE));
  for (const member of outsiders) await assertFails(getAs(member, COURSE_FILE));
});

test("faculty list their course's files, but not the programme's packs", async () => {
  await assertSucceeds(listPacksAs(college.faculty, course.id));
  await assertFails(listPacksAs(college.faculty, null));
  await assertSucceeds(listPacksAs(college.admin, null));
});

test.each([...ADMIN_DOCUMENTS, COURSE_FILE])('no client writes %s', async (suffix) => {
  for (const member of [college.admin, college.faculty]) {
    await assertFails(setDoc(doc(getDatabaseAs(member), getPath(suffix)), { courseId: course.id }));
  }
});
