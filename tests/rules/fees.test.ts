import {
  collection,
  deleteDoc,
  doc,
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
import { writeStoredDocument } from '../support/database';
import { assertFails, assertSucceeds, getDatabaseAs } from '../support/rules';

const FAMILY_COLLECTIONS = ['feeDues', 'feePayments', 'paymentClaims'];
const ADMIN_COLLECTIONS = [
  'feeHeads',
  'yearRevenues',
  'programmeRevenues',
  'dayBooks',
  'eligibilityRules',
];
const ALL_COLLECTIONS = [
  ...FAMILY_COLLECTIONS,
  ...ADMIN_COLLECTIONS,
  'eligibilityStatuses',
  'counters',
  'studentBalances',
];

let college: College;
/** The student's mentor, a classmate, another college's admin, a removed parent, and nobody. */
let outsiders: (Member | null)[];

const getPath = (name: string) => `institutions/${college.institutionId}/${name}`;
const getDocumentPath = (name: string, termId = 'term') =>
  `${getPath(name)}/${termId}_${college.student.id}`;
const readAs = (member: Member | null, path: string) => getDoc(doc(getDatabaseAs(member), path));
const listAllAs = (member: Member, name: string) =>
  getDocs(collection(getDatabaseAs(member), getPath(name)));

function listStudentAs(member: Member | null, name: string) {
  const reference = collection(getDatabaseAs(member), getPath(name));
  return getDocs(query(reference, where('studentId', '==', college.student.id)));
}

beforeAll(async () => {
  college = await createCollege({ studentCount: 1 });
  const removedParent = await createMember(college, 'parent', {
    linkedStudents: college.parent.linkedStudents,
  });
  await updateMember(removedParent, { status: 'removed' });
  const otherAdmin = (await createCollege({ studentCount: 1 })).admin;
  outsiders = [
    college.faculty,
    await createMember(college, 'student'),
    otherAdmin,
    removedParent,
    null,
  ];
  for (const name of ALL_COLLECTIONS) {
    await writeStoredDocument<object>(getDocumentPath(name), { studentId: college.student.id });
  }
});

test.each([...FAMILY_COLLECTIONS, 'eligibilityStatuses'])(
  'only admins and the family get a document of %s',
  async (name) => {
    for (const member of [college.admin, college.student, college.parent]) {
      await assertSucceeds(readAs(member, getDocumentPath(name)));
    }
    for (const member of outsiders) await assertFails(readAs(member, getDocumentPath(name)));
  },
);

test.each(FAMILY_COLLECTIONS)("only admins and the family list a student's %s", async (name) => {
  for (const member of [college.admin, college.student, college.parent]) {
    await assertSucceeds(listStudentAs(member, name));
  }
  for (const member of outsiders) await assertFails(listStudentAs(member, name));
});

test.each([...FAMILY_COLLECTIONS, 'eligibilityStatuses'])(
  'only admins list all %s',
  async (name) => {
    await assertSucceeds(listAllAs(college.admin, name));
    for (const member of [college.faculty, college.student, college.parent]) {
      await assertFails(listAllAs(member, name));
    }
  },
);

test.each(ADMIN_COLLECTIONS)('only admins read %s', async (name) => {
  await assertSucceeds(readAs(college.admin, getDocumentPath(name)));
  for (const member of [college.student, college.parent, ...outsiders]) {
    await assertFails(readAs(member, getDocumentPath(name)));
  }
});

test('the family can tell that an eligibility status is missing', async () => {
  const path = getDocumentPath('eligibilityStatuses', 'other');

  await assertSucceeds(readAs(college.parent, path));
  await assertFails(readAs(college.faculty, path));
});

test.each(ALL_COLLECTIONS)('no client writes %s', async (name) => {
  for (const member of [college.admin, college.faculty, college.student, college.parent]) {
    const database = getDatabaseAs(member);
    const data = { studentId: college.student.id };
    await assertFails(setDoc(doc(database, getDocumentPath(name, 'new')), data));
    await assertFails(setDoc(doc(database, getDocumentPath(name)), data));
    await assertFails(deleteDoc(doc(database, getDocumentPath(name))));
  }
});
