import {
  institutionCollection,
  programmeCollection,
  termCollection,
} from '@sopan/domain/institution/types';
import { jobCollection } from '@sopan/domain/jobs/types';
import { ROLES } from '@sopan/domain/people/types';
import { writeJob } from '@sopan/functions/jobs/defineJob';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { getFirestore } from 'firebase-admin/firestore';

import {
  type College,
  createCollege,
  createMember,
  type Member,
  updateMember,
} from '../support/college';
import { assertFails, assertSucceeds, getDatabaseAs } from '../support/rules';

let college: College;
let otherCollege: College;

beforeAll(async () => {
  [college, otherCollege] = await Promise.all([createCollege(), createCollege()]);
});

const readDocumentAs = (user: Member | null, path: string) =>
  getDoc(doc(getDatabaseAs(user), path));
const listAs = (user: Member | null, path: string) =>
  getDocs(collection(getDatabaseAs(user), path));

describe.each([
  [
    'the institution',
    ({ institutionId }: College) => institutionCollection.getDocumentPath(institutionId),
  ],
  [
    'a term',
    ({ institutionId, term }: College) => termCollection.getDocumentPath(institutionId, term.id),
  ],
  [
    'a programme',
    ({ institutionId, programme }: College) =>
      programmeCollection.getDocumentPath(institutionId, programme.id),
  ],
])('%s', (_, getPath) => {
  test.each(ROLES)('can be read by its %s and not by the same role elsewhere', async (role) => {
    await assertSucceeds(readDocumentAs(college[role], getPath(college)));
    await assertFails(readDocumentAs(otherCollege[role], getPath(college)));
    await assertFails(readDocumentAs(college[role], getPath(otherCollege)));
  });

  test('cannot be read when signed out', async () => {
    await assertFails(readDocumentAs(null, getPath(college)));
  });

  test('closes to a member on removal', async () => {
    const member = await createMember(college, 'admin');
    await assertSucceeds(readDocumentAs(member, getPath(college)));
    await updateMember(member, { status: 'removed' });
    await assertFails(readDocumentAs(member, getPath(college)));
  });

  test.each(ROLES)('cannot be created, changed or deleted by its %s', async (role) => {
    const database = getDatabaseAs(college[role]);
    await assertFails(setDoc(doc(database, `${getPath(college)}2`), { name: 'New' }));
    await assertFails(updateDoc(doc(database, getPath(college)), { name: 'Changed' }));
    await assertFails(deleteDoc(doc(database, getPath(college))));
  });
});

test.each([
  ['terms', termCollection],
  ['programmes', programmeCollection],
])('%s can be listed by members only', async (_, { getPath }) => {
  await assertSucceeds(listAs(college.student, getPath(college.institutionId)));
  await assertFails(listAs(otherCollege.admin, getPath(college.institutionId)));
});

test('nobody can list the institutions', async () => {
  await assertFails(listAs(college.admin, institutionCollection.getPath()));
});

describe('a job', () => {
  const getJobPath = () => jobCollection.getDocumentPath(college.institutionId, 'job');

  beforeAll(async () => {
    const batch = getFirestore().batch();
    writeJob(batch, college.institutionId, {
      id: 'job',
      kind: 'test',
      input: null,
      createdBy: college.faculty.id,
      createdAt: 0,
    });
    await batch.commit();
  });

  test('can be read by its creator and the admins only', async () => {
    await assertSucceeds(readDocumentAs(college.faculty, getJobPath()));
    await assertSucceeds(readDocumentAs(college.admin, getJobPath()));
    for (const user of [
      await createMember(college, 'faculty'),
      college.student,
      college.parent,
      otherCollege.admin,
    ]) {
      await assertFails(readDocumentAs(user, getJobPath()));
    }
  });

  test('can be listed in full by the admins only', async () => {
    await assertSucceeds(listAs(college.admin, jobCollection.getPath(college.institutionId)));
    await assertFails(listAs(college.faculty, jobCollection.getPath(college.institutionId)));
  });

  test.each(['admin', 'faculty'] as const)(
    'cannot be started or restarted by a client write of the %s',
    async (role) => {
      const database = getDatabaseAs(college[role]);
      await assertFails(setDoc(doc(database, `${getJobPath()}2`), { kind: 'test', runCount: 1 }));
      await assertFails(updateDoc(doc(database, getJobPath()), { runCount: 2 }));
    },
  );
});
