import { auditEntryCollection } from '@sopan/domain/audit/types';
import {
  accessGrantCollection,
  membershipCollection,
  membershipSummaryCollection,
  ROLES,
  userCollection,
} from '@sopan/domain/people/types';
import { describeAuditEntries } from '@sopan/app/src/services/auditEntries';
import { describeLatestJob } from '@sopan/app/src/services/latestJob';
import {
  describeCohorts,
  describeDirectory,
  describeMemberCount,
  describeMembership,
  describeMentees,
} from '@sopan/app/src/services/memberships';
import {
  describeDocument,
  describeQuery,
  type ReadDescriptor,
} from '@sopan/app/src/services/reads/descriptors';
import { fetchRead } from '@sopan/app/src/services/reads/firestoreReads';
import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';

import {
  type College,
  createCollege,
  createMember,
  type Member,
  updateMember,
} from '../support/college';
import { writeStoredDocument } from '../support/database';
import { assertFails, assertSucceeds, getDatabaseAs } from '../support/rules';

let college: College;
let outsider: Member;
let otherFaculty: Member;

beforeAll(async () => {
  college = await createCollege({ studentCount: 2 });
  outsider = (await createCollege({ studentCount: 1 })).admin;
  otherFaculty = await createMember(college, 'faculty');
});

function readAs<Descriptor extends ReadDescriptor>(member: Member | null, descriptor: Descriptor) {
  return fetchRead(getDatabaseAs(member), descriptor);
}

function getDocumentAs(member: Member, path: string) {
  return doc(getDatabaseAs(member), path);
}

async function assertOnlyAdminReads(descriptor: ReadDescriptor): Promise<void> {
  await assertSucceeds(readAs(college.admin, descriptor));
  for (const member of [college.faculty, college.student, college.parent, outsider, null]) {
    await assertFails(readAs(member, descriptor));
  }
}

describe('users', () => {
  test('only the user reads their profile', async () => {
    const descriptor = describeDocument(userCollection.getDocumentPath(college.student.userId));
    await assertSucceeds(readAs(college.student, descriptor));
    await assertFails(readAs(college.admin, descriptor));
    await assertFails(readAs(null, descriptor));
  });

  test('nobody lists profiles', async () => {
    await assertFails(readAs(college.admin, describeQuery(userCollection.getPath(), { limit: 1 })));
  });

  test('only the user changes their display name', async () => {
    const path = userCollection.getDocumentPath(college.student.userId);
    await assertSucceeds(updateDoc(getDocumentAs(college.student, path), { displayName: 'Adi' }));
    await assertFails(updateDoc(getDocumentAs(college.admin, path), { displayName: 'Adi R' }));
  });

  test.each([
    { email: 'other@sopan.test' },
    { role: 'admin' },
    { displayName: 'x'.repeat(101) },
    { displayName: 7 },
  ])('the user cannot write %p', async (fields) => {
    const path = userCollection.getDocumentPath(college.student.userId);
    await assertFails(updateDoc(getDocumentAs(college.student, path), fields));
  });

  test('only the user lists their memberships', async () => {
    const path = membershipSummaryCollection.getPath(college.student.userId);
    await assertSucceeds(readAs(college.student, describeQuery(path, { limit: 5 })));
    await assertFails(readAs(college.parent, describeQuery(path, { limit: 5 })));
  });

  test('the user cannot add a membership to their list', async () => {
    const path = membershipSummaryCollection.getDocumentPath(college.student.userId, 'new');
    await assertFails(setDoc(getDocumentAs(college.student, path), { role: 'admin' }));
  });
});

describe('memberships', () => {
  test("a student's is read by them, their parent, their mentor and admins", async () => {
    const descriptor = describeMembership(college.institutionId, college.student.id);
    for (const member of [college.student, college.parent, college.faculty, college.admin]) {
      await assertSucceeds(readAs(member, descriptor));
    }
  });

  test('it is denied to a classmate, an unlinked parent, other faculty and other institutions', async () => {
    const descriptor = describeMembership(college.institutionId, college.students[1]!.id);
    for (const member of [college.student, college.parent, otherFaculty, outsider, null]) {
      await assertFails(readAs(member, descriptor));
    }
  });

  test('only admins list the directory', async () => {
    await assertOnlyAdminReads(describeDirectory(college.institutionId, { roles: ROLES }));
  });

  test('a mentor lists their own mentees only', async () => {
    const descriptor = describeMentees(college.institutionId, college.faculty.id);
    expect(await readAs(college.faculty, descriptor)).toHaveLength(2);
    await assertFails(readAs(otherFaculty, descriptor));
    await assertFails(readAs(college.student, descriptor));
  });

  test('a member cannot change their own role', async () => {
    const path = membershipCollection.getDocumentPath(college.institutionId, college.student.id);
    await assertFails(updateDoc(getDocumentAs(college.student, path), { role: 'admin' }));
  });

  test('an admin cannot write a membership without the server', async () => {
    const { institutionId, admin, student } = college;
    const getReference = (id: string) =>
      getDocumentAs(admin, membershipCollection.getDocumentPath(institutionId, id));
    await assertFails(setDoc(getReference('new'), { role: 'admin' }));
    await assertFails(updateDoc(getReference(student.id), { section: 'B' }));
    await assertFails(deleteDoc(getReference(student.id)));
  });

  test('a removed member is denied their next read', async () => {
    const admin = await createMember(college, 'admin');
    const descriptor = describeDirectory(college.institutionId, { roles: ROLES });
    await assertSucceeds(readAs(admin, descriptor));
    await updateMember(admin, { status: 'removed' });
    await assertFails(readAs(admin, descriptor));
    await assertFails(readAs(admin, describeMembership(college.institutionId, admin.id)));
  });
});

describe('directory filters', () => {
  test.each([
    [{}, 2],
    [{ searchText: 'RAO' }, 1],
    [{ searchText: 'cs002' }, 1],
    [{ view: 'removed' }, 0],
    [{ view: 'failedInvitations' }, 0],
  ] as const)('%j finds %i students', async (fields, expectedCount) => {
    const filter = { roles: ['student'], ...fields } as const;
    expect(
      await readAs(college.admin, describeDirectory(college.institutionId, filter)),
    ).toHaveLength(expectedCount);
    expect(await readAs(college.admin, describeMemberCount(college.institutionId, filter))).toBe(
      expectedCount,
    );
  });

  test.each([
    [{}, 2],
    [{ batch: '2025', section: 'A' }, 2],
    [{ batch: '2025', section: null }, 0],
    [{ batch: '2025', section: 'A', searchText: 'bha' }, 1],
  ])('a programme with %j finds %i students', async (fields, expectedCount) => {
    const filter = { roles: ['student'], programmeId: college.programme.id, ...fields } as const;
    expect(
      await readAs(college.admin, describeDirectory(college.institutionId, filter)),
    ).toHaveLength(expectedCount);
  });
});

test('only admins read section counts', async () => {
  await assertOnlyAdminReads(describeCohorts(college.institutionId, college.programme.id));
});

test('only admins find the latest job of a kind', async () => {
  await assertOnlyAdminReads(describeLatestJob(college.institutionId, 'importRoster'));
});

describe('audit entries', () => {
  const filters = [null, 'fees' as const].flatMap((category) =>
    [null, 'actor1'].flatMap((actorId) =>
      [null, 1].map((before) => ({ category, actorId, before })),
    ),
  );

  test('only admins read them', async () => {
    await assertOnlyAdminReads(describeAuditEntries(college.institutionId, filters[0]!));
  });

  test.each(filters)('an admin filters them by %j', async (filter) => {
    await assertSucceeds(
      readAs(college.admin, describeAuditEntries(college.institutionId, filter)),
    );
  });

  test('an admin can neither add nor delete one', async () => {
    const reference = getDocumentAs(
      college.admin,
      auditEntryCollection.getDocumentPath(college.institutionId, 'entry1'),
    );
    await assertFails(setDoc(reference, { summary: 'Nothing happened.' }));
    await assertFails(deleteDoc(reference));
  });
});

describe('server-only documents', () => {
  test('a member cannot grant themself a role', async () => {
    const { institutionId, student } = college;
    const path = accessGrantCollection.getDocumentPath(institutionId, student.userId);
    await assertFails(
      updateDoc(getDocumentAs(student, path), { 'membershipIdByRole.admin': student.id }),
    );
  });

  test("another institution's admin cannot create a grant", async () => {
    const path = accessGrantCollection.getDocumentPath(college.institutionId, outsider.userId);
    const grant = { membershipIdByRole: { admin: 'x' }, membershipIds: ['x'] };
    await assertFails(setDoc(getDocumentAs(outsider, path), grant));
  });

  test.each([
    'institutions/{id}/accessGrants',
    'institutions/{id}/commandResults',
    'institutions/{id}/memberKeys',
    'institutions/{id}/membershipChanges',
    'signInCodes',
    'signInRequests',
  ])('not even an admin reads or writes %s', async (pathPattern) => {
    const collectionPath = pathPattern.replace('{id}', college.institutionId);
    const path = `${collectionPath}/${college.institutionId}`;
    await writeStoredDocument<object>(path, { membershipIds: [] });
    await assertFails(readAs(college.admin, describeDocument(path)));
    await assertFails(readAs(college.admin, describeQuery(collectionPath, { limit: 1 })));
    await assertFails(setDoc(getDocumentAs(college.admin, path), { attemptCount: 0 }));
  });
});
